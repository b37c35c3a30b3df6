import type { Sql } from '@skinscan/catalogue/sql';
import { KINDS, MAX_RECORDS_PER_RECOVERY, type StampedChange } from '@skinscan/domain/schemas/sync';
import type { Api, RequestOptions } from '../api.ts';
import { takeBatch } from './batch.ts';
import { readRecords } from './storage.ts';

/**
 * Offers a restored server everything that this phone had from it; the server keeps the newer of each.
 * Records follow what they refer to, and deletions go in the opposite order, so every batch leaves the
 * server consistent. Sending any of it twice is harmless.
 */
export async function offerRecords(sql: Sql, api: Api, options: RequestOptions) {
  let all: StampedChange[] = [];
  for (const kind of KINDS) all = all.concat(await readRecords(sql, kind));
  const ordered = [...all.filter(({ row }) => row), ...all.filter(({ row }) => !row).reverse()];

  for (let sent = 0; sent < ordered.length;) {
    const records = takeBatch(
      ordered,
      sent,
      MAX_RECORDS_PER_RECOVERY,
      (record) => JSON.stringify(record).length,
    );
    await api.send('post', 'sync/recover', { ...options, json: { records } });
    sent += records.length;
  }
}
