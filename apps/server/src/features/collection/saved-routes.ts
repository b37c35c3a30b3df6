import { productFor } from '@skinscan/domain/commands/select';
import { EMPTY_STATE, type UserState } from '@skinscan/domain/commands/state';
import { Product } from '@skinscan/domain/schemas/product';
import { savedId } from '@skinscan/domain/commands/ids';
import { SavedProduct } from '@skinscan/domain/schemas/records';
import { notFound } from '../../http/api-error.ts';
import type { Api, Caller } from '../../http/route.ts';
import { IdParams as params } from '../records/params.ts';
import { found, type Editor, type RecordsService } from '../records/service.ts';

const response = SavedProduct.and({ userId: 'string', product: Product });

function present({ userId }: Caller, state: UserState, listId: string, productId: string) {
  const entry = state.saved[savedId(state.lists[listId] ? listId : 'owned', productId)];
  return {
    userId,
    ...found(entry, 'Saved product'),
    product: found(productFor(state, productId), 'Product'),
  };
}

/** A list that the user deleted stands for Owned. One that was never theirs is a 404. */
async function checkList({ find, wasDeleted }: Editor, id: string) {
  if (!(EMPTY_STATE.lists[id] ?? (await find('lists', id)) ?? (await wasDeleted('lists', id))))
    throw notFound('List');
}

export function savedRoutes(api: Api, records: RecordsService) {
  api.get(
    '/saved',
    {
      summary: 'Saved products, newest first',
      query: SavedProduct.pick('listId').partial(),
      response: response.array(),
    },
    async ({ caller, query }) => {
      const state = await records.state(caller);
      return Object.values(state.saved)
        .filter(({ listId }) => listId === (query.listId ?? listId))
        .sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt) || (a.id < b.id ? -1 : 1))
        .map(({ listId, productId }) => present(caller, state, listId, productId));
    },
  );

  api.post(
    '/saved',
    {
      summary: 'Save a product to a list',
      body: SavedProduct.pick('productId', 'listId'),
      response,
      status: 201,
    },
    ({ caller, body: { listId, productId } }) =>
      records.change(caller, async (editor) => {
        await checkList(editor, listId);
        const state = await editor.edit({
          type: 'saved.add',
          listId,
          product: await editor.product(productId),
        });
        return present(caller, state, listId, productId);
      }),
  );

  api.patch(
    '/saved/:id',
    { summary: 'Move a saved product to another list', params, body: SavedProduct.pick('listId'), response },
    ({ caller, params: { id }, body: { listId: to } }) =>
      records.change(caller, async (editor) => {
        const { listId: from, productId } = found(await editor.find('saved', id), 'Saved product');
        await checkList(editor, to);
        return present(caller, await editor.edit({ type: 'saved.move', productId, from, to }), to, productId);
      }),
  );

  api.delete(
    '/saved/:id',
    { summary: 'Remove a saved product, and its steps if no other list holds it', params },
    ({ caller, params: { id } }) =>
      records.change(caller, async ({ find, edit }) => {
        const { listId, productId } = found(await find('saved', id), 'Saved product');
        await edit({ type: 'saved.remove', listId, productId });
      }),
  );
}
