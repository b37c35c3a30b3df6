import { randomUUID } from 'node:crypto';
import type { Context as HonoContext, Hono } from 'hono';
import type { Context } from '../context.ts';
import { ApiError, notFound } from './api-error.ts';
import { clientAddress } from './client-address.ts';
import { readJson, validate } from './input.ts';
import {
  acceptsGzip,
  COMPRESS_FROM_BYTES,
  errorResponse,
  gzippedResponse,
  jsonResponse,
  withApiHeaders,
} from './responses.ts';
import { JsonText, METHODS, type Api, type Caller, type Route, type RouteSpec } from './route.ts';

export interface Guards {
  /** Throws a 401 unless the token belongs to a live session. */
  authenticate(accessToken: string | undefined): Promise<Caller>;
  /** Throws a 429 if this user or address is sending too much. */
  admit(client: string): unknown;
}

type Handler = (input: Record<string, unknown>) => unknown;

function respond(c: HonoContext, spec: RouteSpec, result: unknown, requestId: string) {
  if (result instanceof Response) return withApiHeaders(result, requestId);
  if (!spec.response) return jsonResponse(204, null, requestId);
  const json = result instanceof JsonText ? result.text : JSON.stringify(result);
  const compress = json.length >= COMPRESS_FROM_BYTES && acceptsGzip(c.req);
  return (compress ? gzippedResponse : jsonResponse)(spec.status ?? 200, json, requestId);
}

/** Each route is one Hono handler with no middleware chain, which keeps a barcode look-up cheap. */
export function mountApi(hono: Hono, { log, settings }: Context, { authenticate, admit }: Guards): Api {
  const routes: Route[] = [];

  function identify(c: HonoContext, { auth }: RouteSpec) {
    if (auth === 'none') return undefined;
    const token = c.req.header('authorization')?.replace(/^bearer +/i, '');
    return auth === 'optional' && token === undefined ? undefined : authenticate(token);
  }

  const serve = (route: string, spec: RouteSpec, handler: Handler) => async (c: HonoContext) => {
    const started = performance.now();
    const requestId = randomUUID();
    const address = () => clientAddress(c, settings.trustedProxies);
    let response: Response;
    try {
      const caller = await identify(c, spec);
      await admit(caller?.userId ?? address());
      const result = await handler({
        caller,
        params: spec.params && validate(spec.params, c.req.param()),
        query: spec.query && validate(spec.query, c.req.query()),
        body: spec.body && validate(spec.body, await readJson(c.req, spec.maxBodyBytes)),
        request: c.req,
        address,
      });
      response = await respond(c, spec, result, requestId);
    } catch (err) {
      if (!(err instanceof ApiError) || err.cause) log.error({ requestId, route, err }, 'request failed');
      response = errorResponse(err, requestId);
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

export const unknownRoute = () => errorResponse(notFound('Route'), randomUUID());
