import { existsSync } from 'node:fs';
import { join } from 'node:path';

const folder = join(import.meta.dirname, '../../../../../shared/data');

/** Outside data lives beside the checkout. Tests that need it skip without it, except in CI. */
export const hasSharedData = existsSync(folder);

if (!hasSharedData) {
  if (process.env.CI) throw new Error('CI needs the outside data in ../shared/data');
  console.warn('../shared/data is missing, so the tests that read it are skipped');
}

export const sharedData = (name: string) => join(folder, name);
