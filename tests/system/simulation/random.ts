import { createHash } from 'node:crypto';

/** The same seed gives the same choices. */
export function createRandom(seed) {
  let drawn = 0;
  const bytes = () => createHash('sha256').update(`${seed}/${drawn++}`).digest();
  const next = () => bytes().readUInt32BE() / 2 ** 32;
  const below = (count) => Math.floor(next() * count);

  return {
    next,
    below,
    chance: (probability) => next() < probability,
    pick: (items) => items[below(items.length)],
    some: (items) => items.filter(() => next() < 0.5),
    shuffle: (items) =>
      items
        .map((item) => ({ item, order: next() }))
        .sort((a, b) => a.order - b.order)
        .map(({ item }) => item),
    uuid: () =>
      bytes()
        .toString('hex', 0, 16)
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}
