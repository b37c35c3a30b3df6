import { expect, test } from 'vitest';
import { formulaChange } from './formula-change.ts';

test('names what came and went', () => {
  expect(formulaChange('Aqua, Glycerin, Urea', 'Aqua, Glycerin, Linalool')).toEqual({
    added: ['Linalool'],
    removed: ['Urea'],
  });
});

test('an allergen that appears inside brackets is a change', () => {
  expect(formulaChange('Aqua, Parfum', 'Aqua, Parfum (Limonene)').added).toEqual(['Limonene']);
});

test('a list that was only retyped has not changed', () => {
  expect(formulaChange('Aqua, Glycerin', 'WATER • GLYCERIN.')).toBeNull();
});

test('a warning beside the list is a change, and is not called an ingredient', () => {
  expect(formulaChange('Aqua, Urea', 'Aqua, Urea. May contain traces of soy.')).toEqual({
    added: ['a warning of soy'],
    removed: [],
  });
});

test('what it only might contain, and now does, has come', () => {
  expect(formulaChange('Aqua, Talc. May contain: Mica', 'Aqua, Talc, Mica').added).toEqual(['Mica']);
});
