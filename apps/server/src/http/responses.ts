import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { HonoRequest } from 'hono';
import { ApiError } from './api-error.ts';

/** Under this, a reply fits in the first packets anyway. */
export const COMPRESS_FROM_BYTES = 8 * 1024;

const STORAGE_FULL = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', /* PostgreSQL's disk_full */ '53100']);

export function jsonResponse(
  status: number,
  body: BodyInit | null,
  requestId: string,
  more?: Record<string, string>,
) {
  const headers = {
    'content-type': 'application/json',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'x-request-id': requestId,
    ...more,
  };
  return new Response(body, { status, headers });
}

export const acceptsGzip = (request: HonoRequest) =>
  /(^|,) *gzip *(,|$|; *q=(?!0(\.0*)? *(,|$)))/i.test(request.header('accept-encoding') ?? '');

export async function gzippedResponse(status: number, json: string, requestId: string) {
  const body = await promisify(gzip)(json, { level: 3 });
  return jsonResponse(status, body, requestId, { 'content-encoding': 'gzip', vary: 'accept-encoding' });
}

/** For a response that a handler built itself, which may hold a user's file. */
export function withApiHeaders(response: Response, requestId: string) {
  const { headers } = response;
  if (!headers.has('cache-control')) headers.set('cache-control', 'no-store');
  headers.set('content-security-policy', "default-src 'none'; frame-ancestors 'none'");
  headers.set('x-content-type-options', 'nosniff');
  headers.set('x-request-id', requestId);
  return response;
}

function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return STORAGE_FULL.has((error as NodeJS.ErrnoException | undefined)?.code ?? '')
    ? new ApiError(507, 'storage_full', 'The server is out of space. Try again later.')
    : new ApiError(500, 'server_error', 'Something went wrong. Try again.');
}

export function errorResponse(error: unknown, requestId: string) {
  const { status, code, message, retryAfterSeconds } = asApiError(error);
  return jsonResponse(status, JSON.stringify({ error: { code, message } }), requestId, {
    ...(status === 401 && { 'www-authenticate': 'Bearer' }),
    ...(retryAfterSeconds !== undefined && { 'retry-after': String(retryAfterSeconds) }),
  });
}
