import { expect, test } from 'vitest';
import { createReadConfirmer } from './read-confirmer.ts';

test('a code counts when two reads agree, and only once', () => {
  const sighted = [];
  const confirm = createReadConfirmer(({ digits }) => sighted.push(digits));
  expect(confirm('3337875597210', 'ean13', 0)).toBeNull();
  expect(confirm('4005800137662', 'ean13', 100)).toBeNull();
  expect(confirm('3337875597210', 'ean13', 200).digits).toBe('3337875597210');
  expect(confirm('3337875597210', 'ean13', 300)).toBeNull();
  expect(confirm('4005800137662', 'ean13', 400)).toBeNull();
  expect(sighted).toEqual(['3337875597210', '4005800137662']);
});

test('two forms of one code agree', () => {
  const confirm = createReadConfirmer();
  confirm('036000291452', 'upc_a', 0);
  expect(confirm('0036000291452', 'ean13', 50).keys).toEqual(['00036000291452']);
});

test('an old read and another symbology confirm nothing', () => {
  const confirm = createReadConfirmer();
  confirm('3337875597210', 'ean13', 0);
  expect(confirm('3337875597210', 'qr', 10)).toBeNull();
  expect(confirm('3337875597210', 'ean13', 60_000)).toBeNull();
});
