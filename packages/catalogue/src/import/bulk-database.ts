import Database from 'better-sqlite3';

/** A new file, in an open transaction and with no journal: one that fails half-way is thrown away whole. */
export function openForBulkWrite(path: string): Database.Database {
  const db = new Database(path);
  // better-sqlite3 ignores journal_mode=OFF otherwise.
  db.unsafeMode();
  db.exec('PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA cache_size = -16000; BEGIN');
  return db;
}
