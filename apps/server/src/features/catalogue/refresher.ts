import type { Context } from '../../context.ts';
import { importInBackground } from './import-in-background.ts';
import type { LiveCatalogue } from './live-catalogue.ts';

const MINUTE = 60_000;
const REFRESH_AFTER_MS = 7 * 24 * 60 * MINUTE;
const MAX_RETRY_MINUTES = 6 * 60;

/** Returns a function that downloads `url` if that is due: while there are only samples, and then weekly. */
export function createRefresher({ settings, now, onClose }: Context, live: LiveCatalogue, url: string) {
  const shutdown = new AbortController();
  let running: Promise<void> | undefined;
  let failures = 0;
  let retryAt = 0;

  function isDue() {
    const installed = live.build()?.installed;
    if (now().getTime() < retryAt) return false;
    if (!installed || installed.info.sample) return true;
    // A catalogue that the operator imported from elsewhere is theirs to replace.
    return (
      installed.source === url && now().getTime() - Date.parse(installed.info.builtAt) >= REFRESH_AFTER_MS
    );
  }

  async function download() {
    const meanwhile = live.build()?.installed.info.sample ? 'sample products' : 'the last catalogue';
    console.log(
      `Downloading the catalogue from ${new URL(url).host}. Serving ${meanwhile} until it is ready.`,
    );
    const request = { source: url, dataDir: settings.dataDir, now: now().toISOString() };
    const { failure } = await importInBackground(request, shutdown.signal);
    if (shutdown.signal.aborted) return;

    if (failure === undefined) {
      failures = 0;
      await live.reload();
      console.log(`The catalogue is ready: ${live.build()?.installed.info.products} products.`);
    } else {
      const minutes = Math.min(2 ** ++failures, MAX_RETRY_MINUTES);
      retryAt = now().getTime() + minutes * MINUTE;
      console.warn(`${failure}\nStill serving ${meanwhile}. Trying again in ${minutes} minutes.`);
    }
  }

  onClose(() => {
    shutdown.abort();
    return running;
  });

  return async function refreshIfDue() {
    if (!running && isDue()) running = download().finally(() => (running = undefined));
    await running;
  };
}
