import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server.ts';

const BUNDLE = 'entry-0123456789abcdef0123456789abcdef.js';
const files = {
  'index.html': '<p>app</p>',
  'sw.js': '// worker',
  [BUNDLE]: 'run();'.repeat(1000),
  'a.wasm': '\0asm',
};
const WEB_DIR = await mkdtemp(join(tmpdir(), 'skinscan-web-'));
for (const [name, content] of Object.entries(files)) await writeFile(join(WEB_DIR, name), content);
const server = await startTestServer({ env: { WEB_DIR, PUBLIC_URL: 'https://skin.example.com' } });
afterAll(() => Promise.all([server.close(), rm(WEB_DIR, { recursive: true })]));
const get = (path, headers?) => fetch(server.url + path, { headers });

test.each(['/', '/link', '/product/03600000000017', '/apiary', '/ingredient/st.johns'])(
  '%s is the app, never cached',
  async (path) => {
    const response = await get(path, { accept: 'text/html' });
    expect([await response.text(), response.headers.get('cache-control')]).toEqual([
      '<p>app</p>',
      'no-cache',
    ]);
  },
);

test('a hashed file is compressed and cached for good; the service worker is not cached', async () => {
  const bundle = await get(`/${BUNDLE}`);
  expect(await bundle.text()).toBe(files[BUNDLE]);
  expect(bundle.headers.get('content-encoding')).toBe('gzip');
  expect(bundle.headers.get('cache-control')).toContain('immutable');
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
  expect((await get('/a.wasm')).headers.get('content-type')).toBe('application/wasm');
});

test('an unchanged file is not sent again', async () => {
  const etag = (await get('/a.wasm')).headers.get('etag');
  expect((await get('/a.wasm', { 'if-none-match': etag })).status).toBe(304);
  await writeFile(join(WEB_DIR, 'a.wasm'), '\0asm, newer');
  expect((await get('/a.wasm', { 'if-none-match': etag })).status).toBe(200);
});

test("an older build's bundle is a 404 that is not kept", async () => {
  const response = await get(`/${BUNDLE.replace('0123', 'ffff')}`);
  expect([response.status, response.headers.get('cache-control')]).toEqual([404, 'no-cache']);
});

test('pages allow the camera and wasm, but no inline script and no framing', async () => {
  const { headers } = await get('/');
  expect(headers.get('content-security-policy')).toMatch(
    /script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/,
  );
  expect(headers.get('permissions-policy')).toContain('camera=(self)');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
  expect(headers.get('strict-transport-security')).toContain('max-age');
});
