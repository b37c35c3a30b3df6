import { sampleBarcode } from '@skinscan/catalogue/import/samples';
import { exportOf } from '@skinscan/catalogue/testing/mock-export';
import { useScratch } from '@skinscan/catalogue/testing/scratch';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();
afterAll(server.close);
const { file, load } = useScratch();
const ana = await server.signUp();

test('a barcode finds its product, with the ingredients normalised', async () => {
  const { status, body } = await ana.get('/products/barcode/3600000000017');
  expect(status).toBe(200);
  expect(body).toEqual({
    id: '03600000000017',
    barcode: '3600000000017',
    name: 'Gentle Hydrating Cream',
    brand: 'Sample Labs',
    ingredientsText: 'Aqua, Glycerin, Niacinamide, Parfum',
    ingredients: ['aqua', 'glycerin', 'niacinamide', 'parfum'],
    kind: 'moisturiser',
    source: 'catalogue',
    sample: true,
    fetchedAt: expect.any(String),
  });
});

test('a product with no list has no ingredients', async () => {
  const { body } = await ana.get(`/products/barcode/${sampleBarcode('Mystery Day Cream')}`);
  expect(body).toMatchObject({ ingredientsText: '', ingredients: [] });
});

test.each([
  ['/products/barcode/3600%20000-000017', 200],
  ['/products/barcode/4006381333931', 404],
  ['/products/barcode/hello', 400],
  ['/products/barcode/12345', 400],
  ['/products/search', 400],
  ['/products/search?q=%20a%20', 400],
  ['/products/search?q=cream&page=0', 400],
  ['/products/search?q=cream&page=1.5', 400],
  ['/products/search?q=cream&page=999999999', 200],
  ['/products/search?q=%22cream%20OR%20(%00*', 200],
])('%s answers %i', async (path, status) => {
  expect((await ana.get(path)).status).toBe(status);
});

test('look-up and search need a session', async () => {
  expect((await server.anonymous.get('/products/barcode/3600000000017')).status).toBe(401);
  expect((await server.anonymous.get('/products/search?q=cream')).status).toBe(401);
});

test('search answers with a page', async () => {
  const { body } = await ana.get('/products/search?q=retinl%20ser');
  expect(body).toMatchObject({ items: [{ name: 'Retinol Night Serum' }], page: 1, hasMore: false });
  expect(body.items[0].ingredients).toContain('retinol');
});

test("a user's own product overlays the catalogue for them alone", async () => {
  const bea = await server.signUp();
  await bea.post('/products', {
    barcode: '3600000000017',
    name: 'Gentle Cream, new formula',
    ingredientsText: 'Aqua, Urea',
  });
  await bea.post('/products', {
    barcode: '4006381333931',
    name: 'Homemade balm',
    ingredientsText: 'Cera Alba',
  });
  const mine = { source: 'user', ownerId: bea.user.id, ingredients: ['aqua', 'urea'] };

  expect((await bea.get('/products/barcode/3600000000017')).body).toMatchObject(mine);
  expect((await bea.get('/products/search?q=gentle')).body.items).toMatchObject([mine]);
  expect((await bea.get('/products/search?q=gentle%20hydrating')).body.items).toMatchObject([mine]);
  expect((await bea.get('/products/search?q=homemad')).body.items).toHaveLength(1);

  expect((await ana.get('/products/barcode/3600000000017')).body.source).toBe('catalogue');
  expect((await ana.get('/products/barcode/4006381333931')).status).toBe(404);
  expect((await ana.get('/products/search?q=homemad')).body.items).toEqual([]);
});

test('pages stay at 20 with no repeats when own products are merged in', async () => {
  const { dataDir } = await load(file(exportOf(50)));
  await using shop = await startTestServer({ env: { DATA_DIR: dataDir } });
  const bea = await shop.signUp();
  for (const draft of [
    { barcode: '4000000000045', name: 'Cream' },
    { name: 'My cream' },
    { name: 'Creamy night balm' },
  ]) {
    expect((await bea.post('/products', { ...draft, ingredientsText: 'Aqua' })).status).toBe(201);
  }
  const pages = await Promise.all(
    [1, 2, 3, 4].map(async (page) => (await bea.get(`/products/search?q=cream&page=${page}`)).body),
  );
  expect(pages.map(({ items, hasMore }) => [items.length, hasMore])).toEqual([
    [20, true],
    [20, true],
    [12, false],
    [0, false],
  ]);
  const items = pages.flatMap((page) => page.items);
  expect(new Set(items.map(({ id }) => id)).size).toBe(52);
  expect([items[0].name, items.at(-1).name]).toEqual(['Cream', 'Creamy night balm']);
});
