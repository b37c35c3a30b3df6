import type { Context } from '../../context.ts';
import type { Job } from '../../jobs.ts';
import { createLimiter, MINUTE } from '../../limits/limiter.ts';
import { removeExpiredLinks } from './link-store.ts';
import { createLinks } from './links.ts';
import { createPasswords } from './passwords.ts';
import { createSessions } from './sessions.ts';
import { loadSigningKey } from './signing-key.ts';

export async function createAuthService(context: Context) {
  const key = await loadSigningKey(context.settings);
  const limiter = createLimiter(context, key);
  const sessions = createSessions(context, key);

  const cleanUp: Job = {
    name: 'auth clean-up',
    everyMs: 15 * MINUTE,
    async run() {
      await sessions.removeIdle();
      await removeExpiredLinks(context.db, context.now());
      await limiter.removeLapsed();
    },
  };

  return {
    sessions,
    passwords: createPasswords(context, sessions, limiter),
    links: createLinks(context, sessions, limiter, key),
    limiter,
    cleanUp,
  };
}

export type AuthService = Awaited<ReturnType<typeof createAuthService>>;
