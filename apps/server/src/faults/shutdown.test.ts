import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { spawnServer } from '../testing/command.ts';
import { createTestStorage } from '../testing/storage.ts';

test('SIGTERM takes no new request, lets the one in flight finish, and logs it', async () => {
  await using storage = await createTestStorage();
  await using server = await spawnServer(storage.env);
  const signUp = request(`${server.url}/api/auth/signup`, {
    method: 'POST',
    headers: { expect: '100-continue' },
  });
  await once(signUp, 'continue');

  const exited = server.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.url}/api/health`)).rejects.toThrow(), { timeout: 10_000 });
  void server.stop('SIGTERM');
  signUp.end(JSON.stringify({ email: 'ana@example.com', password: 'correct horse' }));

  const [response] = await once(signUp, 'response');
  expect((await json(response)).user.email).toBe('ana@example.com');
  expect(await exited).toBe(0);
  expect(server.stderr()).toContain('"route":"POST /auth/signup","status":201');
});
