#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError } from '../operator-error.ts';

// Each command is imported when it is run, so that none pays for another's libraries.
const program = new Command('skinscan').description('The Skinscan server and its tools');

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./serve.ts')).serve());

program
  .command('import')
  .description("replace the catalogue with Open Beauty Facts' export or a table of your own")
  .argument('<source>', 'a CSV, TSV or JSONL file, gzipped or not, as a path or a URL; or "sample"')
  .action(async (source: string) => (await import('./import.ts')).importCommand(source));

program
  .command('score')
  .description('score a list of ingredients')
  .argument('[label]', 'the list as printed; read from standard input if left out')
  .option('--profile <file>', 'a skin profile in JSON (default: normal skin, no concerns)')
  .option('--jsonl', 'read {"ingredientsText", "profile"?} a line from standard input, and write JSON lines')
  .action(async (label: string | undefined, options: { profile?: string; jsonl?: boolean }) =>
    (await import('./score.ts')).scoreCommand(label, options),
  );

program
  .command('signin-link')
  .description('print a sign-in link, for when no mail server is set')
  .argument('<email>')
  .action(async (email: string) => (await import('./signin-link.ts')).printSignInLink(email));

program
  .command('backup')
  .description('copy the database and the photos to one file, while serving')
  .argument('<file>')
  .action(async (file: string) => (await import('./backup.ts')).backupCommand(file));

program
  .command('restore')
  .description('bring back the database and the photos from a backup')
  .argument('<file>')
  .option('--force', 'replace the accounts that are there now')
  .action(async (file: string, options: { force?: boolean }) =>
    (await import('./backup.ts')).restoreCommand(file, options),
  );

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
