import type { Progress } from '@skinscan/catalogue/import/build';
import { importCatalogue, type ImportOptions } from '@skinscan/catalogue/import/import-catalogue';
import { ImportError } from '@skinscan/catalogue/import/import-error';
import { describeSkips } from '@skinscan/catalogue/import/skip-log';
import { OperatorError } from '../../operator-error.ts';

const ROWS_BETWEEN_LOG_LINES = 25_000;
const CLEAR_LINE = '\r\x1b[K';

function showProgress({ step, rows }: Progress) {
  const line = `${step === 'reading' ? 'Read' : 'Indexed'} ${rows} rows…`;
  if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE + line);
  else if (rows % ROWS_BETWEEN_LOG_LINES === 0) console.error(line);
}

/** Imports in this process, with progress and a report in the terminal. */
export async function importNow(options: ImportOptions) {
  console.error('Importing the catalogue…');
  const { installed, skipped } = await importCatalogue({ ...options, onProgress: showProgress })
    .catch((error: NodeJS.ErrnoException) => {
      // The rest that have a code are the machine's: a full disk, or a folder that cannot be written.
      if (!(error instanceof ImportError) && error.code === undefined) throw error;
      throw new OperatorError(`${error.message}\nThe catalogue was not changed.`);
    })
    .finally(() => process.stderr.isTTY && process.stderr.write(CLEAR_LINE));

  const { info, packInfo } = installed;
  console.log(
    `Imported ${info.products} products, ${packInfo.products} with ingredients (version ${info.version}).`,
  );
  const count = skipped.reduce((sum, skips) => sum + skips.count, 0);
  if (count > 0) console.log(`Skipped ${count} ${count === 1 ? 'row' : 'rows'}:\n${describeSkips(skipped)}`);
}
