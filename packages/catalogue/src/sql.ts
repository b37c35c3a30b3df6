export type SqlValue = string | number | null | Uint8Array;

export interface Statement {
  sql: string;
  params?: readonly SqlValue[];
}

/** A SQLite database: op-sqlite in the app, better-sqlite3 in Node. */
export interface Sql {
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs the statements as one transaction. */
  write(statements: readonly Statement[]): Promise<void>;
  close(): Promise<void>;
}
