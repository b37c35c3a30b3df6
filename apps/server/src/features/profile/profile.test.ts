import { ANSWERS } from '@skinscan/domain/commands/testing/editor';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer({ now: () => new Date('2027-01-06T09:00:00Z') });
afterAll(server.close);

test('a profile is stored whole, for its owner alone', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const answers = { ...ANSWERS, avoidList: ['parabens', 'coconut'], pregnancyCaution: true };
  const { body } = await ana.put('/profile', answers);
  expect(body).toEqual({ ...answers, userId: ana.user.id, updatedAt: '2027-01-06T09:00:00.000Z' });
  expect((await ana.get('/profile')).body).toEqual(body);
  expect((await ben.get('/profile')).status).toBe(404);
});

test('the version changes with the answers, though the clock stands still', async () => {
  const ana = await server.signUp();
  const put = async (avoidList) => (await ana.put('/profile', { ...ANSWERS, avoidList })).body;
  const [first, same, changed] = [await put(['a']), await put(['a']), await put(['b'])];
  expect(same).toEqual(first);
  expect(changed.avoidList).toEqual(['b']);
  expect(changed.updatedAt > first.updatedAt).toBe(true);
});

test('21 entries to avoid are refused', async () => {
  const ana = await server.signUp();
  const avoidList = Array.from({ length: 21 }, (_, n) => `allergen ${n}`);
  expect((await ana.put('/profile', { ...ANSWERS, avoidList })).status).toBe(400);
});
