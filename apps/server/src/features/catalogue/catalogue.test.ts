import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { exportOf, startMockExport } from '@skinscan/catalogue/testing/mock-export';
import { useScratch } from '@skinscan/catalogue/testing/scratch';
import { beforeEach, expect, test, vi } from 'vitest';
import { runCommand } from '../../testing/command.ts';
import { startTestServer } from '../../testing/test-server.ts';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const { file, folder, load } = useScratch();
const catalogueOf = async (server) => (await server.anonymous.get('/health')).body.catalogue;

let terminal;
beforeEach(() => {
  terminal = '';
  for (const method of ['log', 'warn', 'error'])
    vi.spyOn(console, method).mockImplementation((line) => (terminal += `${line}\n`));
});

test('the pack is public, gzipped for those who accept it, and named by its version', async () => {
  await using server = await startTestServer();
  const bytes = await readFile(server.services.catalogue.installed().packPath);
  const etag = `"${(await catalogueOf(server)).version}"`;

  for (const [accepted, encoding] of [
    ['br, gzip', 'gzip'],
    ['gzip;q=0.5', 'gzip'],
    ['identity', null],
    ['gzip;q=0, identity', null],
  ]) {
    const { headers, body } = await server.anonymous.get('/catalogue/pack', { 'accept-encoding': accepted });
    expect([headers.get('content-encoding'), headers.get('etag')]).toEqual([encoding, etag]);
    expect(bytes.equals(body)).toBe(true);
  }
  expect((await server.anonymous.get('/catalogue/pack', { 'if-none-match': etag })).status).toBe(304);
});

test('a file source is imported before the server answers, in place of the samples but not of a real catalogue', async () => {
  const { dataDir } = await load('sample');
  for (const products of [3, 9]) {
    await using server = await startTestServer({
      env: { DATA_DIR: dataDir, CATALOGUE_SOURCE: file(exportOf(products)) },
    });
    expect(await catalogueOf(server)).toMatchObject({ products: 3, sample: false });
  }
});

test('a file source that cannot be read stops the start with the cause', async () => {
  await expect(startTestServer({ env: { CATALOGUE_SOURCE: join(folder(), 'absent.csv') } })).rejects.toThrow(
    'There is no file',
  );
});

test('a damaged catalogue is built again', async () => {
  const source = file(exportOf(3));
  const { dataDir, installed } = await load(source);
  await writeFile(installed.cataloguePath, 'not a database'.repeat(100));
  await using server = await startTestServer({ env: { DATA_DIR: dataDir, CATALOGUE_SOURCE: source } });
  expect(await catalogueOf(server)).toMatchObject({ products: 3, sample: false });
});

test('a running server picks up what `skinscan import` swaps in, and the samples go', async () => {
  await using server = await startTestServer();
  const ana = await server.signUp();
  const env = { DATA_DIR: server.context.settings.dataDir };

  const refused = await runCommand(['import', file('')], env);
  expect(refused).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('The file is empty.\nThe catalogue was not changed.'),
  });

  const { status, stdout } = await runCommand(['import', file(`${exportOf(3)}3.6E+12\tGel\t\t\t\n`)], env);
  expect(status).toBe(0);
  expect(stdout).toMatch(
    /Imported 3 products, 3 with ingredients.*\nSkipped 1 row:\n.*scientific notation.*row 5 \(3\.6E\+12\)/,
  );

  await expect
    .poll(() => catalogueOf(server), { timeout: 10_000 })
    .toMatchObject({ products: 3, sample: false });
  expect((await ana.get('/products/barcode/3600000000017')).status).toBe(404);
  expect((await ana.get('/products/barcode/4000000000001')).status).toBe(200);
});

test('a URL is downloaded in the background, tried again after a failure, and refreshed weekly', async () => {
  await using mock = await startMockExport();
  const asked = Promise.withResolvers();
  mock.answer = asked.resolve;
  await using server = await startTestServer({ env: { CATALOGUE_SOURCE: mock.url } });

  async function after(ms, products) {
    mock.answer = (response) => response.end(gzipSync(exportOf(products)));
    server.advance(ms);
    await server.services.catalogue.refreshIfDue();
    return catalogueOf(server);
  }

  const response = await asked.promise;
  expect(await catalogueOf(server)).toMatchObject({ sample: true });
  expect(terminal).toContain('Serving sample products until it is ready');
  response.writeHead(503).end();
  await server.services.catalogue.refreshIfDue();
  expect(terminal).toMatch(/503.*\nStill serving sample products. Trying again in 2 minutes/);

  expect(await after(MINUTE, 5)).toMatchObject({ sample: true });
  expect(await after(MINUTE, 5)).toMatchObject({ products: 5, sample: false });
  expect(await after(6 * DAY, 8)).toMatchObject({ products: 5 });
  expect(await after(DAY, 8)).toMatchObject({ products: 8 });
  expect(mock.requests).toHaveLength(3);
});

test('the weekly refresh leaves a catalogue from another source alone', async () => {
  await using mock = await startMockExport();
  const { dataDir } = await load(file(exportOf(3)));
  await using server = await startTestServer({ env: { DATA_DIR: dataDir, CATALOGUE_SOURCE: mock.url } });
  server.advance(30 * DAY);
  await server.services.catalogue.refreshIfDue();
  expect(mock.requests).toEqual([]);
});

test('shutting down does not wait for a download', async () => {
  await using mock = await startMockExport();
  const asked = Promise.withResolvers();
  mock.answer = asked.resolve;
  const server = await startTestServer({ env: { CATALOGUE_SOURCE: mock.url } });
  const response = await asked.promise;
  await server.close();
  await expect.poll(() => response.closed).toBe(true);
});
