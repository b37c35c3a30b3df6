import { randomUUID } from 'node:crypto';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { MIGRATION_NAMES } from '../../database/migrations.ts';
import { apiClient } from '../../testing/api-client.ts';
import { runCommand } from '../../testing/command.ts';
import { dumpRows } from '../../testing/dump.ts';
import { addPhoto, fillAccount, jpeg, upload } from '../../testing/full-account.ts';
import { createTestStorage } from '../../testing/storage.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { photoKey } from '../photos/records.ts';
import { createArchive } from './archive.ts';
import { backUp } from './backup.ts';
import { restore } from './restore.ts';

const scratch = await createTestStorage({});
afterAll(scratch.remove);
const newPath = () => join(scratch.env.DATA_DIR, `${randomUUID()}.backup`);

const restoreTo = (server, path, options?) => restore(server.context, path, options);

async function backupOf({ context }, files = context.files, path = newPath()) {
  return { path, ...(await backUp({ ...context, files }, path)) };
}

async function lastingRows({ context }) {
  const { syncEpoch, rateLimits, signInLinks, ...lasting } = await dumpRows(context.db);
  return lasting;
}

async function fullUser(server) {
  const user = await server.signUp();
  return { ...user, ids: await fillAccount(user) };
}

const firstSync = (user, epoch = null) =>
  user.post('/sync', { epoch, since: { state: 0, history: 0 }, commands: [] });

test('the commands move a serving SQLite and disk to other storage, and back, whole', async () => {
  await using here = await createTestStorage({});
  await using there = await createTestStorage();
  await using source = await startTestServer({ env: here.env });
  const ana = await fullUser(source);
  for (let i = 0; i < 1100; i++)
    await source.context.db
      .insertInto('tombstones')
      .values({ userIdHash: `${i}` })
      .execute();
  const photo = (await ana.get(`/photos/${ana.ids.photo}/file`)).body;
  const { epoch } = (await firstSync(ana)).body;

  const INIT_CWD = scratch.env.DATA_DIR;
  const made = await runCommand(['backup', 'moving.backup'], { ...here.env, INIT_CWD });
  expect(made).toMatchObject({ status: 0, stdout: expect.stringContaining('1 account and 1 photo') });
  expect((await stat(join(INIT_CWD, 'moving.backup'))).mode & 0o777).toBe(0o600);
  expect(await runCommand(['restore', 'moving.backup'], { ...there.env, INIT_CWD })).toMatchObject({
    status: 0,
  });

  await using moved = await startTestServer({ env: there.env });
  expect(await lastingRows(moved)).toEqual(await lastingRows(source));
  const anaThere = apiClient(moved.url, ana.accessToken);
  expect((await anaThere.get(`/photos/${ana.ids.photo}/file`)).body).toEqual(photo);
  expect((await firstSync(anaThere, epoch)).body.status).toBe('restored');

  await restoreTo(source, (await backupOf(moved)).path, { force: true });
  expect(await lastingRows(source)).toEqual(await lastingRows(moved));
});

test('a backup taken under writes is of one moment', async () => {
  await using storage = await createTestStorage();
  await using server = await startTestServer({ env: storage.env });
  const ana = await server.signUp();
  const file = await jpeg();
  const path = newPath();
  let running = true;
  const writing = (async () => {
    while (running) {
      await upload(ana, (await addPhoto(ana)).body.id, file);
    }
  })();
  const { status } = await runCommand(['backup', path], storage.env);
  running = false;
  await writing;
  expect(status).toBe(0);

  await using copy = await startTestServer();
  await restoreTo(copy, path);
  const photos = (await apiClient(copy.url, ana.accessToken).get('/photos')).body;
  const { recordVersions, syncHeads } = await dumpRows(copy.context.db);
  expect(photos.length).toBeGreaterThan(0);
  expect([recordVersions.length, JSON.parse(syncHeads[0]).records]).toEqual([photos.length, photos.length]);
  for (const { storageKey, uploadState } of photos) {
    expect(Boolean(await copy.context.files.get(storageKey))).toBe(uploadState === 'uploaded');
  }
});

