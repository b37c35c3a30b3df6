import type { HttpBindings } from '@hono/node-server';
import type { Context as HonoContext } from 'hono';
import { convertIPv6ToBinary } from 'hono/utils/ipaddr';
import { isIPv6 } from 'node:net';

/** One IPv6 customer has a whole /64, so its addresses count as one. Some proxies add the port. */
export function networkOf(written: string): string {
  const address = written
    .trim()
    .replace(/^\[(.*)\](:\d+)?$/, '$1')
    .replace(/%.*/, '');
  const ipv4 = /(\d+\.\d+\.\d+\.\d+)(:\d+)?$/.exec(address.slice(-30))?.[1];
  return ipv4 ?? (isIPv6(address) ? `${(convertIPv6ToBinary(address) >> 64n).toString(16)}/64` : 'unknown');
}

/** Each trusted proxy appends one address to X-Forwarded-For. Whatever comes before those, the client wrote. */
export function clientAddress(c: HonoContext, trustedProxies: number): string {
  const forwarded =
    trustedProxies > 0 ? c.req.header('x-forwarded-for')?.split(',').at(-trustedProxies) : undefined;
  return networkOf(forwarded ?? (c.env as HttpBindings | undefined)?.incoming.socket.remoteAddress ?? '');
}
