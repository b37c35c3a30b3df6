import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { CatalogueInfo } from '../catalogue.ts';
import { FORMAT_VERSION } from '../format.ts';

/** Names the folder of the build in use. Renaming a new one into place swaps all of a build's files at once. */
export interface Pointer {
  format: number;
  folder: string;
  info: CatalogueInfo;
  packInfo: CatalogueInfo;
  /** The folder of the build before, kept since a running server may not have let go of it yet. */
  replaced?: string;
  source: string;
}

export const catalogueRoot = (dataDir: string) => join(dataDir, 'catalogue');
export const pointerPath = (dataDir: string) => join(catalogueRoot(dataDir), 'current.json');

export const filesIn = (folder: string) => ({
  cataloguePath: join(folder, 'catalogue.db'),
  packPath: join(folder, 'pack.db'),
  packGzipPath: join(folder, 'pack.db.gz'),
});

export type InstalledCatalogue = Pointer & ReturnType<typeof filesIn>;

/** Null if there is none that this version can use, which an import puts right. */
export async function findInstalled(dataDir: string): Promise<InstalledCatalogue | null> {
  try {
    const pointer: Pointer = JSON.parse(await readFile(pointerPath(dataDir), 'utf8'));
    const files = filesIn(join(catalogueRoot(dataDir), pointer.folder));
    const isUsable = pointer.format === FORMAT_VERSION && Object.values(files).every(existsSync);
    return isUsable ? { ...pointer, ...files } : null;
  } catch (error) {
    if (error instanceof SyntaxError || (error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}
