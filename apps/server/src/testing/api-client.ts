export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, bytes if not, undefined if empty. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

/** Calls paths under `/api`. A body is sent as JSON unless it is bytes. */
export function apiClient(url: string, accessToken?: string, send: typeof fetch = fetch) {
  async function call(method: string, path: string, body?: unknown, headers = {}): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof Uint8Array);
    const response = await send(`${url}/api${path}`, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as Uint8Array<ArrayBuffer> | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers.get('content-type')?.includes('json');
    const parsed = bytes.length === 0 ? undefined : gotJson ? JSON.parse(bytes.toString()) : bytes;
    return { status: response.status, headers: response.headers, body: parsed };
  }

  return {
    call,
    get: (path: string, headers?: object) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: object) => call('POST', path, body, headers),
    put: (path: string, body?: unknown, headers?: object) => call('PUT', path, body, headers),
    patch: (path: string, body?: unknown, headers?: object) => call('PATCH', path, body, headers),
    delete: (path: string, body?: unknown, headers?: object) => call('DELETE', path, body, headers),
  };
}
