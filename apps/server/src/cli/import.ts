import { mkdir } from 'node:fs/promises';
import { SAMPLE_SOURCE } from '@skinscan/catalogue/import/import-catalogue';
import { isUrl } from '@skinscan/catalogue/import/open-source';
import { importNow } from '../features/catalogue/import-now.ts';
import { readSettings, userPath } from '../settings.ts';

export async function importCommand(source: string) {
  const { dataDir } = readSettings(process.env);
  // Users' data will live here too.
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await importNow({ source: source === SAMPLE_SOURCE || isUrl(source) ? source : userPath(source), dataDir });
}
