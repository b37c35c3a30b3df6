import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openSqlite } from './better-sqlite.ts';
import { openFile, useScratch } from './testing/scratch.ts';

const { file, load } = useScratch();
const { installed } = await load('sample');
const bytes = readFileSync(installed.packPath);

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['another kind of file', Buffer.from('<!doctype html>'.repeat(100))],
  ['a file that was cut off', bytes.subarray(0, bytes.length - 4096)],
])('%s is refused', async (_, content) => {
  await expect(openFile(file(content))).rejects.toThrow();
});

test('a later format is refused by name', async () => {
  const path = file(bytes);
  const sql = openSqlite(path);
  await sql.write([{ sql: "UPDATE meta SET value = json_set(value, '$.format', 99) WHERE key = 'info'" }]);
  await sql.close();
  await expect(openFile(path)).rejects.toThrow('format 99');
});

test('the first key that names a product wins', async () => {
  const catalogue = await openFile(installed.packPath);
  const found = await catalogue.find(['00000000000000', '03600000000017', '02000000000015']);
  expect(found).toMatchObject({ name: 'Gentle Hydrating Cream', sample: true });
  expect(await catalogue.find([])).toBeNull();
});
