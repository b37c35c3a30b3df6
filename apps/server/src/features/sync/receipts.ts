import type { Refusal } from '@skinscan/domain/commands/command';
import type { Database } from '../../database/database.ts';

/** What became of each command, by its id: its refusal, or null if it was applied. */
export type Receipts = Map<string, Refusal | null>;

export async function readReceipts(trx: Database, userId: string, ids: readonly string[]): Promise<Receipts> {
  if (ids.length === 0) return new Map();
  const rows = await trx
    .selectFrom('commandReceipts')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return new Map(
    rows.map(({ id, refusalCode: code, refusalMessage: message }) => [
      id,
      code && message ? { code, message } : null,
    ]),
  );
}

export async function writeReceipts(trx: Database, userId: string, receipts: Receipts) {
  if (receipts.size === 0) return;
  const rows = [...receipts].map(([id, refusal]) => ({
    userId,
    id,
    refusalCode: refusal?.code ?? null,
    refusalMessage: refusal?.message ?? null,
  }));
  await trx.insertInto('commandReceipts').values(rows).execute();
}
