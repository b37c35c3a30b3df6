import type { Sql } from '@skinscan/catalogue/sql';
import type { Refusal } from '@skinscan/domain/commands/command';
import { applyToPhoto, type HistoryEffect } from '@skinscan/domain/commands/history';
import { LIMITS } from '@skinscan/domain/limits';
import { tooMany } from '@skinscan/domain/commands/refusals';
import type { ProgressPhoto } from '@skinscan/domain/schemas/history';
import type { RowOf } from '@skinscan/domain/schemas/sync';
import type { Records } from '../records.ts';
import type { Replica } from './replica.ts';
import { readRecords, readRows } from './storage.ts';

function overlay<K extends 'ticks' | 'routineChanges'>(
  kind: K,
  rows: RowOf<K>[],
  unsent: readonly HistoryEffect[],
) {
  const byId = new Map<string, RowOf<K> | null>(rows.map((row) => [row.id, row]));
  for (const effect of unsent)
    if (effect.kind === kind && 'row' in effect) byId.set(effect.id, effect.row as RowOf<K> | null);
  return [...byId.values()].filter((row) => row !== null);
}

/** Every photo by its id, with null for a deleted one. */
async function readPhotos(sql: Sql, unsent: readonly HistoryEffect[]) {
  const photos = new Map((await readRecords(sql, 'photos')).map(({ id, row }) => [id, row]));
  for (const effect of unsent) {
    if (effect.kind !== 'photos') continue;
    const result = applyToPhoto(photos.get(effect.id), effect);
    if ('photo' in result) photos.set(effect.id, result.photo);
  }
  return photos;
}

const live = (photos: Map<string, ProgressPhoto | null>) =>
  [...photos.values()].filter((photo) => photo !== null);

/** Refuses now what the server would refuse later, while the user can still act on it. */
export async function checkPhotoEffects(
  sql: Sql,
  effects: readonly HistoryEffect[],
  unsent: readonly HistoryEffect[],
): Promise<Refusal | null> {
  const effect = effects.find((candidate) => candidate.kind === 'photos');
  if (!effect) return null;
  const photos = await readPhotos(sql, unsent);
  const result = applyToPhoto(photos.get(effect.id), effect);
  if ('refusal' in result) return result.refusal;
  return effect.op === 'add' && live(photos).length >= LIMITS.photos
    ? tooMany(LIMITS.photos, 'photos')
    : null;
}

const byTime =
  <Row extends { id: string }>(timeOf: (row: Row) => string) =>
  (a: Row, b: Row) =>
    Date.parse(timeOf(a)) - Date.parse(timeOf(b)) || (a.id < b.id ? -1 : 1);

export function readHistory(sql: Sql, { read }: Replica): Records['history'] {
  return {
    ticks: (fromDay, toDay) =>
      read(async (unsent) => {
        // A tick's id starts with its day, so the primary key finds a range of days.
        const stored = await readRows(sql, 'ticks', { from: fromDay, before: `${toDay}~` });
        return overlay('ticks', stored, unsent)
          .filter(({ day }) => day >= fromDay && day <= toDay)
          .sort((a, b) => (a.id < b.id ? -1 : 1));
      }),

    routineChanges: () =>
      read(async (unsent) =>
        overlay('routineChanges', await readRows(sql, 'routineChanges'), unsent).sort(byTime(({ at }) => at)),
      ),

    photos: () =>
      read(async (unsent) =>
        live(await readPhotos(sql, unsent))
          .sort(byTime(({ takenAt }) => takenAt))
          .reverse(),
      ),

    photosAwaitingUpload: () =>
      read(async (unsent) => {
        const photos = await readPhotos(sql, unsent);
        const onServer = await readRows(sql, 'photos');
        return onServer.filter(({ id }) => photos.get(id)?.uploadState === 'pending').map(({ id }) => id);
      }),
  };
}
