import type { ProgressPhoto } from '@skinscan/domain/schemas/history';
import { KINDS } from '@skinscan/domain/commands/kinds';
import { makeZip } from 'client-zip';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database, Tables } from '../../database/database.ts';
import type { Caller } from '../../http/route.ts';
import { withUserLock } from '../auth/users.ts';
import { photoKey } from '../photos/records.ts';
import { readRows, TABLE_OF } from '../records/rows.ts';

const FORMAT_VERSION = 1;

/** The server's own bookkeeping. Every other table with a `userId` is exported, so a new one cannot be missed. */
const BOOKKEEPING = new Set<string>([
  'sessions',
  'analysisRegenerations',
  'recordVersions',
  'syncHeads',
  'commandReceipts',
  'photoDeletions',
  'photoSizes',
  'fileChecks',
] satisfies (keyof Tables)[]);

const README = `This is everything that Skinscan's server holds about your account.

account.json  your e-mail address, and when the account was made
data/         a JSON file for each kind of record: skin profile, lists, routines, photo notes and so on
photos/       your progress photos, named by date (UTC) and by their id in data/progressPhotos.json

A photo whose uploadState is "pending" is still only on the phone that took it.
`;

async function readTable(trx: Database, userId: string, table: string): Promise<object[]> {
  const kind = KINDS.find((each) => TABLE_OF[each] === table);
  if (kind) return readRows(trx, userId, kind);
  return (await sql<object>`select * from ${sql.table(table)} where "userId" = ${userId}`.execute(trx)).rows;
}

/** The records are of one moment. Photos are then read one at a time, as fast as the reader takes them. */
export async function exportAccount({ db, files, log, now }: Context, { userId }: Caller) {
  const tables = (await db.introspection.getTables()).filter(
    ({ name, columns }) => !BOOKKEEPING.has(name) && columns.some((column) => column.name === 'userId'),
  );
  const { account, data } = await withUserLock(db, userId, async (trx, { id, email, createdAt }) => {
    const data: Record<string, object[]> = {};
    for (const { name } of tables) data[name] = await readTable(trx, userId, name);
    return { account: { formatVersion: FORMAT_VERSION, exportedAt: now(), id, email, createdAt }, data };
  });

  const json = (name: string, value: unknown) => ({ name, input: JSON.stringify(value, null, 2) });
  async function* entries() {
    yield { name: 'README.txt', input: README };
    yield json('account.json', account);
    for (const [name, rows] of Object.entries(data)) yield json(`data/${name}.json`, rows);
    for (const { id, takenAt } of data[TABLE_OF.photos] as ProgressPhoto[]) {
      // The reply has begun, so a failure can only cut it off, which the reader sees as a failed download.
      const input = await files.get(photoKey(userId, id)).catch((err: unknown) => {
        log.error({ err }, 'export failed');
        // The HTTP server prints this one whole, and the original may name the user's folder.
        throw new Error('An export was cut short');
      });
      if (input) yield { name: `photos/${takenAt.slice(0, 10)}_${id}.jpg`, input };
    }
  }
  return makeZip(entries());
}
