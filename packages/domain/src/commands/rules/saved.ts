import type { Product } from '../../schemas/product.ts';
import { savedId } from '../ids.ts';
import type { Refusal } from '../command.ts';
import type { Draft } from '../draft.ts';
import { LIMITS } from '../../limits.ts';
import { duplicate, gone, tooMany } from '../refusals.ts';
import { productFor, savedEntries, stepsUsing } from '../select.ts';
import { dropUnusedCopy, keepProduct } from './copies.ts';
import type { Rules } from './rule.ts';
import { checkRoomForSteps, putStep } from './step-rows.ts';

/** A save into a list that was deleted lands in Owned, as the list's other items did. */
const destination = (draft: Draft, listId: string) => (draft.state.lists[listId] ? listId : 'owned');

function alreadyIn({ state }: Draft, listId: string, productId: string): Refusal | undefined {
  const list = state.lists[listId];
  if (!list || !state.saved[savedId(listId, productId)]) return;
  return duplicate(`${productFor(state, productId)?.name ?? 'That product'} is already in ${list.name}.`);
}

/** Makes sure that the list holds the product. */
export function save(draft: Draft, wantedListId: string, product: Product, savedAt: string): Refusal | void {
  const listId = destination(draft, wantedListId);
  const id = savedId(listId, product.id);
  if (draft.state.saved[id]) return;
  if (draft.size('saved') >= LIMITS.saved) return tooMany(LIMITS.saved, 'saved products');
  return keepProduct(draft, product) ?? draft.put('saved', { id, productId: product.id, listId, savedAt });
}

export const savedRules: Rules<'saved'> = {
  'saved.add': ({ listId, product }, { draft, at }) =>
    alreadyIn(draft, listId, product.id) ?? save(draft, listId, product, at),

  'saved.move'({ productId, from, to }, { draft }) {
    const entry = draft.state.saved[savedId(from, productId)];
    if (!entry) return gone('saved product');
    const refusal = alreadyIn(draft, to, productId);
    if (refusal) return refusal;

    const listId = destination(draft, to);
    const id = savedId(listId, productId);
    if (id === entry.id) return;
    draft.remove('saved', entry.id);
    if (!draft.state.saved[id]) draft.put('saved', { ...entry, id, listId });
  },

  'saved.remove'({ listId, productId }, { draft }) {
    draft.remove('saved', savedId(listId, productId));
    if (savedEntries(draft.state, productId).length > 0) return;
    for (const step of stepsUsing(draft.state, productId)) draft.remove('steps', step.id);
    dropUnusedCopy(draft, productId);
  },

  'saved.restore'({ saved, product, steps }, { draft }) {
    const missing = steps.filter((step) => step.productId === product.id && !draft.state.steps[step.id]);
    const refusal = checkRoomForSteps(draft, missing) ?? save(draft, saved.listId, product, saved.savedAt);
    if (refusal) return refusal;
    for (const step of missing) putStep(draft, step, step);
  },
};
