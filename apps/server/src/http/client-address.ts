import type { HttpBindings } from '@hono/node-server';
import type { Context as HonoContext } from 'hono';

/** Each trusted proxy appends one address to X-Forwarded-For. Whatever comes before those, the client wrote. */
export function clientAddress(c: HonoContext, trustedProxies: number): string {
  const peer = (c.env as HttpBindings | undefined)?.incoming.socket.remoteAddress ?? 'unknown';
  if (trustedProxies === 0) return peer;
  return c.req.header('x-forwarded-for')?.split(',').at(-trustedProxies)?.trim() ?? peer;
}
