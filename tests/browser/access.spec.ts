import AxeBuilder from '@axe-core/playwright';
import { button, field, gauge, heading, openTab, typeBarcode } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';
import { tourAsNewUser, tourAsRegularUser } from './support/tour.ts';
import { createUser, PASSWORD } from './support/user.ts';

/** Runs in the page. */
function tooSmallOrTooWide() {
  const roles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch'].map((role) => `[role=${role}]`);
  const inSideScroller = (element) =>
    element.parentElement &&
    (/auto|scroll/.test(getComputedStyle(element.parentElement).overflowX) ||
      inSideScroller(element.parentElement));
  return [
    ...document.querySelectorAll(
      `:is(${roles}, button, input, textarea, [dir=auto]):not([inert] *, [aria-hidden=true], [aria-hidden=true] *)`,
    ),
  ].flatMap((element) => {
    const { width, height, right } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if (width === 0) return [];
    if (right > innerWidth + 1 && !inSideScroller(element)) return [`too wide: ${name}`];
    const isTarget = element.matches(`${roles}, button, input, textarea`);
    return isTarget && Math.min(width, height) < 43.5
      ? [`${Math.round(width)} by ${Math.round(height)} points: ${name}`]
      : [];
  });
}

for (const [who, tour] of Object.entries({ new: tourAsNewUser, regular: tourAsRegularUser })) {
  test(`a ${who} user meets no serious axe finding, small target or overflow at 320 points`, async ({
    page,
    signIn,
  }) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 640 });
    const findings = [];
    await tour(page, signIn, async (name) => {
      const found = await page.evaluate(tooSmallOrTooWide);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
        const { violations } = await (
          colorScheme === 'dark' ? axe.withRules('color-contrast') : axe
        ).analyze();
        for (const { id, nodes } of violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        )) {
          found.push(`${id} (${colorScheme}): ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
        }
      }
      findings.push(...found.map((finding) => `${name}: ${finding}`));
    });
    expect(findings).toEqual([]);
  });
}

test('links lead somewhere: signed out, to nothing, and back through the browser', async ({
  page,
  server,
}) => {
  const { email } = await createUser(server.url);
  await page.goto('/no/such/screen');
  await button(page, 'Go to Home').click();
  await page.goto('/product/3600000000017');
  await page.getByRole('tab', { name: 'I have an account' }).click();
  await field(page, 'E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, /^Sign in$/).click();

  await button(page, 'Scan a product').click();
  await typeBarcode(page, '3600000000017');
  await expect(gauge(page)).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Scan a barcode')).toBeVisible();
  await page.goBack();
  await openTab(page, 'Profile');
  await expect(button(page, /Skin type/)).toBeVisible();
});
