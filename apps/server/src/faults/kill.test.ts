import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { apiClient } from '../testing/api-client.ts';
import { spawnServer } from '../testing/command.ts';
import { addPhoto, jpeg, upload } from '../testing/full-account.ts';
import { createTestStorage } from '../testing/storage.ts';

const KILLS = 20;
const WRITERS = 4;

test(
  `${KILLS} kills under writes and uploads lose nothing acknowledged, and serve no half file`,
  { timeout: 300_000 },
  async () => {
    await using storage = await createTestStorage();
    await using servers = new AsyncDisposableStack();
    let server = servers.use(await spawnServer(storage.env));
    let { body: tokens } = await apiClient(server.url).post('/auth/signup', {
      email: 'ana@example.com',
      password: 'correct horse',
    });
    const ana = () => apiClient(server.url, tokens.accessToken);

    const file = await jpeg(500);
    const sample = (await addPhoto(ana())).body.id;
    await upload(ana(), sample, file);
    const whole = (await ana().get(`/photos/${sample}/file`)).body;

    const recorded = new Set();
    const uploaded = new Set();
    const checked = new Set();
    let cutOff = 0;

    for (let round = 0; round < KILLS; round++) {
      const firstUpload = Promise.withResolvers();
      async function writeUntilKilled(write) {
        try {
          for (;;) await write();
        } catch (error) {
          // Only fetch's own failure means that the server has gone.
          if (!(error instanceof TypeError)) throw error;
        }
      }
      const writers = Array.from({ length: WRITERS }, () =>
        writeUntilKilled(async () => {
          const { status, body } = await addPhoto(ana());
          expect(status).toBe(201);
          recorded.add(body.id);
          expect((await upload(ana(), body.id, file)).status).toBeLessThan(300);
          uploaded.add(body.id);
          firstUpload.resolve();
        }),
      );
      const refresher = writeUntilKilled(async () => {
        const { status, body } = await ana().post('/auth/refresh', tokens);
        expect(status).toBe(200);
        tokens = body;
      });
      const stopped = Promise.all([...writers, refresher]);

      await Promise.race([firstUpload.promise, stopped]);
      await sleep((round * 7) % 50);
      await server.stop('SIGKILL');
      await stopped;
      server = servers.use(await spawnServer(storage.env));

      const photos = (await ana().get('/photos')).body;
      const idsOf = (some) => new Set(some.map(({ id }) => id));
      expect(recorded.difference(idsOf(photos))).toEqual(new Set());
      expect(
        uploaded.difference(idsOf(photos.filter(({ uploadState }) => uploadState === 'uploaded'))),
      ).toEqual(new Set());
      for (const { id, uploadState } of photos.filter(({ id }) => !checked.has(id))) {
        const { status, body } = await ana().get(`/photos/${id}/file`);
        if (uploadState === 'uploaded' || status !== 404) expect(whole.equals(body)).toBe(true);
        else cutOff++;
        checked.add(id);
      }
    }
    expect(cutOff, 'the kills must catch uploads in the middle').toBeGreaterThan(0);
  },
);
