import { sql } from 'kysely';
import type { Job } from '../jobs.ts';
import { isPostgres, type Database } from './database.ts';
import { BUSY_TIMEOUT_MS } from './sqlite.ts';

/** SQLite's log keeps old pages until they happen to be overwritten, a deleted account's among them. */
export const emptyWriteAheadLog = (db: Database): Job => ({
  name: 'empty the write-ahead log',
  everyMs: 60_000,
  async run() {
    if (isPostgres(db)) return;
    await db.connection().execute(async (connection) => {
      const pragma = (text: string) => sql.raw(`pragma ${text}`).execute(connection);
      // Waiting for a backup to finish reading would stall every request, so it is left for the next run.
      await pragma('busy_timeout = 0');
      await pragma('wal_checkpoint(truncate)').finally(() => pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`));
    });
  },
});
