import { openAsBlob } from 'node:fs';
import { acceptsGzip } from '../../http/responses.ts';
import type { Api } from '../../http/route.ts';
import type { CatalogueService } from './service.ts';

const PACK_TYPE = 'application/vnd.sqlite3';

export function catalogueRoutes(api: Api, catalogue: CatalogueService) {
  api.get(
    '/catalogue/pack',
    { summary: 'The products that have ingredients, as a SQLite file', auth: 'none', produces: PACK_TYPE },
    async ({ request }) => {
      const { info, packPath, packGzipPath } = catalogue.installed();
      const headers = new Headers({
        etag: `"${info.version}"`,
        'cache-control': 'no-cache',
        vary: 'accept-encoding',
      });
      if (request.header('if-none-match')?.includes(`"${info.version}"`)) {
        return new Response(null, { status: 304, headers });
      }
      const gzip = acceptsGzip(request);
      const file = await openAsBlob(gzip ? packGzipPath : packPath);
      headers.set('content-type', PACK_TYPE);
      headers.set('content-length', String(file.size));
      if (gzip) headers.set('content-encoding', 'gzip');
      return new Response(file.stream(), { headers });
    },
  );
}
