import { openSqlite } from '@skinscan/catalogue/better-sqlite';
import { buildSamplePack } from '@skinscan/catalogue/import/pack-for-app';
import { sampleBarcode } from '@skinscan/catalogue/import/samples';
import { openCatalogue } from '@skinscan/catalogue/open-catalogue';
import { profileWith } from '@skinscan/domain/ingredients/testing/profiles';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { betterProducts, similarProducts } from './alternatives.ts';

const folder = mkdtempSync(join(tmpdir(), 'skinscan-alternatives-'));
const pack = await openCatalogue(openSqlite((await buildSamplePack(join(folder, 'pack.db'))).path));
afterAll(async () => {
  await pack.close();
  rmSync(folder, { recursive: true });
});

const sample = (name) => pack.find([sampleBarcode(name).padStart(14, '0')]);
const dry = { skinType: 'dry', concerns: ['dryness', 'aging'] };

async function names(find, name, { answers = {}, own = [], reacted = [] } = {}) {
  const query = { product: await sample(name), profile: profileWith({ ...dry, ...answers }), own, reacted };
  return (await find(pack, query)).map(({ product }) => product.name);
}

test('better products are of the same kind, score higher, and come in one size', async () => {
  const better = await names(betterProducts, 'Lavender Face Cream');
  expect(better.filter((name) => name === 'Ceramide Barrier Cream')).toHaveLength(1);
  for (const name of better) expect((await sample(name)).kind).toBe('moisturiser');
  expect(await names(betterProducts, better[0])).toEqual([]);
  expect(await names(betterProducts, 'Everyday Shampoo')).toEqual([]);
});

test.each([
  [betterProducts, 'Lavender Face Cream'],
  [similarProducts, 'Crème Apaisante à l’Avoine'],
])('%o offers nothing with a banner, and no size of what caused a reaction', async (find, name) => {
  const cream = await sample('Ceramide Barrier Cream');
  const own = [{ ...cream, source: 'user', ingredientsText: `${cream.ingredientsText}, Retinol` }];
  expect(await names(find, name)).toContain(cream.name);
  expect(await names(find, name, { reacted: [cream] })).not.toContain(cream.name);
  expect(await names(find, name, { answers: { avoidList: ['squalane'] } })).not.toContain(cream.name);
  // The user's own version is the one that counts.
  expect(await names(find, name, { own })).toContain(cream.name);
  expect(await names(find, name, { own, answers: { pregnancyCaution: true } })).not.toContain(cream.name);
});
