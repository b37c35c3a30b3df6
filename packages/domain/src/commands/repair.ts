import type { Draft } from './draft.ts';
import { moveToOwned } from './rules/lists.ts';
import { save } from './rules/saved.ts';
import { productFor, savedEntries } from './select.ts';

/**
 * Mends references after records were merged one by one, as they are after a restore: a list or a product
 * may have been deleted on one side while the other side came to refer to it.
 */
export function repair(draft: Draft, now: string) {
  for (const entry of Object.values(draft.state.saved)) {
    if (!productFor(draft.state, entry.productId)) draft.remove('saved', entry.id);
    else if (!draft.state.lists[entry.listId]) moveToOwned(draft, entry);
  }
  for (const { id } of Object.values(draft.state.notes))
    if (!productFor(draft.state, id)) draft.remove('notes', id);
  for (const step of Object.values(draft.state.steps)) {
    if (savedEntries(draft.state, step.productId).length > 0) continue;
    const product = productFor(draft.state, step.productId);
    if (!product || save(draft, 'owned', product, now)) draft.remove('steps', step.id);
  }
}
