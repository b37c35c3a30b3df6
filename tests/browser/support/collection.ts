import type { Page } from '@playwright/test';
import { sampleBarcode } from '@skinscan/catalogue/import/samples';
import type { Product } from '@skinscan/domain/schemas/product';
import { MAX_COMMANDS_PER_SYNC } from '@skinscan/domain/limits';
import { randomUUID } from 'node:crypto';
import type { BrowserUser } from './user.ts';

export const sampleId = (name: string) => sampleBarcode(name).padStart(14, '0');

export async function saveSamples({ api }: BrowserUser, listId: string, ...names: string[]) {
  for (const name of names) {
    const saved = await api.post('/saved', { productId: sampleId(name), listId });
    if (saved.status >= 300) throw new Error(`${name} was refused: ${JSON.stringify(saved.body)}`);
  }
}

/** Saves the products to Owned as another phone would, the first of them most recently. */
export async function saveAll({ api }: BrowserUser, products: Product[]) {
  const commands = products.map((product, index) => ({
    id: randomUUID(),
    at: new Date(Date.now() - index * 60_000).toISOString(),
    edit: { type: 'saved.add', listId: 'owned', product },
  }));
  let position = { epoch: null, since: { state: 0, history: 0 } };
  while (commands.length > 0) {
    const { body } = await api.post('/sync', {
      ...position,
      commands: commands.splice(0, MAX_COMMANDS_PER_SYNC),
    });
    if (body.refused?.length !== 0)
      throw new Error(`The saves failed: ${JSON.stringify(body).slice(0, 300)}`);
    position = { epoch: body.epoch, since: body.since };
  }
}

/** Tabs that are not in view stay in the page, inert. */
export const buttonInView = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).and(page.locator(':not([inert] *)'));

/** A product's row or card, on the screen in view. */
export const productRow = (page: Page, name: string) => buttonInView(page, new RegExp(`^${name}`));

export const listTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}, `) });

export const inSheet = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name });

/** The names of the collection's rows, from the top. */
export const rowNames = (page: Page) =>
  page
    .getByRole('button', { name: /^Options for / })
    .evaluateAll((buttons) => buttons.map(({ ariaLabel }) => ariaLabel!.replace('Options for ', '')));

/** Drags a finger across the row, from right to left. */
export async function swipeAway(page: Page, name: string) {
  const row = productRow(page, name);
  // Waits until nothing, such as a toast, covers the row.
  await row.click({ trial: true });
  const { x, y, width, height } = (await row.boundingBox())!;
  const device = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', distance: number) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + width - 20 - distance, y: y + height / 2 }],
    });
  await touch('touchStart', 0);
  for (let distance = 20; distance <= 240; distance += 20) await touch('touchMove', distance);
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await device.detach();
}
