import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

const productId = '03600000000017';
const EVENING = '/routines/evening/steps';
const labels = ({ body }) => body.map(({ label }) => label);

test('steps are added, edited, reordered and deleted', async () => {
  const ana = await server.signUp();
  const { status, body: first } = await ana.post(EVENING, {
    productId,
    label: 'One',
    note: 'Thin',
    days: ['mon'],
  });
  expect([status, first]).toMatchObject([201, { productId, position: 0, note: 'Thin', days: ['mon'] }]);
  const { body: second } = await ana.post(EVENING, { productId, label: 'Two' });

  await ana.put(`${EVENING}/${first.id}`, { label: 'Uno' });
  await ana.put(EVENING, { stepIds: [second.id, first.id] });
  expect(labels(await ana.get(EVENING))).toEqual(['Two', 'Uno']);
  expect((await ana.delete(`${EVENING}/${second.id}`)).status).toBe(204);
  expect(labels(await ana.get(EVENING))).toEqual(['Uno']);
  expect(labels(await ana.get('/routines/morning/steps'))).toEqual([]);
});

test('a step saves its product to Owned, and goes when that is removed', async () => {
  const ana = await server.signUp();
  await ana.post(EVENING, { productId, label: '' });
  await ana.delete(`/saved/owned_${productId}`);
  expect((await ana.get(EVENING)).body).toEqual([]);
});

test('a step is a 404 for another user, and under the other period', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const { body: step } = await ana.post(EVENING, { productId, label: '' });
  expect((await ben.delete(`${EVENING}/${step.id}`)).status).toBe(404);
  expect((await ben.put(`${EVENING}/${step.id}`, { label: 'Mine' })).status).toBe(404);
  expect((await ana.delete(`/routines/morning/steps/${step.id}`)).status).toBe(404);
});
