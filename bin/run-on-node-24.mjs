// Plain JavaScript, because it runs on whatever Node the machine has.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { delimiter, dirname } from 'node:path';

const NEEDED_NODE = 24;

/** The optional `node` package supplies a new enough one, on the systems that it has a build for. */
function findNode() {
  if (parseInt(process.versions.node) >= NEEDED_NODE) return process.execPath;
  try {
    return createRequire(import.meta.url).resolve(
      process.platform === 'win32' ? 'node/bin/node.exe' : 'node/bin/node',
    );
  } catch {
    console.error(
      `Skinscan needs Node ${NEEDED_NODE} or later, and npm did not fetch one. Install it and try again.`,
    );
    return process.exit(1);
  }
}

/**
 * Hands over to Node 24 or later, and exits as it does.
 * @param {string[]} args
 */
export function runOnNode24(args) {
  const node = findNode();
  const PATH = dirname(node) + delimiter + process.env.PATH;
  const child = spawn(node, args, { stdio: 'inherit', env: { ...process.env, PATH } });
  process.on('SIGINT', () => child.kill('SIGINT')).on('SIGTERM', () => child.kill('SIGTERM'));
  child.on('exit', (code) => process.exit(code ?? 1));
}
