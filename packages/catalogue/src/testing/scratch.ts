import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { openSqlite } from '../better-sqlite.ts';
import { importCatalogue } from '../import/import-catalogue.ts';
import { openCatalogue } from '../open-catalogue.ts';

export const openFile = (path) => openCatalogue(openSqlite(path, { readonly: true }));

export const jsonl = (rows) => rows.map((row) => `${JSON.stringify(row)}\n`).join('');

/** Files and data folders that are removed after the test file. */
export function useScratch() {
  const root = mkdtempSync(join(tmpdir(), 'skinscan-catalogue-'));
  afterAll(() => rmSync(root, { recursive: true, force: true }));
  const folder = () => mkdtempSync(join(root, 'f-'));

  function file(content) {
    const path = join(folder(), 'source');
    writeFileSync(path, content);
    return path;
  }

  async function load(source, dataDir = folder()) {
    const report = await importCatalogue({ source, dataDir });
    return { ...report, dataDir, catalogue: await openFile(report.installed.cataloguePath) };
  }

  return { folder, file, load };
}
