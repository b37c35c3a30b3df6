import Database from 'better-sqlite3';
import type { Sql, SqlValue, Statement } from './sql.ts';

/** The Sql port for Node. */
export function openSqlite(path: string, options: { readonly?: boolean } = {}): Sql {
  const db = new Database(path, options);
  // A reader that keeps its shared lock and maps the file saves system calls on every query, and still admits other readers.
  if (options.readonly) db.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA mmap_size = 2000000000');
  const prepared = new Map<string, Database.Statement>();

  function execute(sql: string, params: readonly SqlValue[] = []) {
    const statement = prepared.get(sql) ?? db.prepare(sql);
    prepared.set(sql, statement);
    if (statement.reader) return statement.all(...params);
    statement.run(...params);
    return [];
  }

  const write = db.transaction((statements: readonly Statement[]) => {
    for (const { sql, params } of statements) execute(sql, params);
  });

  return {
    all: async <Row>(sql: string, params?: readonly SqlValue[]) => execute(sql, params) as Row[],
    write: async (statements) => write(statements),
    close: async () => void db.close(),
  };
}
