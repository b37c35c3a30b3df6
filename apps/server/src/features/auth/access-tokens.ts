import { SignJWT, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Caller } from '../../http/route.ts';

const LIFETIME_SECONDS = 15 * 60;
const MAX_REMEMBERED = 20_000;

export function createAccessTokens(key: Uint8Array, now: () => Date) {
  // Checking a signature costs more than the rest of a look-up, so each token is checked once.
  const verified = new LRUCache<string, { caller: Caller; expiresAt: number }>({ max: MAX_REMEMBERED });

  return {
    sign({ userId, sessionId }: Caller) {
      const issuedAt = Math.floor(now().getTime() / 1000);
      return new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setIssuedAt(issuedAt)
        .setExpirationTime(issuedAt + LIFETIME_SECONDS)
        .sign(key);
    },

    /** Who the token was issued to, or undefined if it is forged or has expired. */
    async verify(token: string): Promise<Caller | undefined> {
      const known = verified.get(token);
      if (known) return known.expiresAt > now().getTime() ? known.caller : undefined;

      const result = await jwtVerify<{ sub: string; sid: string; exp: number }>(token, key, {
        algorithms: ['HS256'],
        requiredClaims: ['sub', 'sid', 'exp'],
        currentDate: now(),
      }).catch(() => undefined);
      if (!result) return undefined;

      const caller = { userId: result.payload.sub, sessionId: result.payload.sid };

      verified.set(token, { caller, expiresAt: result.payload.exp * 1000 });
      return caller;
    },
  };
}
