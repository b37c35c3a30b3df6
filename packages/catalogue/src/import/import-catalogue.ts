import { installBuild } from '../store/install.ts';
import type { InstalledCatalogue } from '../store/installed.ts';
import { buildCatalogue, type Progress } from './build.ts';
import { readSource } from './read-source.ts';
import { sampleRows } from './samples.ts';
import type { Skips } from './skip-log.ts';

export const SAMPLE_SOURCE = 'sample';
export const OFFICIAL_EXPORT =
  'https://static.openbeautyfacts.org/data/en.openbeautyfacts.org.products.csv.gz';

export interface ImportOptions {
  /** A path, a URL or `sample`. */
  source: string;
  dataDir: string;
  now?: Date;
  onProgress?: (progress: Progress) => void;
}

export interface ImportReport {
  installed: InstalledCatalogue;
  skipped: Skips[];
}

/** Replaces the catalogue in `dataDir`. On any failure the one that was there stays. */
export async function importCatalogue({
  source,
  dataDir,
  now = new Date(),
  onProgress,
}: ImportOptions): Promise<ImportReport> {
  const sample = source === SAMPLE_SOURCE;
  const { installed, built } = await installBuild(dataDir, source, (folder) =>
    buildCatalogue(sample ? sampleRows() : readSource(source), folder, { sample, now, onProgress }),
  );
  return { installed, skipped: built.skipped };
}
