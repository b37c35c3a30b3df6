import { existsSync, statSync } from 'node:fs';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Context as HonoContext, type MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import type { Settings } from '../settings.ts';

/** Expo puts an MD5 of the content in the names of bundles and assets. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FILE_NAME = /\.[a-z0-9]+$/i;

const pageHeaders = ({ publicUrl }: Settings) =>
  secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      workerSrc: ["'self'", 'blob:'],
      imgSrc: ["'self'", 'blob:', 'data:', 'https:'],
      mediaSrc: ["'self'", 'blob:'],
      fontSrc: ["'self'", 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
    permissionsPolicy: { camera: ['self'], microphone: [], geolocation: [] },
    strictTransportSecurity: publicUrl?.startsWith('https:') ? 'max-age=31536000' : false,
    xFrameOptions: 'DENY',
  });

/** Lets a browser ask whether a file has changed, which matters for the megabytes of wasm. */
function tagFile(path: string, c: HonoContext) {
  const { size, mtimeMs } = statSync(path);
  c.header('etag', `W/"${size}-${mtimeMs}"`);
}

const caching: MiddlewareHandler = async (c, next) => {
  await next();
  const tag = c.res.headers.get('etag');
  if (tag && c.req.header('if-none-match')?.includes(tag)) {
    await c.res.body?.cancel();
    c.res = new Response(null, { status: 304 });
  }
  const isPage = c.res.headers.get('content-type')?.startsWith('text/html');
  const immutable = tag && !isPage && HASHED_NAME.test(c.req.path);
  c.header('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
};

const isScreen = ({ req }: HonoContext) =>
  !FILE_NAME.test(req.path) || req.header('accept')?.includes('text/html');

/** The app's web build. A path that names no file is one of the app's screens, and gets index.html. */
export function webApp(settings: Settings): Hono {
  const web = new Hono().use(pageHeaders(settings));
  if (!existsSync(settings.webDir)) {
    return web.get('*', (c) => c.text('The web app is not built. Run `npm start`.', 404));
  }

  const files = { root: settings.webDir, precompressed: true, onFound: tagFile };
  const index = serveStatic({ ...files, path: 'index.html' });
  return web
    .use(compress(), caching)
    .get('*', serveStatic(files), (c, next) => (isScreen(c) ? index(c, next) : next()));
}
