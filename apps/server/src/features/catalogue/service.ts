import { importCatalogue, OFFICIAL_EXPORT, SAMPLE_SOURCE } from '@skinscan/catalogue/import/import-catalogue';
import { isUrl } from '@skinscan/catalogue/import/open-source';
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs.ts';
import { importNow } from './import-now.ts';
import { watchCatalogue } from './live-catalogue.ts';
import { createRefresher } from './refresher.ts';

/** Resolves once there is a catalogue to serve: the one in the data folder, the source file's, or the samples. */
export async function createCatalogueService(context: Context) {
  const { dataDir, catalogueSource: source = OFFICIAL_EXPORT } = context.settings;
  const live = await watchCatalogue(context);

  const found = live.build()?.installed.info;
  const isFile = source !== SAMPLE_SOURCE && !isUrl(source);
  if (isFile && (!found || found.sample)) await importNow({ source, dataDir, now: context.now() });
  else if (!found) await importCatalogue({ source: SAMPLE_SOURCE, dataDir, now: context.now() });
  await live.reload();

  function build() {
    const open = live.build();
    if (!open) throw new Error('The catalogue that was just built cannot be opened');
    return open;
  }

  const refreshIfDue = isUrl(source) ? createRefresher(context, live, source) : async () => {};
  // The job only starts a download, so that shutting down need not wait for one.
  const job: Job = { name: 'catalogue refresh', everyMs: 60_000, run: async () => void refreshIfDue() };

  return {
    /** Use it at once and do not keep it: it is closed when a newer one is swapped in. */
    current: () => build().catalogue,
    installed: () => build().installed,
    refreshIfDue,
    job,
  };
}

export type CatalogueService = Awaited<ReturnType<typeof createCatalogueService>>;
