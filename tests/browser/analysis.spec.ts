import { button, gauge, shownScore, text } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

const PRODUCT = '/product/3600000000017';

test('acceptance 11: a failed analysis offers Retry, and the score stays', async ({ page, signIn }) => {
  await signIn({}, PRODUCT);
  const score = await shownScore(page);
  await page.route('**/api/analysis', (route) => route.abort());
  await button(page, /^Analyse/).click();
  await expect(text(page, 'The analysis failed')).toBeVisible();
  await expect(gauge(page)).toContainText(String(score));

  await page.unroute('**/api/analysis');
  await button(page, 'Retry').click();
  await expect(text(page, /^A water-based moisturiser/)).toBeVisible();
  await expect(
    text(page, 'Generated automatically from the ingredient table; not medical advice.'),
  ).toBeVisible();
});

test('an analysis can be read offline, until the profile changes', async ({ page, signIn }) => {
  await signIn({}, '/profile');
  await button(page, /Skin type/).click();
  await page.getByRole('radio', { name: /^Oily/ }).click();
  await button(page, 'Save profile').click();
  await expect(button(page, /Skin type/)).toContainText('Oily');
  await page.goto(PRODUCT);
  await button(page, /^Analyse/).click();
  await button(page, /^Breakdown/).click();
  await expect(page.getByRole('dialog')).toContainText('Niacinamide');

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(text(page, /^A water-based moisturiser/)).toBeVisible();
  await button(page, /^Parfum/)
    .last()
    .click();
  await button(page, /^Avoid this/).click();
  await button(page, /^Close$/).click();
  await expect(button(page, /^Analyse/)).toBeVisible();
});
