import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { apiClient } from '../../testing/api-client.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { wrongPasswords } from './guess-limits.ts';

const password = 'correct horse';
const server = await startTestServer({ env: { TRUSTED_PROXIES: '1' } });
afterAll(server.close);
const { anonymous } = server;

const signIn = (email, password, from = '192.0.2.1') =>
  anonymous.post('/auth/signin', { email, password }, { 'x-forwarded-for': from });

async function signUp(email = `${randomUUID()}@example.com`) {
  const { body } = await anonymous.post('/auth/signup', { email, password });
  return { email, ...body, ...apiClient(server.url, body.accessToken) };
}

test('an address is the same however it is spaced or capitalised', async () => {
  const ana = await signUp(' Ana@Example.com ');
  expect(ana.user.email).toBe('ana@example.com');
  expect((await signIn('ANA@example.COM\t', password)).body.user).toEqual(ana.user);
  const again = await anonymous.post('/auth/signup', { email: 'ana@EXAMPLE.com', password });
  expect([again.status, again.body.error.code]).toEqual([409, 'email_taken']);
});

test('two sign-ups at once make one account', async () => {
  const body = { email: 'twice@example.com', password };
  const replies = await Promise.all([1, 2].map(() => anonymous.post('/auth/signup', body)));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('passwords are stored as salted argon2id hashes', async () => {
  const ids = [(await signUp()).user.id, (await signUp()).user.id];
  const rows = await server.context.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', 'in', ids)
    .execute();
  expect(rows[0].passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(rows[0].passwordHash).not.toBe(rows[1].passwordHash);
});

test('an accent matches however the keyboard composed it', async () => {
  await anonymous.post('/auth/signup', {
    email: 'zoe@example.com',
    password: 'crème brûlée'.normalize('NFD'),
  });
  expect((await signIn('zoe@example.com', 'crème brûlée'.normalize('NFC'))).status).toBe(200);
});

test('a wrong password and an unknown address get the same 401', async () => {
  const wrong = await signIn((await signUp()).email, 'not the password');
  expect(wrong.status).toBe(401);
  expect((await signIn('unknown@example.com', password)).body).toEqual(wrong.body);
});

test('a refused password is not echoed', async () => {
  const { status, body } = await anonymous.post('/auth/signup', { email: 'a@example.com', password: 'tiny' });
  expect([status, body.error.message]).toEqual([400, 'Use at least 8 characters']);
});

test('guesses sent together are limited, for 15 minutes, and only where they came from', async () => {
  const { email } = await signUp();
  const guesses = await Promise.all(
    Array.from({ length: 14 }, (_, i) => signIn(email, `guess ${i}`, '192.0.2.66')),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);

  const refused = await signIn(email, password, '192.0.2.66');
  expect([refused.status, refused.body.error.message]).toEqual([
    429,
    'Too many tries. Try again in 15 minutes.',
  ]);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(800);
  expect((await signIn(email, password, '192.0.2.7')).status).toBe(200);
  server.advance(15 * 60_000);
  expect((await signIn(email, password, '192.0.2.66')).status).toBe(200);
});

test('guesses from many addresses are limited too, and signed-in phones carry on', async () => {
  const ana = await signUp();
  for (let i = 0; i < 100; i++)
    await server.services.auth.limiter.take('tries', wrongPasswords(ana.email, `${i}`));
  expect((await signIn(ana.email, 'one more', '192.0.2.200')).status).toBe(429);
  expect((await anonymous.post('/auth/refresh', { refreshToken: ana.refreshToken })).status).toBe(200);
});

test('right passwords never count against the limit', async () => {
  const { email } = await signUp();
  for (let i = 0; i < 12; i++) expect((await signIn(email, password)).status).toBe(200);
});

test('a forwarded address is ignored unless a proxy is trusted', async () => {
  await using direct = await startTestServer();
  const guess = (i) =>
    direct.anonymous.post(
      '/auth/signin',
      { email: 'a@example.com', password },
      { 'x-forwarded-for': `192.0.2.${i}` },
    );
  await Promise.all(Array.from({ length: 10 }, (_, i) => guess(i)));
  expect((await guess(99)).status).toBe(429);
});

test('changing the password needs the current one, and ends the other sessions', async () => {
  const ana = await signUp();
  const tablet = (await signIn(ana.email, password)).body;
  const change = (currentPassword) =>
    ana.put('/auth/password', { password: 'battery staple', currentPassword });

  expect(await change()).toMatchObject({ status: 403, body: { error: { code: 'password_required' } } });
  expect(await change('wrong')).toMatchObject({ status: 403, body: { error: { code: 'wrong_password' } } });
  expect((await change(password)).status).toBe(204);

  expect((await signIn(ana.email, password)).status).toBe(401);
  expect((await signIn(ana.email, 'battery staple')).status).toBe(200);
  expect((await anonymous.post('/auth/refresh', tablet)).status).toBe(401);
  expect((await anonymous.post('/auth/refresh', { refreshToken: ana.refreshToken })).status).toBe(200);
});

test('the current password cannot be guessed from a borrowed phone', async () => {
  const ana = await signUp();
  const change = (currentPassword) =>
    ana.put('/auth/password', { password: 'battery staple', currentPassword });
  await Promise.all(Array.from({ length: 10 }, (_, i) => change(`guess ${i}`)));
  expect((await change(password)).status).toBe(429);
});
