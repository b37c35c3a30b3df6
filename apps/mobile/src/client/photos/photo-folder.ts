import { PHOTO_SIZES, type PhotoSize } from '@skinscan/domain/schemas/photo-limits';
import type { Files } from './ports.ts';

export const photoFolderOf = (userId: string) => `photos/${userId}`;

/** A stored format: the record holds only the id, and the name follows from it. */
const nameOf = (id: string, size: PhotoSize) => `${id}.${size}.jpg`;

/** One user's pictures on this phone. It lists the folder once, and keeps track from then on. */
export function openPhotoFolder(files: Files, userId: string) {
  const folder = photoFolderOf(userId);
  const pathOf = (id: string, size: PhotoSize) => `${folder}/${nameOf(id, size)}`;
  let listed: Promise<Set<string>> | undefined;
  const names = () =>
    (listed ??= files.names(folder).then(
      (found) => new Set(found),
      (error: unknown) => {
        listed = undefined;
        throw error;
      },
    ));

  return {
    ids: async () => new Set([...(await names())].map((name) => name.slice(0, name.indexOf('.')))),
    has: async (id: string, size: PhotoSize) => (await names()).has(nameOf(id, size)),
    read: (id: string, size: PhotoSize) => files.read(pathOf(id, size)),
    address: (id: string, size: PhotoSize) => files.address(pathOf(id, size)),

    async write(id: string, size: PhotoSize, bytes: Uint8Array) {
      const held = await names();
      await files.write(pathOf(id, size), bytes);
      held.add(nameOf(id, size));
    },

    async remove(id: string) {
      const held = await names();
      for (const size of PHOTO_SIZES) {
        await files.remove(pathOf(id, size));
        held.delete(nameOf(id, size));
      }
    },
  };
}

export type PhotoFolder = ReturnType<typeof openPhotoFolder>;