test('restore replaces accounts only when forced, and a deleted account stays deleted', async () => {
  await using server = await startTestServer();
  const [ana, ben] = [await fullUser(server), await fullUser(server)];
  await sql`create table "notOurs" (id text)`.execute(server.context.db);
  const { path } = await backupOf(server);
  await sql`insert into "notOurs" values ('kept')`.execute(server.context.db);
  await ana.delete(`/photos/${ana.ids.photo}`);
  await ben.delete('/account');
  const later = await fullUser(server);

  const before = await lastingRows(server);
  await expect(restoreTo(server, path)).rejects.toThrow('add --force');
  expect(await lastingRows(server)).toEqual(before);

  await restoreTo(server, path, { force: true });
  expect((await ana.get(`/photos/${ana.ids.photo}/file`)).status).toBe(200);
  expect((await ben.get('/lists')).body.error.code).toBe('account_deleted');
  expect((await later.get('/lists')).body.error.code).toBe('signed_out');
  for (const { user, ids } of [ben, later])
    expect(await server.context.files.get(photoKey(user.id, ids.photo))).toBeFalsy();
  expect((await dumpRows(server.context.db)).notOurs).toHaveLength(1);
});

test('a photo deleted during the backup is no fault, a lost file is, and both come back as pending', async () => {
  await using server = await startTestServer();
  const [ana, ben] = [await fullUser(server), await fullUser(server)];
  const { path, missing } = await backupOf(server, {
    get: async () => void (await ana.delete(`/photos/${ana.ids.photo}`)),
  });
  expect(missing).toBe(1);

  await restoreTo(server, path, { force: true });
  for (const user of [ana, ben])
    expect((await user.get('/photos')).body).toMatchObject([{ uploadState: 'pending' }]);
});

test('a damaged, cut or foreign file is refused, and changes nothing', async () => {
  await using server = await startTestServer();
  await fullUser(server);
  const whole = await readFile((await backupOf(server)).path);
  const flipped = Buffer.from(whole);
  flipped[flipped.indexOf(Buffer.from([0xff, 0xd8, 0xff])) + 100] ^= 1;

  const before = await lastingRows(server);
  for (const content of [flipped, whole.subarray(0, -16384), whole.subarray(0, -1), '', 'email,name\n']) {
    const path = newPath();
    await writeFile(path, content);
    await expect(restoreTo(server, path, { force: true })).rejects.toThrow('damaged or cut short');
  }
  expect(await lastingRows(server)).toEqual(before);
});

test("an older version's backup is migrated, and a newer one's is refused", async () => {
  await using server = await startTestServer();
  function madeWith(migrations) {
    const path = newPath();
    using archive = createArchive(path);
    archive.addRows('users', [
      { id: randomUUID(), email: 'old@example.com', createdAt: '2026-01-01T00:00:00Z' },
    ]);
    archive.finish({ takenAt: '2026-01-01T00:00:00Z', migrations, accounts: 1, photos: 0 });
    return path;
  }
  await expect(restoreTo(server, madeWith([...MIGRATION_NAMES, '999-future']))).rejects.toThrow(
    'newer version',
  );
  await restoreTo(server, madeWith(['001-auth']));
  expect((await lastingRows(server)).users).toEqual([expect.stringContaining('old@example.com')]);
  await fullUser(server);
});

test('a failed backup leaves the earlier one, and no backup replaces another kind of file', async () => {
  await using server = await startTestServer();
  await fullUser(server);
  const { path } = await backupOf(server);
  const earlier = await readFile(path);
  await expect(backupOf(server, { get: () => Promise.reject(new Error('down')) }, path)).rejects.toThrow(
    'down',
  );
  expect((await readFile(path)).equals(earlier)).toBe(true);
  expect(await readdir(scratch.env.DATA_DIR)).not.toContainEqual(expect.stringMatching(/\.part$/));

  await writeFile(path, 'notes');
  await expect(backUp(server.context, path)).rejects.toThrow('is not a backup');
});

test('backing up a folder with no database is an error, not an empty backup', async () => {
  const { status, stderr } = await runCommand(['backup', newPath()], scratch.env);
  expect([status, stderr]).toEqual([1, expect.stringContaining('There is no database')]);
});
