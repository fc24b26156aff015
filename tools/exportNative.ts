import { runExpo } from './expo.ts';

runExpo([
  'export',
  ...['--platform', 'android', '--platform', 'ios'],
  ...['--output-dir', 'dist/native'],
  // The Hermes compiler ships for x64 only on Linux.
  ...(process.platform === 'linux' && process.arch !== 'x64'
    ? ['--no-bytecode']
    : []),
]);
