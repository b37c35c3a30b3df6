import { openAsync, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import type { Sql, SqlValue } from '@skinscan/catalogue/sql';
import { takeTurns } from '@/client/take-turns';

/** The Sql port on op-sqlite. */
export async function openOpSqlite(options: Parameters<typeof openAsync>[0]): Promise<Sql> {
  const db = await openAsync(options);

  // A read on the same connection would see half of a batch, so every call waits its turn.
  const inTurn = takeTurns();

  return {
    all: <Row>(sql: string, params: readonly SqlValue[] = []) =>
      inTurn(async () => (await db.execute(sql, params.length > 0 ? [...params] : undefined)).rows as Row[]),
    write: (statements) =>
      inTurn(async () => {
        if (statements.length === 0) return;
        await db.executeBatch(
          statements.map(({ sql, params }): SQLBatchTuple => (params?.length ? [sql, [...params]] : [sql])),
        );
      }),
    close: () => inTurn(() => db.closeAsync()),
  };
}
