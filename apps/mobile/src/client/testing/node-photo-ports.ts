import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import type { PhotoPorts } from '../photos/ports.ts';

/** A picture's address is its path. */
export const nodePhotoPorts = (root: string): PhotoPorts => ({
  files: {
    names: async (folder) => (existsSync(join(root, folder)) ? readdirSync(join(root, folder)) : []),
    read: async (path) => readFileSync(join(root, path)),
    async write(path, bytes) {
      mkdirSync(dirname(join(root, path)), { recursive: true });
      writeFileSync(join(root, path), bytes);
    },
    remove: async (path) => rmSync(join(root, path), { force: true }),
    removeFolder: async (folder) => rmSync(join(root, folder), { force: true, recursive: true }),
    address: async (path) => ({ uri: join(root, path), release() {} }),
  },
  pictures: {
    toJpeg: (uri, side) =>
      sharp(uri, { autoOrient: true })
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .jpeg()
        .toBuffer(),
    clearLeftovers: async () => {},
    clearImageCaches: async () => {},
  },
  wakeForUploads: async () => {},
});
