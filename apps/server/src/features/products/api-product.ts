import { readLabel } from '@skinscan/domain/ingredients/read-label';
import { Product, SearchPage } from '@skinscan/domain/schemas/product';
import type { Caller } from '../../http/route.ts';

export const ApiProduct = Product.merge({ ingredients: 'string[]', 'ownerId?': 'string' });
export type ApiProduct = typeof ApiProduct.infer;

export const ApiSearchPage = SearchPage.merge({ items: ApiProduct.array() });

/** A user's product is only ever sent to its owner. */
export const toApiProduct = (caller: Caller, product: Product): ApiProduct => ({
  ...product,
  ingredients: readLabel(product.ingredientsText).entries.map(({ name }) => name.toLowerCase()),
  ...(product.source === 'user' && { ownerId: caller.userId }),
});
