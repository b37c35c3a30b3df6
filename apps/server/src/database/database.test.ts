import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openContext } from '../context.ts';
import { withUserLock } from '../features/auth/users.ts';
import { readSettings } from '../settings.ts';
import { fillAccount, PRIVATE_WORD } from '../testing/full-account.ts';
import { createTestStorage } from '../testing/storage.ts';
import { startTestServer } from '../testing/test-server.ts';

test('SQLite syncs every commit to disk', async () => {
  await using storage = await createTestStorage({});
  await using context = await openContext(readSettings(storage.env));
  expect((await sql`pragma synchronous`.execute(context.db)).rows).toEqual([{ synchronous: 2 }]);
});

test("SQLite's files are private, and soon hold no trace of a deleted account", async () => {
  await using storage = await createTestStorage({});
  await using server = await startTestServer({ env: storage.env });
  const ana = await server.signUp(`${PRIVATE_WORD}@example.com`);
  await fillAccount(ana);
  await ana.delete('/account');
  await server.runJobs();

  for (const name of ['skinscan.db', 'skinscan.db-wal']) {
    const path = join(storage.env.DATA_DIR, name);
    expect((await stat(path)).mode & 0o777).toBe(0o600);
    expect((await readFile(path)).includes(PRIVATE_WORD)).toBe(false);
  }
  expect((await sql`pragma busy_timeout`.execute(server.context.db)).rows).toEqual([{ timeout: 5000 }]);
});

test('a database from a newer version is refused, not damaged', async () => {
  await using storage = await createTestStorage();
  await using context = await openContext(readSettings(storage.env));
  await sql`insert into kysely_migration values ('999-future', ${new Date().toISOString()})`.execute(
    context.db,
  );
  await expect(openContext(readSettings(storage.env))).rejects.toThrow(/newer version/);
});

test("writers of one user's rows take turns", async () => {
  await using server = await startTestServer();
  const { user } = await server.signUp('a@example.com');
  const lengthen = () =>
    withUserLock(server.context.db, user.id, (trx, { email }) =>
      trx
        .updateTable('users')
        .set({ email: `a${email}` })
        .where('id', '=', user.id)
        .execute(),
    );
  await Promise.all(Array.from({ length: 20 }, lengthen));
  const { email } = await server.context.db.selectFrom('users').select('email').executeTakeFirstOrThrow();
  expect(email).toBe(`${'a'.repeat(21)}@example.com`);
});

test("the event loop turns between SQLite's queued transactions, so new connections get in", async () => {
  await using storage = await createTestStorage({});
  await using context = await openContext(readSettings(storage.env));
  const order = [];
  const transact = () =>
    context.db.transaction().execute(async () => {
      order.push('transaction');
      setImmediate(() => order.push('turn'));
    });
  await Promise.all([transact(), transact()]);
  expect(order).toEqual(['transaction', 'turn', 'transaction', 'turn']);
});
