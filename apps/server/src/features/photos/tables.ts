import type { Migration } from 'kysely/migration';

declare module '../../database/database.ts' {
  interface Tables {
    /** What each photo and its thumbnail take, for the quota. */
    photoSizes: { userId: string; id: string; bytes: number };
    /**
     * Files that may have lost their owner: one photo's, or with no `photoId` all of a deleted user's.
     * These rows must outlive the user, so they reference nothing.
     */
    fileChecks: { id: string; userId: string; photoId: string | null; dueAt: number };
  }
}

export const photoTables: Migration = {
  async up({ schema }) {
    await schema
      .createTable('photoSizes')
      .addColumn('userId', 'text', (c) => c.notNull().references('users.id').onDelete('cascade'))
      .addColumn('id', 'text', (c) => c.notNull())
      .addColumn('bytes', 'bigint', (c) => c.notNull())
      .addPrimaryKeyConstraint('photoSizesKey', ['userId', 'id'])
      .execute();
    await schema
      .createTable('fileChecks')
      .addColumn('id', 'text', (c) => c.primaryKey())
      .addColumn('userId', 'text', (c) => c.notNull())
      .addColumn('photoId', 'text')
      .addColumn('dueAt', 'bigint', (c) => c.notNull())
      .execute();
  },
};
