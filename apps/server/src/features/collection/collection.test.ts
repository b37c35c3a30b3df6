import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

const productId = '03600000000017';

test('lists are created, renamed and deleted, and the default ones stay', async () => {
  const ana = await server.signUp();
  const { status, body: list } = await ana.post('/lists', { name: 'Travel' });
  expect([status, list]).toEqual([
    201,
    { id: list.id, userId: ana.user.id, name: 'Travel', isDefault: false },
  ]);
  expect((await ana.post('/lists', { name: 'travel' })).status).toBe(409);
  expect((await ana.patch(`/lists/${list.id}`, { name: 'Trips' })).body.name).toBe('Trips');
  expect((await ana.get('/lists')).body.map(({ name }) => name)).toEqual([
    'Owned',
    'Wishlist',
    'Finished',
    'Trips',
  ]);
  expect((await ana.delete('/lists/owned')).status).toBe(409);

  await ana.post('/saved', { productId, listId: list.id });
  expect((await ana.delete(`/lists/${list.id}`)).status).toBe(204);
  expect((await ana.delete(`/lists/${list.id}`)).status).toBe(404);
  expect((await ana.get('/saved')).body).toMatchObject([{ listId: 'owned' }]);
  expect((await ana.post('/saved', { productId, listId: list.id })).body.listId).toBe('owned');
});

test('a product is saved once to a list, moved and removed', async () => {
  const ana = await server.signUp();
  const { status, body } = await ana.post('/saved', { productId, listId: 'wishlist' });
  expect([status, body.product.name]).toEqual([201, 'Gentle Hydrating Cream']);
  expect(await ana.post('/saved', { productId, listId: 'wishlist' })).toMatchObject({
    status: 409,
    body: { error: { code: 'duplicate', message: 'Gentle Hydrating Cream is already in Wishlist.' } },
  });

  const { body: moved } = await ana.patch(`/saved/${body.id}`, { listId: 'finished' });
  expect((await ana.get('/saved?listId=wishlist')).body).toEqual([]);
  expect((await ana.get('/saved?listId=finished')).body).toEqual([moved]);
  expect((await ana.delete(`/saved/${moved.id}`)).status).toBe(204);
  expect((await ana.post('/saved', { productId: '09999999999999', listId: 'owned' })).status).toBe(404);
});

test('another user’s list or entry is a 404, like an id that could be nobody’s', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const { body: list } = await ana.post('/lists', { name: 'Travel' });
  const { body: entry } = await ana.post('/saved', { productId, listId: list.id });
  const replies = [
    await ben.patch(`/lists/${list.id}`, { name: 'Mine' }),
    await ben.delete(`/lists/${list.id}`),
    await ben.delete('/lists/__proto__'),
    await ben.post('/saved', { productId, listId: list.id }),
    await ben.patch(`/saved/${entry.id}`, { listId: 'owned' }),
    await ben.delete(`/saved/${entry.id}`),
  ];
  expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
  expect((await ana.get('/saved')).body).toEqual([entry]);
});
