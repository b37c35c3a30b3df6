import { startNewEpoch } from '@skinscan/server/features/sync/epoch';

const tablesOf = new WeakMap();

/** Sessions are left out, so that the phones stay signed in. */
async function recordTables(db) {
  if (!tablesOf.has(db)) {
    const tables = await db.introspection.getTables();
    const ofUsers = tables.filter(({ columns }) => columns.some(({ name }) => name === 'userId'));
    tablesOf.set(
      db,
      ofUsers.map(({ name }) => name).filter((name) => name !== 'sessions'),
    );
  }
  return tablesOf.get(db);
}

/** Copies one user's records, and returns the way to put the server back to that moment. */
export async function backUp({ context: { db }, advance }, { user }) {
  const copy = new Map();
  for (const table of await recordTables(db))
    copy.set(table, await db.selectFrom(table).selectAll().where('userId', '=', user.id).execute());

  return async function restore({ newEpoch = true } = {}) {
    advance(1000);
    await db.transaction().execute(async (trx) => {
      for (const [table, rows] of copy) {
        await trx.deleteFrom(table).where('userId', '=', user.id).execute();
        for (const row of rows) await trx.insertInto(table).values(row).execute();
      }
      if (newEpoch) await startNewEpoch(trx);
    });
  };
}
