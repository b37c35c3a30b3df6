// Puts the pack from DATA_DIR, or the samples if it has none, where the native build picks it up.
import { packForApp } from '@skinscan/catalogue/import/pack-for-app';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { MOBILE, ROOT } from './run.ts';

const generated = join(MOBILE, 'generated');
const embedded = join(generated, 'pack.db');
mkdirSync(generated, { recursive: true });

const dataDir = process.env.DATA_DIR
  ? resolve(process.env.INIT_CWD ?? '.', process.env.DATA_DIR)
  : join(ROOT, 'data');
const { path, info } = await packForApp(dataDir, embedded);
if (path !== embedded) copyFileSync(path, embedded);
writeFileSync(
  join(generated, 'pack-info.js'),
  `export default ${JSON.stringify({ builtAt: info.builtAt, sample: info.sample })};\n`,
);
console.log(`The app will ship ${info.products} ${info.sample ? 'sample ' : ''}products.`);
