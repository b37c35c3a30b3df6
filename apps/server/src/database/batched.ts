import { sql } from 'kysely';
import { isPostgres, type Database } from './database.ts';

const MAX_BATCH = 128;

/** A table of tuples, read as `value ->> 0` and so on. It is one parameter, so any length prepares once. */
export const rowsOf = (db: Database, tuples: string[][]) =>
  isPostgres(db)
    ? sql`jsonb_array_elements(${JSON.stringify(tuples)}::jsonb)`
    : sql`jsonb_each(jsonb(${JSON.stringify(tuples)}))`;

/**
 * Turns the reads that one turn of the event loop asks for into one query, which under load costs
 * far less than a query each. Nothing is cached: every read runs after it was asked for. Not for
 * use inside a transaction. `readMany` answers in the order of its keys.
 */
export function batched<Key, Value>(readMany: (keys: Key[]) => Promise<Value[]>) {
  let open: { keys: Key[]; values: Promise<Value[]> } | undefined;

  function begin() {
    const keys: Key[] = [];
    const values = new Promise((resolve) => setImmediate(resolve)).then(() => {
      if (open?.keys === keys) open = undefined;
      return readMany(keys);
    });
    return { keys, values };
  }

  return (key: Key): Promise<Value> => {
    if (!open || open.keys.length === MAX_BATCH) open = begin();
    const index = open.keys.push(key) - 1;
    return open.values.then((values) => values[index] as Value);
  };
}
