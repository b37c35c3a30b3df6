import type { Sql } from '@skinscan/catalogue/sql';
import { KINDS, type StampedChange } from '@skinscan/domain/schemas/sync';
import type { Api, RequestOptions } from '../api.ts';
import { takeBatch } from './batch.ts';
import { readRecords } from './storage.ts';

const GROUPS_PER_REQUEST = 500;

/** A copy is kept only while a saved entry or a note needs it, so they travel together. */
function groupOf({ kind, id, row }: StampedChange): string {
  if (row && kind === 'saved') return row.productId;
  return row && (kind === 'copies' || kind === 'notes') ? id : `${kind}/${id}`;
}

/** Records follow what they refer to, and deletions go in the opposite order, so any first part is consistent. */
async function readInOrder(sql: Sql): Promise<StampedChange[][]> {
  let all: StampedChange[] = [];
  for (const kind of KINDS) all = all.concat(await readRecords(sql, kind));
  const groups = new Map<string, StampedChange[]>();
  for (const record of [...all.filter(({ row }) => row), ...all.filter(({ row }) => !row).reverse()]) {
    const key = groupOf(record);
    groups.set(key, [...(groups.get(key) ?? []), record]);
  }
  return [...groups.values()];
}

/** Offers a restored server all that this phone had from it. It keeps the newer of each, so a repeat is harmless. */
export async function offerRecords(sql: Sql, api: Api, options: RequestOptions) {
  const groups = await readInOrder(sql);
  for (let sent = 0; sent < groups.length;) {
    const batch = takeBatch(groups, sent, GROUPS_PER_REQUEST, (group) => JSON.stringify(group).length);
    await api.send('post', 'sync/recover', { ...options, json: { records: batch.flat() } });
    sent += batch.length;
  }
}
