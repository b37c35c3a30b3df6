import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Environment } from '../settings.ts';

const LOOPBACK_ONLY = join(import.meta.dirname, '../../../../tests/support/loopback-only.ts');
const SKINSCAN = ['--import', LOOPBACK_ONLY, join(import.meta.dirname, '../cli/main.ts')];

// The compile cache makes every start after the first a good deal cheaper.
const environment = (env: Environment) => ({
  PATH: process.env.PATH,
  NODE_COMPILE_CACHE: join(import.meta.dirname, '../../../../node_modules/.cache/node'),
  CATALOGUE_SOURCE: 'sample',
  ...env,
});

/** Runs `skinscan ARGS` to its end. */
export const runCommand = (args: string[], env: Environment, input?: string | Uint8Array) =>
  new Promise<{ status: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      [...SKINSCAN, ...args],
      { env: environment(env) },
      (_, stdout, stderr) => resolve({ status: child.exitCode, stdout, stderr }),
    );
    if (input !== undefined) child.stdin?.end(input);
  });

interface SpawnOptions {
  /** Runs in place of `skinscan serve`. */
  script?: string;
  /** A file descriptor for standard error. */
  logTo?: number;
  /** A command that executes its remaining arguments. */
  through?: string[];
}

/** Starts `skinscan serve` as a process of its own. */
export async function spawnServer(env: Environment, { script, logTo, through = [] }: SpawnOptions = {}) {
  const [command, ...args] = [...through, process.execPath, ...(script ? [script] : [...SKINSCAN, 'serve'])];
  const child = spawn(command!, args, { env: environment(env), stdio: ['ignore', 'pipe', logTo ?? 'pipe'] });
  const exited = once(child, 'close').then(([status]) => status as number | null);
  let stderr = '';
  child.stderr?.on('data', (chunk) => (stderr += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout!).on('line', (line) => {
      const address = /running at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server did not start: ${stderr}`)));
  });

  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return exited;
  }
  return {
    url,
    pid: child.pid!,
    stop,
    stderr: () => stderr,
    [Symbol.asyncDispose]: async () => void (await stop('SIGKILL')),
  };
}
