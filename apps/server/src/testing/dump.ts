import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** Every row of every table, or only those that name one user, in a form that compares across dialects. */
export async function dumpRows(db: Database, userId?: string) {
  const dump: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    dump[name] = rows
      .map((row) => JSON.stringify(row))
      .filter((row) => !userId || row.includes(userId))
      .sort();
  }
  return dump;
}
