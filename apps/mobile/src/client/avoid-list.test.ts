import { expect, test } from 'vitest';
import { addToAvoidList } from './avoid-list.ts';

test('a pasted list becomes one entry a name, with no repeats', () => {
  expect(addToAvoidList(['Niacinamide'], ' linalool,vitamin B3;  tree   nuts\n1,2-Hexanediol, ')).toEqual({
    list: ['Niacinamide', 'linalool', 'tree nuts', '1,2-Hexanediol'],
  });
});

test('a long known name is stored under its short one, and a long unknown one is refused', () => {
  const { list } = addToAvoidList([], 'Bis-Ethylhexyloxyphenol Methoxyphenyl Triazine');
  expect(list[0].length).toBeLessThanOrEqual(40);
  expect(addToAvoidList([], 'z'.repeat(41)).error).toMatch(/at most 40/);
});

test('a full list refuses more, and points to groups', () => {
  const full = Array.from({ length: 20 }, (_, i) => `thing ${i}`);
  expect(addToAvoidList(full, 'urea').error).toMatch(/group/);
});
