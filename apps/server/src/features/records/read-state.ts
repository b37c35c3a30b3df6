import type { Edit } from '@skinscan/domain/commands/command';
import { Draft } from '@skinscan/domain/commands/draft';
import { EMPTY_STATE, type UserState } from '@skinscan/domain/commands/state';
import { savedId } from '@skinscan/domain/commands/ids';
import { STATE_KINDS, type StateKind } from '@skinscan/domain/commands/kinds';
import type { Database } from '../../database/database.ts';
import { countRows, readRows } from './rows.ts';

function openReader(trx: Database, userId: string) {
  const draft = new Draft(EMPTY_STATE);
  async function read(kind: StateKind, ids?: readonly string[]) {
    for (const row of await readRows(trx, userId, kind, ids)) draft.put(kind, row);
    // A profile without its avoid list would look whole, and warn of nothing.
    if (kind === 'profile') await read('avoided');
  }
  return { draft, read };
}

/** Call it in a transaction. Tables outside `kinds` are left empty. */
export async function readState(
  trx: Database,
  userId: string,
  kinds: readonly StateKind[] = STATE_KINDS,
): Promise<UserState> {
  const { draft, read } = openReader(trx, userId);
  for (const kind of kinds) await read(kind);
  return draft.state;
}

const productIdsOf = (edit: Edit) =>
  'product' in edit ? [edit.product.id] : 'productId' in edit ? [edit.productId] : [];

/**
 * A draft with only the rows that these edits can read, so that an edit costs the same in any size of
 * collection. A rule that comes to read more must be given it here; the simulation shows one that is not.
 */
export async function readDraftFor(trx: Database, userId: string, edits: readonly Edit[]): Promise<Draft> {
  const { draft, read } = openReader(trx, userId);
  const concern = (...prefixes: string[]) =>
    edits.some(({ type }) => prefixes.some((prefix) => type.startsWith(prefix)));

  if (concern('profile.', 'avoid.')) await read('profile');
  if (concern('advice.')) await read('dismissedAdvice');
  if (!concern('product.', 'list.', 'saved.', 'step.')) return new Draft(draft.state);

  await read('lists');
  await read('steps');
  const named = [...new Set(edits.flatMap(productIdsOf))];
  const entries = Object.keys(draft.state.lists).flatMap((listId) => named.map((id) => savedId(listId, id)));
  await read('saved', concern('list.delete') ? undefined : entries);
  await read('notes', named);
  const shown = [...new Set([...named, ...Object.values(draft.state.steps).map((step) => step.productId)])];
  await read('ownProducts', shown);
  await read('copies', shown);

  return new Draft(draft.state, await countRows(trx, userId, ['saved', 'notes', 'ownProducts']));
}
