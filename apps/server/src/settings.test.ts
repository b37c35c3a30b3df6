import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';
import { runCommand } from './testing/command.ts';
import { createTestStorage } from './testing/storage.ts';
import { startTestServer } from './testing/test-server.ts';

test('the defaults keep the server to this machine, and blank values count as unset', () => {
  expect(readSettings({ INIT_CWD: '/shop', PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    dataDir: '/shop/data',
    databaseUrl: undefined,
    trustedProxies: 0,
  });
});

test.each([
  ['rows.csv', '/shop/rows.csv'],
  ['sample', 'sample'],
  ['https://example.com/rows.csv', 'https://example.com/rows.csv'],
])('the catalogue source %s is %s when npm is run in /shop', (given, source) => {
  expect(readSettings({ INIT_CWD: '/shop', CATALOGUE_SOURCE: given }).catalogueSource).toBe(source);
});

test.each([
  [{ PORT: '80a' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ DATABASE_URL: 'mysql://ana:secret@db/skin' }, 'DATABASE_URL must be an address like postgres://'],
  [{ SIGNING_KEY: 'secret' }, 'SIGNING_KEY must be at least 32 characters'],
  [{ PUBLIC_URL: 'skin.example.com' }, 'PUBLIC_URL must be an address like https://'],
  [{ SMTP_URL: 'smtp://ana:secret@mail' }, 'SMTP_URL is set, so set PUBLIC_URL too.'],
  [{ S3_BUCKET: 'b', S3_ENDPOINT: 'https://s3', S3_ACCESS_KEY_ID: 'a' }, 'so set S3_SECRET_ACCESS_KEY too.'],
  [{ ANALYSIS_API_KEY: 'secret' }, 'so set ANALYSIS_BASE_URL and ANALYSIS_MODEL too.'],
  [{ LOG_LEVEL: 'loud' }, /^LOG_LEVEL must be .*"debug"/],
])('%o is refused with what to fix, and no value', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
  expect(() => readSettings(env)).not.toThrow('secret');
});

test('a server that cannot start says why in one line', async () => {
  await using running = await startTestServer();
  await using storage = await createTestStorage({});
  const port = new URL(running.url).port;
  const failures = [
    [{ PORT: port }, /another program is using it\)\. Change PORT/],
    [{ DATA_DIR: `${import.meta.filename}/data` }, /Change DATA_DIR/],
    [{ DATABASE_URL: 'postgres://ana:secret@127.0.0.1:1/skin' }, /ECONNREFUSED.*Check DATABASE_URL/],
  ];
  for (const [env, message] of failures) {
    const { status, stderr } = await runCommand(['serve'], { ...storage.env, ...env });
    expect([status, stderr.trim().split('\n')]).toEqual([1, [expect.stringMatching(message)]]);
    expect(stderr).not.toContain('secret');
  }
});
