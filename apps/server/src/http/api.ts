import { randomUUID } from 'node:crypto';
import type { Context as HonoContext, Hono } from 'hono';
import type { Context } from '../context.ts';
import { ApiError, notFound } from './api-error.ts';
import { clientAddress } from './client-address.ts';
import { readJson, validate } from './input.ts';
import { METHODS, type Api, type Caller, type Route, type RouteSpec } from './route.ts';

export type Authenticate = (accessToken: string | undefined) => Promise<Caller>;
type Handler = (input: Record<string, unknown>) => unknown;

function json(status: number, value: unknown, requestId: string, more?: Record<string, string>) {
  const headers = {
    'content-type': 'application/json',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'x-request-id': requestId,
    ...more,
  };
  return new Response(value === undefined ? null : JSON.stringify(value), { status, headers });
}

function withApiHeaders(response: Response, requestId: string) {
  const { headers } = response;
  if (!headers.has('cache-control')) headers.set('cache-control', 'no-store');
  headers.set('x-content-type-options', 'nosniff');
  headers.set('x-request-id', requestId);
  return response;
}

function refusal({ status, code, message, retryAfterSeconds }: ApiError, requestId: string) {
  return json(status, { error: { code, message } }, requestId, {
    ...(status === 401 && { 'www-authenticate': 'Bearer' }),
    ...(retryAfterSeconds !== undefined && { 'retry-after': String(retryAfterSeconds) }),
  });
}

/** Each route is one Hono handler with no middleware chain, which keeps a barcode look-up cheap. */
export function mountApi(hono: Hono, { log, settings }: Context, authenticate: Authenticate): Api {
  const routes: Route[] = [];

  async function identify(c: HonoContext, { auth }: RouteSpec) {
    if (auth === 'none') return undefined;
    const token = c.req.header('authorization')?.replace(/^bearer +/i, '');
    return auth === 'optional' && token === undefined ? undefined : authenticate(token);
  }

  const serve = (route: string, spec: RouteSpec, handler: Handler) => async (c: HonoContext) => {
    const started = performance.now();
    const requestId = randomUUID();
    let response: Response;
    try {
      const result = await handler({
        caller: await identify(c, spec),
        params: spec.params && validate(spec.params, c.req.param()),
        query: spec.query && validate(spec.query, c.req.query()),
        body: spec.body && validate(spec.body, await readJson(c.req, spec.maxBodyBytes)),
        request: c.req,
        address: () => clientAddress(c, settings.trustedProxies),
      });
      if (result instanceof Response) response = withApiHeaders(result, requestId);
      else if (spec.response) response = json(spec.status ?? 200, result, requestId);
      else response = json(204, undefined, requestId);
    } catch (err) {
      if (!(err instanceof ApiError)) log.error({ requestId, route, err }, 'request failed');
      response = refusal(
        err instanceof ApiError ? err : new ApiError(500, 'server_error', 'Something went wrong. Try again.'),
        requestId,
      );
    }
    // The route's pattern, never the URL: that holds barcodes and search text.
    log.info(
      { requestId, route, status: response.status, ms: Math.round(performance.now() - started) },
      'request',
    );
    return response;
  };

  const adders = METHODS.map((method) => [
    method,
    (path: string, spec: RouteSpec, handler: Handler) => {
      routes.push({ method, path: `/api${path}`, spec });
      hono[method](`/api${path}`, serve(`${method.toUpperCase()} ${path}`, spec, handler));
    },
  ]);
  const api = Object.fromEntries(adders) as Api;

  let document: Promise<string> | undefined;
  api.get(
    '/openapi.json',
    { summary: 'This document', auth: 'none', produces: 'application/json' },
    async () => {
      document ??= import('./openapi.ts').then(({ describeApi }) => describeApi(routes)).then(JSON.stringify);
      return new Response(await document, { headers: { 'content-type': 'application/json' } });
    },
  );
  return api;
}

export const unknownRoute = () => refusal(notFound('Route'), randomUUID());
