import { randomUUID } from 'node:crypto';
import { insertUser } from '../features/auth/users.ts';
import { startServer } from '../server.ts';
import { readSettings, type Environment } from '../settings.ts';
import { apiClient } from './api-client.ts';
import { createTestStorage } from './storage.ts';

export interface TestServerOptions {
  /** Settings, by their variables' names. `DATABASE_URL: ''` keeps SQLite in a file under DATA_DIR. */
  env?: Environment;
  now?: () => Date;
}

/** The real server on a free loopback port, with its database in memory (see `createTestStorage`). */
export async function startTestServer({ env, now = () => new Date() }: TestServerOptions = {}) {
  const storage = await createTestStorage();
  const logs: string[] = [];
  let skippedMs = 0;
  const server = await startServer(
    readSettings({
      ...storage.env,
      DATABASE_URL: storage.env.DATABASE_URL || 'memory',
      LOG_LEVEL: 'warn',
      ...env,
    }),
    {
      now: () => new Date(now().getTime() + skippedMs),
      logTo: { write: (line) => void logs.push(line) },
    },
  );
  const { context, services, url } = server;

  async function close() {
    await server.close();
    await storage.remove();
  }

  return {
    ...server,
    logs,
    /** Calls the API with no session. */
    anonymous: apiClient(url),
    /** A `fetch` that skips the network, for simulations. */
    fetch: (async (input, init) => server.hono.fetch(new Request(input, init))) as typeof fetch,
    /** Moves the server's clock forward. An access token lasts 15 minutes. */
    advance: (ms: number) => void (skippedMs += ms),
    runJobs: () => Promise.all(server.jobs.map((job) => job.run())),

    /** A new user with a session, made without the cost of hashing a password. */
    async signUp(email = `${randomUUID()}@example.com`) {
      const user = (await insertUser(context.db, email, null, context.now()))!;
      const tokens = await services.auth.sessions.start(context.db, user, 'password');
      const caller = await services.auth.sessions.authenticate(tokens.accessToken);
      return { ...tokens, tokens, caller, ...apiClient(url, tokens.accessToken) };
    },

    close,
    [Symbol.asyncDispose]: close,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signUp']>>;
