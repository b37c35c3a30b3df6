import { join } from 'node:path';
import { Kysely, PostgresAdapter } from 'kysely';
import type { Log } from '../log.ts';
import { OperatorError } from '../operator-error.ts';
import type { Settings } from '../settings.ts';
import { migrate } from './migrations.ts';
import { sqliteDialect } from './sqlite.ts';

/**
 * Each feature adds its tables here from its own `tables.ts`. So that one schema serves both
 * dialects and a backup moves between them, columns are text, integer or bigint (read as a
 * number), and nothing auto-increments. A user's rows reference `users.id` on delete cascade.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

/** The database or a transaction. Inside a transaction use only its own handle: SQLite has one connection. */
export type Database = Kysely<Tables>;

export const usesPostgres = ({ databaseUrl }: Settings) =>
  databaseUrl !== undefined && databaseUrl !== 'memory';

export const isPostgres = (db: Database) => db.getExecutor().adapter instanceof PostgresAdapter;

export const sqlitePath = ({ dataDir }: Settings) => join(dataDir, 'skinscan.db');

async function chooseDialect(settings: Settings, log: Log) {
  const { databaseUrl } = settings;
  if (databaseUrl === undefined) return sqliteDialect(sqlitePath(settings));
  if (databaseUrl === 'memory') return sqliteDialect(':memory:');
  const { postgresDialect } = await import('./postgres.ts');
  return postgresDialect(databaseUrl, log);
}

export async function openDatabase(settings: Settings, log: Log): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: await chooseDialect(settings, log) });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    if (/previously executed migration .* is missing/.test(message)) {
      throw new OperatorError('The database was written by a newer version of Skinscan. Upgrade this one.');
    }
    const setting = usesPostgres(settings) ? 'DATABASE_URL' : 'DATA_DIR';
    throw new OperatorError(`Could not open the database (${message || code}). Check ${setting}.`, {
      cause: error,
    });
  }
}
