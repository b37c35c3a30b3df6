import { randomUUID } from 'node:crypto';
import { isPostgres, type Database, type Tables } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { removeLinks } from './link-store.ts';
import { digest } from './secrets.ts';

export type UserRow = Tables['users'];

export const normaliseEmail = (email: string) => email.trim().normalize('NFC').toLowerCase();

export const findUserByEmail = (db: Database, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** Returns undefined if the address already has an account. */
export const insertUser = (db: Database, email: string, passwordHash: string | null, now: Date) =>
  db
    .insertInto('users')
    .values({ id: randomUUID(), email, passwordHash, emailProvedAt: null, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

/** The 401 for a user with no session. Only a tombstone gives `account_deleted`, which wipes a phone. */
export async function signedOut(db: Database, userId: string): Promise<ApiError> {
  const tombstone = await db
    .selectFrom('tombstones')
    .select('userIdHash')
    .where('userIdHash', '=', digest(userId))
    .executeTakeFirst();
  return tombstone
    ? new ApiError(401, 'account_deleted', 'This account has been deleted')
    : new ApiError(401, 'signed_out', 'Sign in again');
}

/** Reads a user and holds their row until the transaction ends. */
export function lockUser(trx: Database, by: 'id' | 'email', value: string) {
  const query = trx.selectFrom('users').selectAll().where(by, '=', value);
  // A SQLite transaction already holds the only write lock.
  return (isPostgres(trx) ? query.forUpdate() : query).executeTakeFirst();
}

/**
 * Runs `work` in a transaction that no other writer of this user's rows overlaps, on any instance.
 * A user who was deleted meanwhile gets a 401.
 */
export function withUserLock<Result>(
  db: Database,
  userId: string,
  work: (trx: Database, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, 'id', userId);
    if (!user) throw await signedOut(trx, userId);
    return work(trx, user);
  });
}

/** Deletes the user and every row that references them, and leaves a tombstone. Call it in a transaction. */
export async function eraseUser(trx: Database, userId: string) {
  const user = await trx.deleteFrom('users').where('id', '=', userId).returning('email').executeTakeFirst();
  if (!user) return;
  await removeLinks(trx, user.email);
  await trx
    .insertInto('tombstones')
    .values({ userIdHash: digest(userId) })
    .execute();
}
