import { PHOTO_SIZES } from '@skinscan/domain/schemas/photo-limits';
import type { Context } from '../../context.ts';
import type { Tables } from '../../database/database.ts';
import { MIGRATION_NAMES } from '../../database/migrations.ts';
import { findPhoto, photoKey } from '../photos/records.ts';
import { createArchive, type Manifest } from './archive.ts';
import { readPages, tablesMadeBy, type Row } from './table-copy.ts';

/** Restoring these would only bring a used sign-in link back to life. */
const SHORT_LIVED: string[] = ['rateLimits', 'signInLinks'] satisfies (keyof Tables)[];
const PHOTOS_AT_ONCE = 8;

export interface PhotoId {
  userId: string;
  id: string;
}

export const keysOf = ({ userId, id }: PhotoId) => PHOTO_SIZES.map((size) => photoKey(userId, id, size));

/** The photos among these rows whose files the server has taken, in groups to copy side by side. */
export function* uploadedPhotos(pages: Iterable<Row[]>): Generator<PhotoId[]> {
  for (const page of pages as Iterable<Tables['progressPhotos'][]>) {
    const uploaded = page.filter(({ uploadState }) => uploadState === 'uploaded');
    while (uploaded.length > 0)
      yield uploaded.splice(0, PHOTOS_AT_ONCE).map(({ userId, id }) => ({ userId, id }));
  }
}

/**
 * Copies every row as of one moment, and then the photos that those rows name. `missing` counts
 * files that should be there and are not; one that its owner has deleted meanwhile is no fault.
 */
export async function backUp({ db, files, now }: Context, path: string) {
  using archive = createArchive(path);
  const manifest: Manifest = {
    takenAt: now().toISOString(),
    migrations: MIGRATION_NAMES,
    accounts: 0,
    photos: 0,
  };
  const tables = (await tablesMadeBy(MIGRATION_NAMES)).filter((table) => !SHORT_LIVED.includes(table));

  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  await snapshot.execute(async (trx) => {
    for (const table of tables) {
      for await (const rows of readPages(trx, table)) {
        archive.addRows(table, rows);
        if (table === 'users') manifest.accounts += rows.length;
      }
    }
  });

  let missing = 0;
  async function copy({ userId, id }: PhotoId) {
    const keys = keysOf({ userId, id });
    const contents = await Promise.all(keys.map((key) => files.get(key)));
    if (contents.every((content) => content !== undefined)) {
      contents.forEach((content, index) => archive.addFile(keys[index]!, content));
      manifest.photos++;
    } else if (await findPhoto(db, userId, id)) missing++;
  }
  for (const photos of uploadedPhotos(archive.pages('progressPhotos'))) await Promise.all(photos.map(copy));

  archive.finish(manifest);
  return { ...manifest, missing };
}
