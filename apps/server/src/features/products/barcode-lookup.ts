import type { Catalogue } from '@skinscan/catalogue/catalogue';
import { NOT_A_BARCODE, parseBarcode } from '@skinscan/domain/barcodes/parse-barcode';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context.ts';
import { batched, rowsOf } from '../../database/batched.ts';
import type { Database } from '../../database/database.ts';
import { ApiError, notFound } from '../../http/api-error.ts';
import { JsonText, type Caller } from '../../http/route.ts';
import type { CatalogueService } from '../catalogue/service.ts';
import { readRows } from '../records/rows.ts';
import { toApiProduct, type ApiProduct } from './api-product.ts';

/** About 30,000 products of a usual length. */
const CACHED_CHARACTERS = 24_000_000;

/** What the catalogue says of a code, which is the same for every user. */
interface Listing {
  /** The ids under which a user's own product would take its place, likeliest first. */
  ids: readonly string[];
  reply: JsonText<ApiProduct> | undefined;
}

const sizeCalculation = ({ reply }: Listing) => 200 + (reply?.text.length ?? 0);

async function ownsAny(db: Database, asked: { userId: string; ids: readonly string[] }[]) {
  const wanted = asked.flatMap(({ userId, ids }) => ids.map((id) => [userId, id]));
  const { rows } = await sql<{ userId: string; id: string }>`
    select own."userId", own.id from ${rowsOf(db, wanted)} as wanted cross join "ownProducts" as own
    where own."userId" = wanted.value ->> 0 and own.id = wanted.value ->> 1`.execute(db);
  return asked.map(({ userId, ids }) => rows.some((row) => row.userId === userId && ids.includes(row.id)));
}

/** The server's busiest call. The catalogue's answer is kept ready to send; a user's own product is read afresh. */
export function createBarcodeLookup({ db }: Context, catalogues: CatalogueService) {
  const hasOwnProduct = batched((asked: Parameters<typeof ownsAny>[1]) => ownsAny(db, asked));
  const caches = new WeakMap<Catalogue, LRUCache<string, Listing>>();

  /** A cache goes when its catalogue is replaced. */
  function listingsOf(catalogue: Catalogue) {
    let cache = caches.get(catalogue);
    if (!cache)
      caches.set(catalogue, (cache = new LRUCache({ maxSize: CACHED_CHARACTERS, sizeCalculation })));
    return cache;
  }

  async function readListing(caller: Caller, catalogue: Catalogue, code: string): Promise<Listing> {
    const keys = parseBarcode(code)?.keys;
    if (!keys) throw new ApiError(400, 'invalid_request', NOT_A_BARCODE);
    const product = await catalogue.find(keys);
    // An eight-digit code can find a record whose id is the code's other reading.
    const ids = product && !keys.includes(product.id) ? [...keys, product.id] : keys;
    const [ingredients] = await catalogue.ingredientsOf(product ? [product] : []);
    const listing = {
      ids,
      reply: product ? new JsonText(toApiProduct(caller, product, ingredients)) : undefined,
    };
    // A code cut from the URL would keep the whole URL in memory.
    listingsOf(catalogue).set(structuredClone(code), listing);
    return listing;
  }

  return async function lookUp(caller: Caller, code: string) {
    const catalogue = catalogues.current();
    const { ids, reply } = listingsOf(catalogue).get(code) ?? (await readListing(caller, catalogue, code));

    if (await hasOwnProduct({ userId: caller.userId, ids })) {
      const own = await readRows(db, caller.userId, 'ownProducts', ids);
      const [likeliest] = own.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
      if (likeliest) return toApiProduct(caller, likeliest);
    }
    if (!reply) throw notFound('Product');
    return reply;
  };
}
