import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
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

test('the server stops when the npm that started it is killed', async () => {
  await using storage = await createTestStorage();
  const npm = spawn('npm', ['run', '--silent', 'skinscan', '--', 'serve'], {
    cwd: join(import.meta.dirname, '../../../..'),
    env: { ...process.env, ...storage.env, npm_config_update_notifier: 'false' },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [url] = /http\S+/.exec(String(await once(npm.stdout, 'data')));
  npm.kill('SIGTERM');
  // The server holds the pipe for as long as it lives.
  await once(npm, 'close');
  await expect(fetch(`${url}/api/health`)).rejects.toThrow();
});
