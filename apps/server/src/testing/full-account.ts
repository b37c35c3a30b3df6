import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Reply } from './api-client.ts';
import type { TestUser } from './test-server.ts';

/** In every text of a full account, and nowhere else. */
export const PRIVATE_WORD = 'zanzibar';
export const OWN_BARCODE = '5012345678900';
const CATALOGUE_PRODUCT = '03600000000017';

/** Noise, so that a larger side makes a larger file. */
export function jpeg(side = 64) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width: side, height: side, channels: 3, background: 'grey', noise } })
    .jpeg()
    .toBuffer();
}

export const upload = (user: Pick<TestUser, 'put'>, photoId: string, file: Uint8Array) =>
  user.put(`/photos/${photoId}/file`, file, { 'content-type': 'image/jpeg' });

export const addPhoto = (user: Pick<TestUser, 'post'>, note?: string) =>
  user.post('/photos', { id: randomUUID(), takenAt: new Date().toISOString(), note });

async function made(reply: Promise<Reply>) {
  const { status, body } = await reply;
  if (status >= 300) throw new Error(`Filling an account failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Gives the user one of everything that the server stores, and returns the ids that only they have. */
export async function fillAccount(user: Pick<TestUser, 'post' | 'put'>) {
  const preferences = { fragranceFree: true, alcoholFree: false, vegan: false, noEssentialOils: false };
  await made(
    user.put('/profile', { skinType: 'dry', concerns: ['acne'], preferences, avoidList: [PRIVATE_WORD] }),
  );

  const draft = { name: `${PRIVATE_WORD} cream`, ingredientsText: `Aqua, Glycerin, ${PRIVATE_WORD} oil` };
  const product = await made(user.post('/products', draft));
  const scanned = await made(user.post('/products', { ...draft, barcode: OWN_BARCODE }));
  const list = await made(user.post('/lists', { name: `${PRIVATE_WORD} 🧴` }));
  const saved = await made(user.post('/saved', { listId: list.id, productId: product.id }));
  await made(user.post('/saved', { listId: list.id, productId: CATALOGUE_PRODUCT }));
  const step = await made(
    user.post('/routines/evening/steps', { productId: product.id, label: PRIVATE_WORD }),
  );
  const photo = await made(addPhoto(user, PRIVATE_WORD));
  await made(upload(user, photo.id, await jpeg()));

  const ids = { product, scanned, list, saved, step, photo };
  return Object.fromEntries(Object.entries(ids).map(([name, { id }]) => [name, id])) as Record<
    keyof typeof ids,
    string
  >;
}
