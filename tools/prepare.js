// Builds the package when it is packed, or installed from a git URL. It may
// start on Node 20, in a clone that npm has installed without the workspace.
import { execSync } from 'node:child_process';

const installer = process.env.npm_config_user_agent ?? '';
const command = process.env.npm_command;

// pnpm runs this after every install in the checkout too, where it is not wanted.
if (!installer.startsWith('pnpm/') || command === 'pack') {
  const pnpm = 'npx -y --global=false pnpm@12.31.0';
  const options = {
    // Standard output is left to `npm pack`, which prints the file's name.
    stdio: ['ignore', process.stderr, 'inherit'],
    // Lets pnpm replace npm's node_modules without asking.
    env: { ...process.env, CI: 'true' },
  };
  execSync(`${pnpm} install --frozen-lockfile`, options);
  execSync(`${pnpm} run build:package`, options);
}
