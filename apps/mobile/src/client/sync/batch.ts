import { MAX_SYNC_BYTES } from '@skinscan/domain/limits';

/** A character is at most three bytes of UTF-8, and the rest of a request needs a little room. */
export const MAX_BATCH_CHARS = Math.floor(MAX_SYNC_BYTES / 3) - 4096;

/** The longest run from `start` that fits one request. It holds at least one item, if there is any. */
export function takeBatch<Item>(
  items: readonly Item[],
  start: number,
  maxCount: number,
  charsOf: (item: Item) => number,
): Item[] {
  let chars = 0;
  return items.slice(start, start + maxCount).filter((item, index) => {
    chars += charsOf(item) + 1;
    return index === 0 || chars <= MAX_BATCH_CHARS;
  });
}
