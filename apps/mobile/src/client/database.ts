import type { Sql } from '@skinscan/catalogue/sql';
import { COLLECTION_SORT_TABLES } from './collection/collection-order.ts';
import { SCORE_TABLES } from './collection/stored-scores.ts';
import { ANALYSIS_TABLES } from './analyses.ts';
import type { Databases } from './ports.ts';
import { PRODUCT_CACHE_TABLES } from './products/product-cache.ts';
import { SCAN_TABLES } from './products/scans.ts';
import { REMINDER_TABLES } from './reminders.ts';
import { SYNC_TABLES } from './sync/storage.ts';

/** Step n takes a database from version n to n + 1. A released step never changes: add another. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [...PRODUCT_CACHE_TABLES, ...SCAN_TABLES, ...ANALYSIS_TABLES, ...SYNC_TABLES],
  [...SCORE_TABLES, ...COLLECTION_SORT_TABLES],
  REMINDER_TABLES,
];

export const userDatabaseName = (userId: string) => `user-${userId}.db`;

/** Each user has a file of their own, so that nothing of theirs can show in another's session. */
export async function openUserDatabase(databases: Databases, userId: string): Promise<Sql> {
  const sql = await databases.open(userDatabaseName(userId));
  try {
    await migrate(sql);
    return sql;
  } catch (error) {
    await sql.close();
    throw error;
  }
}

async function migrate(sql: Sql) {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length)
    throw new Error('Your data was saved by a newer version of the app. Update the app to open it.');
  if (version === MIGRATIONS.length) return;
  const statements = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await sql.write(statements.map((statement) => ({ sql: statement })));
}
