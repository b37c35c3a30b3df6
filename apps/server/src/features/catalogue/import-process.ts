// The entry point of the process that `importInBackground` starts.
import { constants, setPriority } from 'node:os';
import { importCatalogue } from '@skinscan/catalogue/import/import-catalogue';

export interface ImportRequest {
  source: string;
  dataDir: string;
  now: string;
}

export interface ImportOutcome {
  failure?: string;
}

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
process.once('disconnect', () => process.exit());
process.once('message', async ({ source, dataDir, now }: ImportRequest) => {
  const outcome: ImportOutcome = await importCatalogue({ source, dataDir, now: new Date(now) }).then(
    () => ({}),
    (error: Error) => ({ failure: error.message }),
  );
  process.send?.(outcome, () => process.exit());
});
