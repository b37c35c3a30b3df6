import { savedId } from '../ids.ts';
import type { SavedProduct } from '../../schemas/records.ts';
import type { Refusal } from '../command.ts';
import type { Draft } from '../draft.ts';
import { LIMITS } from '../../limits.ts';
import { duplicate, gone, tooMany } from '../refusals.ts';
import { nameKey, tidy } from '../select.ts';
import type { Rules } from './rule.ts';

const listNamed = (draft: Draft, name: string) =>
  Object.values(draft.state.lists).find((list) => nameKey(list.name) === nameKey(name));

const nameTaken = (name: string) => duplicate(`You already have a list called ${name}. Choose another name.`);

const builtIn = (name: string, verb: string): Refusal => ({
  code: 'default_list',
  message: `${name} is a built-in list and cannot be ${verb}.`,
});

function numberedName(draft: Draft, name: string): string {
  // Room for the number within a name's 40 characters, without cutting a surrogate pair.
  const stem = name.slice(0, 34).replace(/[\ud800-\udbff]$/, '');
  for (let number = 2; ; number++) if (!listNamed(draft, `${stem} (${number})`)) return `${stem} (${number})`;
}

export function moveToOwned(draft: Draft, entry: SavedProduct) {
  draft.remove('saved', entry.id);
  const id = savedId('owned', entry.productId);
  if (!draft.state.saved[id]) draft.put('saved', { ...entry, id, listId: 'owned' });
}

export const listRules: Rules<'list'> = {
  'list.create'({ listId, name }, { draft, merging }) {
    if (draft.state.lists[listId]) return duplicate('That list already exists.');
    const namesake = listNamed(draft, name);
    // Where two phones each made a "Travel", refusing the second would scatter what was saved into it.
    if (namesake && !merging) return nameTaken(namesake.name);
    if (draft.size('lists') >= LIMITS.lists) return tooMany(LIMITS.lists, 'lists');
    const tidied = tidy(name);
    draft.put('lists', {
      id: listId,
      name: namesake ? numberedName(draft, tidied) : tidied,
      isDefault: false,
    });
  },

  'list.rename'({ listId, name }, { draft }) {
    const list = draft.state.lists[listId];
    if (!list) return gone('list');
    if (list.isDefault) return builtIn(list.name, 'renamed');
    const namesake = listNamed(draft, name);
    if (namesake && namesake !== list) return nameTaken(namesake.name);
    draft.put('lists', { ...list, name: tidy(name) });
  },

  'list.delete'({ listId }, { draft }) {
    const list = draft.state.lists[listId];
    if (!list) return;
    if (list.isDefault) return builtIn(list.name, 'deleted');
    for (const entry of Object.values(draft.state.saved))
      if (entry.listId === listId) moveToOwned(draft, entry);
    draft.remove('lists', listId);
  },
};
