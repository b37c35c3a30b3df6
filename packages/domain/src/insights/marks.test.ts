import { expect, test } from 'vitest';
import { createEditor, product, save } from '../commands/testing/editor.ts';
import { marksOf } from './marks.ts';

const listing = (ingredientsText) => ({ ...product(1), ingredientsText });
const [first, second, third] = ['Aqua, Parfum', 'Aqua, Urea', 'Aqua, Mel'].map(listing);
const mark = (product, reaction) => ({ type: 'product.setReaction', product, reaction });
const accept = (product) => ({ type: 'product.acceptFormula', product });
const formulas = (...edits) => marksOf(createEditor(...edits).state).map(({ formula }) => formula);

test('a mark is about the saved copy, not the list that the catalogue has since', () => {
  expect(formulas(save('owned', first), mark(second, 'reacted'))).toEqual([first.ingredientsText]);
});

test('it stays with that formula when newer ones are acknowledged, or the mark is sent twice', () => {
  expect(formulas(mark(first, 'reacted'), accept(second), accept(third), mark(third, 'reacted'))).toEqual([
    first.ingredientsText,
  ]);
});

test('a different mark is about the formula acknowledged by then', () => {
  expect(formulas(mark(first, 'fine'), accept(second), mark(second, 'reacted'))).toEqual([
    second.ingredientsText,
  ]);
});

test('a product marked without ingredients takes those that it gets', () => {
  expect(formulas(mark(listing(''), 'reacted'), accept(second))).toEqual([second.ingredientsText]);
});

test('the list that the user copies from their own pack wins', () => {
  const put = { type: 'product.put', productId: first.id, draft: { name: 'Mine', ingredientsText: 'Aqua' } };
  expect(formulas(mark(first, 'reacted'), accept(second), put)).toEqual(['Aqua']);
});
