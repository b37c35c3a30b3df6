import type { SavedProduct } from '../schemas/records.ts';

export type CollectionSort = 'date' | 'score';

/** Each product's place by score, from 0 for the best. */
export type Places = ReadonlyMap<string, number>;

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

const newestFirst = (a: SavedProduct, b: SavedProduct) =>
  compareText(b.savedAt, a.savedAt) || compareText(a.id, b.id);

/** Best first where places are given, and otherwise newest first. A product with no place yet goes last. */
export function sortEntries(entries: readonly SavedProduct[], places?: Places): SavedProduct[] {
  if (!places) return [...entries].sort(newestFirst);
  return entries
    .map((entry) => ({ entry, place: places.get(entry.productId) ?? places.size }))
    .sort((a, b) => a.place - b.place || newestFirst(a.entry, b.entry))
    .map(({ entry }) => entry);
}

export function countByList(entries: readonly SavedProduct[]): ReadonlyMap<string, number> {
  const counts = new Map<string, number>();
  for (const { listId } of entries) counts.set(listId, (counts.get(listId) ?? 0) + 1);
  return counts;
}

export const savedProductIds = (entries: readonly SavedProduct[]): string[] => [
  ...new Set(entries.map(({ productId }) => productId)),
];
