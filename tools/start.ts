import { runCli } from '../backend/src/cli.ts';
import { buildWebIfStale } from './webBuild.ts';

await runCli(['--web', await buildWebIfStale(), ...process.argv.slice(2)]);
