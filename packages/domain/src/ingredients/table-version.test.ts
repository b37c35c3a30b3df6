import { createHash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { READER_REVISION, RULE_TABLE_VERSION } from './table-version.ts';
import { RULES } from './table/rules.ts';

test('READER_REVISION is the digest of the code that reads a label', () => {
  const files = globSync(['*.ts', 'label/*.ts', 'families/*.ts', 'table/{origins,other-words}.ts'], {
    cwd: import.meta.dirname,
  })
    .filter((file) => !/\.test\.ts$|^(?:table-version|avoid|sources)/.test(file))
    .sort();
  const digest = createHash('sha256');
  for (const file of files)
    digest.update(readFileSync(join(import.meta.dirname, file), 'utf8').replace(/\s+/g, ''));
  const revision = digest.digest('hex').slice(0, 8);
  expect(READER_REVISION, `Set READER_REVISION in table-version.ts to '${revision}'`).toBe(revision);
});

test.each([
  { aliases: ['Xyzzy'] },
  { tags: ['retinoid', 'fragrance'] },
  { groups: ['soy', 'wheat'] },
  { reason: 'Why.', weights: { dry: 14 } },
])('a change to one rule changes the version: %j', async (change) => {
  vi.resetModules();
  vi.doMock('./table/rules.ts', () => ({
    RULES: RULES.map((rule, at) => (at === 100 ? { ...rule, ...change } : rule)),
  }));
  const changed = await import('./table-version.ts');
  expect(changed.RULE_TABLE_VERSION).not.toBe(RULE_TABLE_VERSION);
});
