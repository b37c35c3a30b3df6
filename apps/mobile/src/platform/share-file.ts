import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { cacheFolder, removeIfPresent } from './cache-folders';

/** Opens the share sheet on a zip, which is streamed to disk since it can be larger than memory. */
export async function shareZip(name: string, content: ReadableStream<Uint8Array>) {
  const file = new File(cacheFolder('Shared'), name);
  file.create({ overwrite: true });
  await content.pipeTo(file.writableStream()).catch((error: unknown) => {
    removeIfPresent(file);
    throw error;
  });
  // On Android the other app may read it after this resolves, so the file stays until the next start.
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}
