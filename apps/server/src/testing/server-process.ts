import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const CLI = ['--import', 'tsx', fileURLToPath(new URL('../cli/main.ts', import.meta.url))];

type Environment = Record<string, string>;

function spawnNode(args: string[], env: Environment): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, args, { env: { ...process.env, PORT: '0', ...env } });
}

interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** `program` is the arguments to Node that start the `cli`. */
export async function runCli(
  args: string[],
  env: Environment,
  program = CLI,
): Promise<CommandResult> {
  const child = spawnNode([...program, ...args], env);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode, stdout, stderr };
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has written, on both streams. */
  output(): string;
  /** Resolves with the exit code, or null if the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** A server in a process of its own. `args` go to Node, and must make it print its address. */
export async function spawnServer(
  env: Environment,
  args = [...CLI, 'serve'],
): Promise<ServerProcess> {
  const child = spawnNode(args, env);
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      const address = /http:\/\/[\d.]+:\d+/.exec((output += chunk));
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  return {
    url,
    pid: child.pid as number,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
