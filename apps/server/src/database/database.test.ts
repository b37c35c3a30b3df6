import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openContext } from '../context.ts';
import { withUserLock } from '../features/auth/users.ts';
import { readSettings } from '../settings.ts';
import { createTestStorage } from '../testing/storage.ts';
import { startTestServer } from '../testing/test-server.ts';

test('SQLite syncs every commit to disk', async () => {
  await using storage = await createTestStorage({});
  await using context = await openContext(readSettings(storage.env));
  expect((await sql`pragma synchronous`.execute(context.db)).rows).toEqual([{ synchronous: 2 }]);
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
