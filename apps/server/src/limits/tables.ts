import type { Migration } from 'kysely/migration';

declare module '../database/database.ts' {
  interface Tables {
    /** `key` is a keyed hash, so the table holds no e-mail or network address. */
    rateLimits: { key: string; count: number; resetsAt: number };
  }
}

export const limitTables: Migration = {
  up: ({ schema }) =>
    schema
      .createTable('rateLimits')
      .addColumn('key', 'text', (c) => c.primaryKey())
      .addColumn('count', 'bigint', (c) => c.notNull())
      .addColumn('resetsAt', 'bigint', (c) => c.notNull())
      .execute(),
};
