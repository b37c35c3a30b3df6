#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError } from '../operator-error.ts';

// Each command is imported when it is run, so that none pays for another's libraries.
const program = new Command('skinscan').description('The SkinScan server and its tools');

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./serve.ts')).serve());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
