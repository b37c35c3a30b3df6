import { unwatchFile, watchFile } from 'node:fs';
import { openSqlite } from '@skinscan/catalogue/better-sqlite';
import type { Catalogue } from '@skinscan/catalogue/catalogue';
import { openCatalogue } from '@skinscan/catalogue/open-catalogue';
import { findInstalled, pointerPath, type InstalledCatalogue } from '@skinscan/catalogue/store/installed';
import type { Context } from '../../context.ts';

export interface OpenBuild {
  installed: InstalledCatalogue;
  catalogue: Catalogue;
}

const CHECK_EVERY_MS = 500;

async function openBuild(installed: InstalledCatalogue): Promise<OpenBuild> {
  const sql = openSqlite(installed.cataloguePath, { readonly: true });
  try {
    return { installed, catalogue: await openCatalogue(sql) };
  } catch (error) {
    await sql.close();
    throw error;
  }
}

/** Follows the catalogue in the data folder, whichever process swaps it. */
export async function watchCatalogue({ settings, log, onClose }: Context) {
  let open: OpenBuild | undefined;
  let loading = Promise.resolve();

  async function load() {
    const installed = await findInstalled(settings.dataDir);
    if (!installed || installed.folder === open?.installed.folder) return;
    const previous = open;
    open = await openBuild(installed);
    await previous?.catalogue.close();
  }

  /** A catalogue that cannot be opened leaves the one in use as it is. */
  const reload = () =>
    (loading = loading.then(load).catch((err) => log.error({ err }, 'catalogue cannot be opened')));

  const pointer = pointerPath(settings.dataDir);
  watchFile(pointer, { interval: CHECK_EVERY_MS, persistent: false }, reload);
  onClose(async () => {
    unwatchFile(pointer, reload);
    await loading;
    await open?.catalogue.close();
  });
  await reload();

  return { reload, build: () => open };
}

export type LiveCatalogue = Awaited<ReturnType<typeof watchCatalogue>>;
