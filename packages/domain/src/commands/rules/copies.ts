import { Product } from '../../schemas/product.ts';
import type { Refusal } from '../command.ts';
import type { Draft } from '../draft.ts';
import { gone } from '../refusals.ts';
import { productFor, savedEntries } from '../select.ts';
import type { UserState } from '../state.ts';

const FIELDS = new Set<string>(Product.props.map(({ key }) => key));

/** Screens and searches add fields of their own to products. Those are not the user's data. */
export const asCopy = (product: Product) =>
  Object.fromEntries(Object.entries(product).filter(([key]) => FIELDS.has(key))) as Product;

export const isInUse = (state: UserState, productId: string) =>
  productId in state.notes || savedEntries(state, productId).length > 0;

/** Call before a record comes to refer to the product. The first copy stays, so that a new formula is noticed. */
export function keepProduct(draft: Draft, product: Product): Refusal | void {
  const { state } = draft;
  if (product.source === 'user') return productFor(state, product.id) ? undefined : gone('product');
  if (!state.copies[product.id] || !isInUse(state, product.id)) draft.put('copies', asCopy(product));
}

export function dropUnusedCopy(draft: Draft, productId: string) {
  if (!isInUse(draft.state, productId)) draft.remove('copies', productId);
}
