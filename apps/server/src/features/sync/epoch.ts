import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/database.ts';

export async function readEpoch(db: Database): Promise<string> {
  return (await db.selectFrom('syncEpoch').select('epoch').executeTakeFirst())?.epoch ?? 'first';
}

/** Call it in the transaction that restores a backup. Each phone then sends back what the backup lacks. */
export async function startNewEpoch(trx: Database) {
  await trx.deleteFrom('syncEpoch').execute();
  await trx.insertInto('syncEpoch').values({ epoch: randomUUID() }).execute();
}
