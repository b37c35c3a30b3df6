import { AT } from '@skinscan/domain/commands/testing/editor';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

const draft = { name: 'My balm', ingredientsText: 'Lanolin, Parfum' };
const savedNames = async (user) => (await user.get('/saved')).body.map(({ product }) => product.name);

test('a product with no barcode is its owner’s alone, and takes its entries with it', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const { status, body } = await ana.post('/products', draft);
  expect([status, body]).toMatchObject([201, { ...draft, source: 'user', ownerId: ana.user.id }]);
  await ana.post('/saved', { productId: body.id, listId: 'owned' });
  await ana.put(`/products/${body.id}`, { ...draft, name: 'Renamed' });

  expect((await ben.post('/saved', { productId: body.id, listId: 'owned' })).status).toBe(404);
  expect((await ben.put(`/products/${body.id}`, draft)).status).toBe(404);
  expect((await ben.delete(`/products/${body.id}`)).status).toBe(404);
  expect(await savedNames(ana)).toEqual(['Renamed']);

  expect((await ana.delete(`/products/${body.id}`)).status).toBe(204);
  expect(await savedNames(ana)).toEqual([]);
});

test('deleting an overlay falls back to the server’s catalogue, which the phone need not know', async () => {
  const ana = await server.signUp();
  const { body: product } = await ana.post('/products', { ...draft, barcode: '3600 000000017' });
  const commands = [{ id: randomUUID(), at: AT, edit: { type: 'saved.add', listId: 'owned', product } }];
  await ana.post('/sync', { epoch: null, since: { state: 0, history: 0 }, commands });
  expect(await savedNames(ana)).toEqual(['My balm']);
  await ana.delete('/products/03600000000017');
  expect(await savedNames(ana)).toEqual(['Gentle Hydrating Cream']);
});

test('a barcode that cannot be one is refused in words', async () => {
  const ana = await server.signUp();
  const { status, body } = await ana.post('/products', { ...draft, barcode: '123' });
  expect([status, body.error.message]).toEqual([400, expect.stringContaining('8 to 14 digits')]);
});
