import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FIRST_PAGE } from './search.ts';
import { PAUSE_MS, ROWS_WHILE_TYPING, startSearchSession } from './search-session.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const products = (name, amount) => Array.from({ length: amount }, (_, i) => ({ id: `${name} ${i}` }));
const LATER = { ...FIRST_PAGE, from: 'server' };

/** A session whose searches wait until the test answers them. */
function openSession() {
  const asked = [];
  const session = startSearchSession(
    (query, cursor) => new Promise((resolve, reject) => asked.push({ query, cursor, resolve, reject })),
  );
  async function answer(index, items, rest = {}) {
    asked[index].resolve({ items, next: null, phoneOnly: false, ...rest });
    await vi.advanceTimersByTimeAsync(0);
  }
  return { session, asked, answer, view: session.store.getState };
}

test('a slow answer to an earlier keystroke never replaces a later one', async () => {
  const { session, answer, view } = openSession();
  session.type('ce');
  session.type('cer');
  await answer(1, products('cer', 1));
  await answer(0, products('ce', 3));
  expect(view()).toMatchObject({ answered: 'cer', products: products('cer', 1) });

  session.type('cera');
  session.type('c');
  await answer(2, products('cera', 1));
  expect(view()).toMatchObject({ answered: null, products: [] });
});

test('typing shows the first rows, and a pause shows the page and fills a short one from the server', async () => {
  const { session, asked, answer, view } = openSession();
  session.type('cream');
  await answer(0, products('phone', 9), { next: LATER });
  expect(view().products).toHaveLength(ROWS_WHILE_TYPING);
  expect(asked).toHaveLength(1);

  await vi.advanceTimersByTimeAsync(PAUSE_MS);
  expect(view()).toMatchObject({ status: 'loading', products: products('phone', 9) });
  session.loadMore();
  expect(asked.map(({ cursor }) => cursor)).toEqual([FIRST_PAGE, LATER]);
  await answer(1, products('server', 2), { phoneOnly: true });
  expect(view()).toMatchObject({ status: 'phone only', products: { length: 11 } });
});

test('a product that stays is the same object, unless it has changed', async () => {
  const { session, answer, view } = openSession();
  session.type('ce');
  await answer(0, [{ id: 'a' }, { id: 'b', ingredientsText: 'Aqua' }]);
  const before = view().products;
  session.searchAgain();
  await answer(1, [{ id: 'a' }, { id: 'b', ingredientsText: 'Aqua, Parfum' }]);
  expect(view().products[0]).toBe(before[0]);
  expect(view().products[1].ingredientsText).toBe('Aqua, Parfum');
});

test('a failure shows no rows of another query, and can be tried again', async () => {
  const { session, asked, answer, view } = openSession();
  session.type('ce');
  await answer(0, products('ce', 2));
  session.type('cer');
  asked[1].reject(new Error('disk I/O error'));
  await vi.advanceTimersByTimeAsync(PAUSE_MS);
  expect(view()).toEqual({ answered: 'cer', products: [], status: 'failed' });

  session.searchAgain();
  await answer(2, products('cer', 1));
  expect(view()).toEqual({ answered: 'cer', products: products('cer', 1), status: 'complete' });
});
