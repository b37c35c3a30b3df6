import type { Context } from '../context.ts';
import { MINUTE, tooMany, type Limiter } from './limiter.ts';

const REPORTS_PER_LIMIT = 20;

/**
 * Limits the requests of one user or address. A write for each would cost more than most requests,
 * so an instance reports its count in batches, and can overshoot by one batch.
 */
export function createRequestRate({ settings, now, log }: Context, limiter: Limiter) {
  const max = settings.requestsPerMinute;
  const batch = Math.ceil(max / REPORTS_PER_LIMIT);
  const tallies = new Map<string, { unreported: number; refusedUntil: number }>();
  let forgetAt = 0;

  function forgetQuietClients(time: number) {
    for (const [client, { refusedUntil }] of tallies) if (refusedUntil <= time) tallies.delete(client);
    forgetAt = time + MINUTE;
  }

  /** Throws a 429, or returns something to await if a report is due. */
  return function admit(client: string): Promise<void> | undefined {
    const time = now().getTime();
    if (time >= forgetAt) forgetQuietClients(time);
    const tally = tallies.get(client) ?? { unreported: 0, refusedUntil: 0 };
    if (tally.refusedUntil > time) throw tooMany('requests', tally.refusedUntil - time);
    if (tally.unreported === 0) tallies.set(client, tally);
    if (++tally.unreported < batch) return undefined;

    tally.unreported = 0;
    return limiter.add({ key: `requests ${client}`, max, windowMs: MINUTE }, batch).then(
      ({ count, resetsAt }) => {
        if (count >= max) tally.refusedUntil = resetsAt;
      },
      // Reads go on working when the database cannot be written.
      (err) => log.warn({ err }, 'request count not stored'),
    );
  };
}
