import { type, type Type } from 'arktype';
import type { HonoRequest } from 'hono';
import { ApiError } from './api-error.ts';

export const MAX_JSON_BYTES = 256 * 1024;
const MAX_NESTING = 16;

const invalid = (message: string) => new ApiError(400, 'invalid_request', message);

/** The request's body, refused as soon as it is known to be over `maxBytes`. */
export async function readBytes(request: HonoRequest, maxBytes: number): Promise<Buffer> {
  const tooLarge = () => new ApiError(413, 'too_large', `Send at most ${Math.floor(maxBytes / 1024)} KB`);
  const declared = Number(request.header('content-length') ?? NaN);
  if (declared > maxBytes) throw tooLarge();
  try {
    if (declared >= 0) return Buffer.from(await request.arrayBuffer());
    const chunks: Uint8Array[] = [];
    let size = 0;
    for await (const chunk of request.raw.body?.values({ preventCancel: true }) ?? []) {
      if ((size += chunk.length) > maxBytes) throw tooLarge();
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } catch (error) {
    throw error instanceof ApiError ? error : invalid('The request was cut off. Send it again.');
  }
}

const nestsDeeper = (value: unknown, levels: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => nestsDeeper(inner, levels - 1)));

export async function readJson(request: HonoRequest, maxBytes = MAX_JSON_BYTES): Promise<unknown> {
  const bytes = await readBytes(request, maxBytes);
  let value: unknown;
  try {
    value = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw invalid('The body must be JSON, in UTF-8');
  }
  if (nestsDeeper(value, MAX_NESTING)) throw invalid(`Nest JSON at most ${MAX_NESTING} levels deep`);
  return value;
}

export function validate(schema: Type, value: unknown): unknown {
  const result = schema(value);
  if (!(result instanceof type.errors)) return result;
  // arktype quotes what it was given, which may be a password.
  const message = (result.issues[0]?.message ?? '').replace(/ \(was .*/s, '').slice(0, 300);
  const field = result.issues[0]?.propString.slice(0, 100);
  // A schema's own wording is a sentence for the user. arktype's is a fragment, such as "must be a string".
  throw invalid(/^[A-Z]/.test(message) ? message : `${field || 'The body'} ${message}`);
}
