import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { expect, test, vi } from 'vitest';
import { addPhoto } from '../testing/full-account.ts';
import { startTestServer } from '../testing/test-server.ts';

const { TEST_PG_CTL } = process.env;
const pgCtl = (...args) => promisify(execFile)(TEST_PG_CTL, args);

test.skipIf(!TEST_PG_CTL)(
  'a PostgreSQL crash under writes signs nobody out and loses nothing acknowledged',
  async () => {
    await using server = await startTestServer();
    const users = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
    const statuses = new Set();
    const acknowledged = [];
    let writing = true;
    const writers = users.map(async (user) => {
      while (writing) {
        const { status, body } = await addPhoto(user);
        statuses.add(status);
        if (status === 201) acknowledged.push(body.id);
        else await sleep(20);
      }
    });
    const moreWrites = (goal = acknowledged.length + 20) =>
      vi.waitUntil(() => acknowledged.length > goal, { timeout: 20_000 });

    await moreWrites();
    await pgCtl('stop', '--mode', 'immediate');
    try {
      expect((await server.anonymous.get('/health')).status).toBe(500);
      expect((await server.anonymous.post('/auth/refresh', users[0].tokens)).status).toBe(500);
    } finally {
      await pgCtl('start');
    }
    await moreWrites();
    writing = false;
    await Promise.all(writers);

    expect(statuses).toEqual(new Set([201, 500]));
    const stored = await Promise.all(users.map(async (user) => (await user.get('/photos')).body));
    expect(stored.flat().map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  },
);
