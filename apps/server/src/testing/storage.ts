import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

async function administer(url: string, statement: string) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Settings for empty storage that several servers can share: SQLite and disk in a scratch folder,
 * or a new PostgreSQL database when TEST_DATABASE_URL is set.
 */
export async function createTestStorage() {
  const { TEST_DATABASE_URL } = process.env;
  const name = `test${randomUUID().replaceAll('-', '')}`;
  const env: Record<string, string> = {
    DATA_DIR: await mkdtemp(join(tmpdir(), 'skinscan-')),
    DATABASE_URL: '',
    HOST: '127.0.0.1',
    PORT: '0',
    CATALOGUE_SOURCE: 'sample',
    SIGNING_KEY: 'a key for tests, long enough to be accepted',
    REQUESTS_PER_MINUTE: '1000000000',
  };
  if (TEST_DATABASE_URL) {
    await administer(TEST_DATABASE_URL, `create database ${name}`);
    env.DATABASE_URL = new URL(`/${name}`, TEST_DATABASE_URL).href;
  }

  async function remove() {
    await rm(env.DATA_DIR!, { recursive: true, force: true });
    if (TEST_DATABASE_URL)
      await administer(TEST_DATABASE_URL, `drop database if exists ${name} with (force)`);
  }
  return { env, remove, [Symbol.asyncDispose]: remove };
}
