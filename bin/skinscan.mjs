#!/usr/bin/env node
// The installed package's command. In a clone, `npm run skinscan` runs the source instead.
import { fileURLToPath } from 'node:url';
import { runOnNode24 } from './run-on-node-24.mjs';

if (process.env.npm_command === 'exec') await import('./stop-with-npm.mjs');

runOnNode24([
  fileURLToPath(new URL('../apps/server/dist/main.js', import.meta.url)),
  ...process.argv.slice(2),
]);
