// The first thing that `npm start` and `npm test` run, on whatever Node the machine has: it installs the
// dependencies, then runs the named script on a Node that is new enough.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const NEEDED_NODE = 24;
const root = join(dirname(fileURLToPath(import.meta.url)), '..');

/** @param {string} message @returns {never} */
function fail(message) {
  console.error(message);
  process.exit(1);
}

function install() {
  const stamp = join(root, 'node_modules/.installed-from');
  const lockfile = createHash('sha256')
    .update(readFileSync(join(root, 'package-lock.json')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === lockfile) return;
  console.log('Installing dependencies. The first time takes a few minutes.');
  const command = `npm ${existsSync(join(root, 'node_modules')) ? 'install --no-save' : 'ci'} --include=dev`;
  if (spawnSync(command, { cwd: root, stdio: 'inherit', shell: true }).status !== 0)
    fail('The install failed.');
  writeFileSync(stamp, lockfile);
}

/** The optional `node` package supplies one, on the systems that it has a build for. */
function findNode() {
  if (parseInt(process.versions.node) >= NEEDED_NODE) return process.execPath;
  const packaged = join(root, 'node_modules/node/bin', process.platform === 'win32' ? 'node.exe' : 'node');
  if (existsSync(packaged)) return packaged;
  return fail(
    `Skinscan needs Node ${NEEDED_NODE} or later, and could not fetch it for this system. Install it and try again.`,
  );
}

install();
const node = findNode();
const PATH = [dirname(node), join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter);
const child = spawn(node, process.argv.slice(2), {
  cwd: root,
  stdio: 'inherit',
  env: { ...process.env, PATH },
});
process.on('SIGINT', () => child.kill('SIGINT')).on('SIGTERM', () => child.kill('SIGTERM'));
child.on('exit', (code) => process.exit(code ?? 1));
