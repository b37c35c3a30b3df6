import { AT, uuid } from '@skinscan/domain/commands/testing/editor';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

const photo = { id: uuid(1), takenAt: AT, note: 'Calmer', rating: 3 };

test('a photo is recorded once as pending, edited, and gone for good when deleted', async () => {
  const ana = await server.signUp();
  const userId = ana.user.id;
  const { status, body } = await ana.post('/photos', {
    ...photo,
    uploadState: 'uploaded',
    storageKey: '../x',
  });
  expect(status).toBe(201);
  expect(body).toEqual({
    ...photo,
    userId,
    uploadState: 'pending',
    storageKey: `photos/${userId}/${photo.id}.jpg`,
  });
  expect((await ana.post('/photos', photo)).status).toBe(409);

  await ana.put(`/photos/${photo.id}`, { rating: 5 });
  expect((await ana.get('/photos')).body).toEqual([{ ...body, note: undefined, rating: 5 }]);

  expect((await ana.delete(`/photos/${photo.id}`)).status).toBe(204);
  expect((await ana.post('/photos', photo)).status).toBe(404);
  expect((await ana.get('/photos')).body).toEqual([]);
});

test('another user’s photo is a 404', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  await ana.post('/photos', photo);
  expect((await ben.get('/photos')).body).toEqual([]);
  expect((await ben.put(`/photos/${photo.id}`, {})).status).toBe(404);
  expect((await ben.delete(`/photos/${photo.id}`)).status).toBe(404);
  expect((await ana.get('/photos')).body).toHaveLength(1);
});
