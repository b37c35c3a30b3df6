import type { ProgressPhoto } from '@skinscan/domain/schemas/history';
import type { PhotoSize } from '@skinscan/domain/schemas/photo-limits';
import { hasStatus, type Api } from '../api.ts';
import type { PhotoFolder } from './photo-folder.ts';
import { TRANSFER_TIMEOUT_MS } from './uploads.ts';

/** Fetches pictures that another phone took, and keeps them. */
export function createDownloads(api: Api, folder: PhotoFolder) {
  const running = new Map<string, Promise<void>>();
  const closing = new AbortController();

  async function download(path: string, id: string, size: PhotoSize) {
    const bytes = await api.bytes(path, { timeoutMs: TRANSFER_TIMEOUT_MS, signal: closing.signal });
    // A Wi-Fi portal answers every request with its own page.
    if (bytes[0] !== 0xff || bytes[1] !== 0xd8) throw new Error('The answer is not a picture');
    await folder.write(id, size, bytes);
  }

  /** Resolves once the picture is on this phone. */
  async function need(id: string, size: PhotoSize) {
    if (await folder.has(id, size)) return;
    const path = `photos/${id}/${size}`;
    if (!running.has(path))
      running.set(
        path,
        download(path, id, size).finally(() => running.delete(path)),
      );
    await running.get(path);
  }

  return {
    need,

    /** Thumbnails are small enough to fetch unasked, so the timeline works offline. Full pictures wait until opened. */
    async fetchThumbnails(photos: readonly ProgressPhoto[]) {
      for (const { id, uploadState } of photos)
        if (uploadState === 'uploaded')
          await need(id, 'thumbnail').catch((error: unknown) => {
            if (!hasStatus(error, 404)) throw error;
          });
    },

    async stop() {
      closing.abort();
      await Promise.allSettled(running.values());
    },
  };
}
