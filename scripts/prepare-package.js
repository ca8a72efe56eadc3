// npm runs "prepare" for `npm pack` and for an install from git, which both need the package
// built. It also runs it after a developer's own install, which should stay quick.
import { execSync } from 'node:child_process';
import { relative } from 'node:path';

const { INIT_CWD = '.', npm_command: command } = process.env;
const isRunFromCheckout = !relative(process.cwd(), INIT_CWD).startsWith('..');

if (!isRunFromCheckout || command === 'pack' || command === 'publish') {
  // Standard output is left to npm, which prints the package's file name there.
  execSync('npm run -s build:package', { stdio: ['ignore', 2, 2] });
}
