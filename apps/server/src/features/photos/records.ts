import type { ProgressPhoto } from '@skinscan/domain/schemas/history';
import type { PhotoSize } from '@skinscan/domain/schemas/photo-limits';
import type { Database } from '../../database/database.ts';
import { commit } from '../records/journal.ts';
import { readRows } from '../records/rows.ts';

export const photoFolder = (userId: string) => `photos/${userId}/`;

export const photoKey = (userId: string, photoId: string, size: PhotoSize = 'file') =>
  `${photoFolder(userId)}${photoId}${size === 'file' ? '' : `.${size}`}.jpg`;

export async function findPhoto(
  db: Database,
  userId: string,
  id: string,
): Promise<ProgressPhoto | undefined> {
  return (await readRows(db, userId, 'photos', [id]))[0];
}

/** Call it under the user's lock; every phone then learns of it. False where the photo is gone. */
export async function setUploadState(
  trx: Database,
  { userId, id }: { userId: string; id: string },
  uploadState: ProgressPhoto['uploadState'],
  now: Date,
): Promise<boolean> {
  const photo = await findPhoto(trx, userId, id);
  if (photo && photo.uploadState !== uploadState)
    await commit(trx, userId, [{ kind: 'photos', id, row: { ...photo, uploadState }, stamp: 'keep' }], now);
  return photo !== undefined;
}
