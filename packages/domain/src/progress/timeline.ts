import { localDay } from '../routines/days.ts';
import type { ProgressPhoto, RoutineChange } from '../schemas/history.ts';

export type TimelineRow = { key: string; at: Date } & (
  | { kind: 'month' }
  | { kind: 'photos'; photos: ProgressPhoto[] }
  /** One day's changes that no photo came between, oldest first. */
  | { kind: 'changes'; changes: RoutineChange[] }
);

/** Photos and routine changes as the rows of one list, newest first, under the user's local months. */
export function timelineRows(
  photos: readonly ProgressPhoto[],
  changes: readonly RoutineChange[],
  photosInRow: number,
): TimelineRow[] {
  const events = [
    ...photos.map((item) => ({ item, at: new Date(item.takenAt) })),
    ...changes.map((item) => ({ item, at: new Date(item.at) })).reverse(),
  ].sort((a, b) => b.at.getTime() - a.at.getTime());

  const rows: TimelineRow[] = [];
  for (const { item, at } of events) {
    const previous = rows[rows.length - 1]?.at;
    if (previous?.getMonth() !== at.getMonth() || previous.getFullYear() !== at.getFullYear())
      rows.push({ kind: 'month', key: `month ${localDay(at).slice(0, 7)}`, at });

    const last = rows[rows.length - 1]!;
    if ('takenAt' in item) {
      if (last.kind === 'photos' && last.photos.length < photosInRow) last.photos.push(item);
      else rows.push({ kind: 'photos', key: item.id, at, photos: [item] });
    } else if (last.kind === 'changes' && last.at.getDate() === at.getDate()) last.changes.unshift(item);
    else rows.push({ kind: 'changes', key: item.id, at, changes: [item] });
  }
  return rows;
}
