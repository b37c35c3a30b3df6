import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { ApiError } from '../http/api-error.ts';
import type { Settings } from '../settings.ts';
import type { FileStore } from './file-store.ts';

const TIMEOUT_MS = 30_000;
const DELETES_AT_ONCE = 16;

interface Answer {
  Error?: { Code?: string };
  ListBucketResult?: { Contents?: { Key: string }[]; IsTruncated: string; NextContinuationToken?: string };
}

const readXml = (bytes: Uint8Array): Answer =>
  new XMLParser({ parseTagValue: false, isArray: (name) => name === 'Contents' }).parse(Buffer.from(bytes));

/** Addresses the bucket by path, which S3 and the servers that copy it all accept. */
export function s3Store({ endpoint, bucket, ...credentials }: NonNullable<Settings['s3']>): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const base = `${endpoint.replace(/\/+$/, '')}/${encodeURIComponent(bucket)}`;

  /** The answer's bytes, or undefined for a missing key. A missing bucket is a failure. */
  async function send(method: string, path: string, body?: Uint8Array) {
    try {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const response = await client.fetch(base + path, { method, body: body as BodyInit, signal });
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (response.ok) return bytes;
      const code = readXml(bytes).Error?.Code;
      if (code !== 'NoSuchKey')
        throw Object.assign(new Error('S3 refused'), { code, statusCode: response.status });
    } catch (cause) {
      const message = 'Photo storage cannot be reached. Try again later.';
      throw Object.assign(new ApiError(503, 'storage_unavailable', message), { cause });
    }
  }

  async function* list(prefix: string) {
    const query = new URLSearchParams({ 'list-type': '2', prefix });
    for (;;) {
      const bytes = await send('GET', `?${query}`);
      const page = bytes && readXml(bytes).ListBucketResult;
      if (!page) throw new Error('S3_ENDPOINT did not answer with a list of files');
      for (const { Key } of page.Contents ?? []) yield Key;
      if (page.IsTruncated !== 'true' || !page.NextContinuationToken) return;
      query.set('continuation-token', page.NextContinuationToken);
    }
  }

  return {
    put: async (key, bytes) => void (await send('PUT', `/${key}`, bytes)),
    get: (key) => send('GET', `/${key}`),
    delete: async (key) => void (await send('DELETE', `/${key}`)),
    list,
    async deleteFolder(folder) {
      const keys = await Array.fromAsync(list(folder));
      while (keys.length > 0)
        await Promise.all(keys.splice(-DELETES_AT_ONCE).map((key) => send('DELETE', `/${key}`)));
    },
    // S3 keeps nothing of a PUT that did not finish.
    tidy: async () => {},
  };
}
