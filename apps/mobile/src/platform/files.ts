import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from '@/client/photos/ports';
import { cacheFolder, removeIfPresent } from './cache-folders';

const fileAt = (path: string) => new File(Paths.document, path);

export const files: Files = {
  async names(path) {
    const folder = new Directory(Paths.document, path);
    return folder.exists ? folder.list().map((file) => file.name) : [];
  },
  read: (path) => fileAt(path).bytes(),
  async write(path, bytes) {
    const [scratch, file] = [new File(cacheFolder('Unfinished'), randomUUID()), fileAt(path)];
    await scratch.write(bytes);
    file.parentDirectory.create({ idempotent: true, intermediates: true });
    await scratch.move(file, { overwrite: true });
  },
  remove: async (path) => removeIfPresent(fileAt(path)),
  removeFolder: async (path) => removeIfPresent(new Directory(Paths.document, path)),
  address: async (path) => ({ uri: fileAt(path).uri, release: () => undefined }),
};
