import { sampleBarcode } from '@skinscan/catalogue/import/samples';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();
afterAll(server.close);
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
