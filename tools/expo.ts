import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const FRONTEND = join(ROOT, 'frontend');

/** Runs Expo's command line to its end, without telemetry or Expo's servers. */
export function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): void {
  const cli = createRequire(`${FRONTEND}/`).resolve('expo/bin/cli');
  execFileSync(process.execPath, [cli, ...args], {
    cwd: FRONTEND,
    // Standard output is left to the caller, which may be printing JSON.
    stdio: ['inherit', process.stderr, 'inherit'],
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
  });
}
