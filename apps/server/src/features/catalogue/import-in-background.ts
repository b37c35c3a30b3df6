import { fork } from 'node:child_process';
import { extname } from 'node:path';
import type { ImportOutcome, ImportRequest } from './import-process.ts';

/** Imports in a process of its own, so that requests never wait for it and its memory goes back afterwards. */
export function importInBackground(request: ImportRequest, signal: AbortSignal): Promise<ImportOutcome> {
  return new Promise((resolve) => {
    let outcome: ImportOutcome = { failure: 'The import stopped before it had finished.' };
    // It is TypeScript in a clone, and JavaScript in the npm package.
    const child = fork(new URL(`./import-process${extname(import.meta.filename)}`, import.meta.url), {
      signal,
    });
    child.on('message', (message: ImportOutcome) => (outcome = message));
    child.on('error', ({ message }) => (outcome = { failure: message }));
    child.on('close', () => resolve(outcome));
    child.send(request);
  });
}
