// What `npm start` and `npm test` run first: it installs the dependencies, then runs the named script.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { runOnNode24 } from '../bin/run-on-node-24.mjs';
import '../bin/stop-with-npm.mjs';

const STAMP = 'node_modules/.installed-from';

const lockfile = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== lockfile) {
  console.log('Installing dependencies. The first time takes a few minutes.');
  const command = `npm ${existsSync('node_modules') ? 'install --no-save' : 'ci'} --include=dev`;
  if (spawnSync(command, { stdio: 'inherit', shell: true }).status !== 0) process.exit(1);
  writeFileSync(STAMP, lockfile);
}

runOnNode24(process.argv.slice(2));
