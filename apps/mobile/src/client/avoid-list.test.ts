import { expect, test } from 'vitest';
import { addToAvoidList, hasUnknownName } from './avoid-list.ts';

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

test.each([
  ['lanolin and parabens', ['lanolin', 'parabens']],
  ['soy & wheat', ['soy', 'wheat']],
  ['soy/wheat', ['soy', 'wheat']],
  ['lanolin, coconut, or shea', ['lanolin', 'coconut', 'shea']],
  ['Caprylic/Capric Triglyceride, urea', ['Caprylic/Capric Triglyceride', 'urea']],
])('“%s” is taken as known names', (typed, list) => {
  expect(addToAvoidList([], typed)).toEqual({ list });
  expect(hasUnknownName(typed)).toBe(false);
});

test('joined words stay one entry unless each is known', () => {
  expect(addToAvoidList([], 'zzyzx and lanolin')).toEqual({ list: ['zzyzx and lanolin'] });
  expect(hasUnknownName('zzyzx and lanolin')).toBe(true);
});
