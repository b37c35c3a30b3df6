import { existsSync } from 'node:fs';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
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

/** The app's web build. A path that names no file is one of the app's screens, and gets index.html. */
export function webApp(settings: Settings): Hono {
  const root = settings.webDir;
  const web = new Hono().use(pageHeaders(settings));
  if (!existsSync(root))
    return web.get('*', (c) => c.text('The web app is not built. Run `npm start`.', 404));

  const index = serveStatic({ root, path: 'index.html' });
  return web
    .use(compress(), async (c, next) => {
      await next();
      const immutable = c.res.ok && HASHED_NAME.test(c.req.path) && FILE_NAME.test(c.req.path);
      c.header('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root, precompressed: true }))
    .get('*', (c, next) => (FILE_NAME.test(c.req.path) ? next() : index(c, next)));
}
