import { apiClient } from '../../apps/server/src/testing/api-client.ts';
import { startMailServer } from '../../apps/server/src/testing/mail-server.ts';
import { button, field, heading, openTab, text } from './support/app.ts';
import { test as base, expect } from './support/fixtures.ts';
import { serveInScratchFolder } from './support/server.ts';
import { createUser, newEmail, PASSWORD } from './support/user.ts';

const test = base.extend({
  mail: [
    async ({}, provide) => {
      const mail = await startMailServer();
      await provide(mail);
      await mail.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ mail }, provide) => {
      const server = await serveInScratchFolder({ SMTP_URL: mail.url, PUBLIC_URL: 'http://127.0.0.1' });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});
test.describe.configure({ mode: 'default' });

async function askForLink(page, mail, email) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send the link').click();
  await expect(field(page, 'Code')).toBeVisible();
  return mail.inbox.findLast(({ to }) => to.includes(email));
}

test('a new user signs up with the code from an e-mail', async ({ page, mail }) => {
  await page.goto('/');
  await button(page, 'Use an e-mail link instead').click();
  const { code } = await askForLink(page, mail, newEmail());
  await field(page, 'Code').fill('12');
  await button(page, /^Sign in$/).click();
  await expect(text(page, /That code is wrong/)).toBeVisible();
  await field(page, 'Code').fill(code);
  await button(page, /^Sign in$/).click();
  await expect(heading(page, 'What is your skin type?')).toBeVisible();
});

test('a link replaces a forgotten password, and works once', async ({ page, mail, server }) => {
  const { email } = await createUser(server.url);
  await page.goto('/email-sign-in');
  const { token } = await askForLink(page, mail, email);
  await page.goto(`/link#token=${token}`);
  await button(page, 'Sign in here').click();

  await openTab(page, 'Profile');
  await button(page, 'Change password').click();
  await page.getByLabel('New password').fill('a better secret');
  await button(page, 'Save password').click();
  await expect(text(page, /Password changed/)).toBeVisible();
  const signIn = (password) => apiClient(server.url).post('/auth/signin', { email, password });
  expect([(await signIn(PASSWORD)).status, (await signIn('a better secret')).status]).toEqual([401, 200]);

  await page.goto(`/link#token=${token}`);
  await button(page, 'Sign in here').click();
  await expect(text(page, /expired or was used/)).toBeVisible();
});

test('a signed-in user who proves the mailbox keeps their password and their place', async ({
  page,
  mail,
  server,
  signIn,
}) => {
  const { email } = await signIn({}, '/password');
  await button(page, /Forgot it/).click();
  const { code } = await askForLink(page, mail, email);
  await field(page, 'Code').fill(code);
  await button(page, /^Sign in$/).click();
  await expect(button(page, 'Scan a product')).toBeVisible();
  expect((await apiClient(server.url).post('/auth/signin', { email, password: PASSWORD })).status).toBe(200);
});
