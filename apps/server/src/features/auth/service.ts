import type { Context } from '../../context.ts';
import { createPasswords } from './passwords.ts';
import { createSessions } from './sessions.ts';
import { loadSigningKey } from './signing-key.ts';

export async function createAuthService(context: Context) {
  const sessions = createSessions(context, await loadSigningKey(context.settings));
  return { sessions, passwords: createPasswords(context, sessions) };
}

export type AuthService = Awaited<ReturnType<typeof createAuthService>>;
