// A stand-in for op-sqlite's native module, on better-sqlite3 and expo-file-system's in-memory mock.
import Database from 'better-sqlite3';
import { File } from 'expo-file-system';

export async function openAsync({ name, location, readOnly }) {
  if (!location.startsWith('/')) throw new Error(`op-sqlite needs an absolute path, not ${location}`);
  const file = new File(`file://${location}`, name);
  if (readOnly && !file.exists) throw new Error('unable to open database file');
  const db = new Database(file.exists ? Buffer.from(file.bytesSync()) : ':memory:');

  function execute(sql, params = []) {
    const statement = db.prepare(sql);
    if (statement.reader) return { rows: statement.all(...params) };
    statement.run(...params);
    return { rows: [] };
  }

  return {
    execute: async (sql, params) => execute(sql, params),
    async executeBatch(commands) {
      db.transaction(() => commands.forEach(([sql, params]) => execute(sql, params)))();
      file.writeSync(new Uint8Array(db.serialize()));
    },
    closeAsync: async () => void db.close(),
  };
}
