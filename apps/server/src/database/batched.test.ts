import { expect, test } from 'vitest';
import { batched } from './batched.ts';

test('reads asked for together share queries of bounded size, and each gets its own answer', async () => {
  const sizes = [];
  const double = batched(async (keys) => (sizes.push(keys.length), keys.map((key) => key * 2)));
  const keys = Array.from({ length: 300 }, (_, i) => i);
  expect(await Promise.all(keys.map(double))).toEqual(keys.map((key) => key * 2));
  expect(sizes).toEqual([128, 128, 44]);
});

test('a read never joins a query that has begun, so it sees every earlier write', async () => {
  let stored = 'before';
  let late;
  const read = batched(async (keys) => {
    const seen = stored;
    stored = 'after';
    late ??= read();
    return keys.map(() => seen);
  });
  expect([await read(), await late]).toEqual(['before', 'after']);
});

test('a failed query fails its own reads only', async () => {
  const read = batched(async (keys) => (keys.includes('bad') ? Promise.reject(new Error('down')) : keys));
  await expect(Promise.all([read('bad'), read('good')])).rejects.toThrow('down');
  expect(await read('good')).toBe('good');
});
