import { createHmac } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';

export const MINUTE = 60_000;

/** At most `max` of whatever `key` names, in a window that opens with the first. */
export interface Limit {
  key: string;
  max: number;
  windowMs: number;
}

export function tooMany(what: string, waitMs: number) {
  const minutes = Math.ceil(waitMs / MINUTE);
  const wait =
    minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new ApiError(
    429,
    'rate_limited',
    `Too many ${what}. Try again in ${wait}.`,
    Math.ceil(waitMs / 1000),
  );
}

/** Counts in the database, so that a limit holds across instances and restarts. */
export function createLimiter({ db, now }: Context, secret: Uint8Array) {
  const stored = ({ key }: Limit) => createHmac('sha256', secret).update(`limit ${key}`).digest('base64url');

  function add(limit: Limit, amount: number, trx: Database = db) {
    const time = now().getTime();
    const lapsed = sql`"rateLimits"."resetsAt" <= ${time}`;
    return trx
      .insertInto('rateLimits')
      .values({ key: stored(limit), count: amount, resetsAt: time + limit.windowMs })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`excluded."count" + case when ${lapsed} then 0 else "rateLimits"."count" end`,
          resetsAt: sql`case when ${lapsed} then excluded."resetsAt" else "rateLimits"."resetsAt" end`,
        }),
      )
      .returning(['count', 'resetsAt'])
      .executeTakeFirstOrThrow();
  }

  return {
    add,

    /**
     * Counts one against every limit, or against none if any is used up. It counts before the
     * attempt, so that guesses sent together cannot all slip through; the result takes it back.
     */
    async take(what: string, limits: Limit[]) {
      await db.transaction().execute(async (trx) => {
        for (const limit of limits) {
          const { count, resetsAt } = await add(limit, 1, trx);
          if (count > limit.max) throw tooMany(what, resetsAt - now().getTime());
        }
      });
      return function refund() {
        return db.transaction().execute(async (trx) => {
          for (const limit of limits) {
            await trx
              .updateTable('rateLimits')
              .set((column) => ({ count: column('count', '-', 1) }))
              .where('key', '=', stored(limit))
              .where('count', '>', 0)
              .execute();
          }
        });
      };
    },

    removeLapsed: () => db.deleteFrom('rateLimits').where('resetsAt', '<=', now().getTime()).execute(),
  };
}

export type Limiter = ReturnType<typeof createLimiter>;
