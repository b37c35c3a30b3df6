// A stand-in for the native half of expo/fetch, on node:http. The JavaScript half and React Native's
// Request are the real ones, so ky runs against what it meets on a phone.
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

export function createNativeFetch(phone) {
  class NativeResponse extends globalThis.expo.SharedObject {
    get status() {
      return this.reply.status;
    }
    get statusText() {
      return '';
    }
    get url() {
      return this.reply.url;
    }
    get redirected() {
      return false;
    }
    get _rawHeaders() {
      return this.reply.headers;
    }
    /** A body that has not all arrived goes on as events. */
    async startStreaming() {
      return phone.stallsStreams ? null : this.reply.body;
    }
    cancelStreaming() {}
    async arrayBuffer() {
      return this.reply.body.buffer;
    }
    async text() {
      return Buffer.from(this.reply.body).toString();
    }
  }

  class NativeRequest extends globalThis.expo.SharedObject {
    constructor(response) {
      super();
      this.response = response;
    }

    async start(url, { method, headers }, body) {
      if (new URL(url).hostname !== '127.0.0.1') throw new Error(`A test tried to reach ${url}`);
      if (!phone.online) throw new Error('The Internet connection appears to be offline.');
      const reply = await new Promise((resolve, reject) => {
        this.sent = request(url, { method, headers: Object.fromEntries(headers), agent: false }, resolve).on(
          'error',
          reject,
        );
        this.sent.end(body && Buffer.from(body));
      });
      this.response.reply = {
        url,
        status: reply.statusCode,
        headers: Object.entries(reply.headers),
        body: new Uint8Array(await buffer(reply)),
      };
    }

    cancel() {
      this.sent?.destroy(new Error('cancelled'));
    }
  }

  return { NativeRequest, NativeResponse };
}
