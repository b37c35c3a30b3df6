import { orderedLists } from '@skinscan/domain/commands/select';
import type { UserState } from '@skinscan/domain/commands/state';
import { CollectionList } from '@skinscan/domain/schemas/records';
import { randomUUID } from 'node:crypto';
import type { Api, Caller } from '../../http/route.ts';
import { IdParams as params } from '../records/params.ts';
import { found, type RecordsService } from '../records/service.ts';

const body = CollectionList.pick('name');
const response = CollectionList.and({ userId: 'string' });

const present = ({ userId }: Caller, state: UserState, id: string) => ({
  userId,
  ...found(state.lists[id], 'List'),
});

export function listRoutes(api: Api, records: RecordsService) {
  api.get(
    '/lists',
    { summary: 'The default lists, then the user’s own', response: response.array() },
    async ({ caller }) => {
      const state = await records.state(caller, ['lists']);
      return orderedLists(state).map(({ id }) => present(caller, state, id));
    },
  );

  api.post(
    '/lists',
    { summary: 'Create a list', body, response, status: 201 },
    ({ caller, body: { name } }) =>
      records.change(caller, async ({ edit }) => {
        const listId = randomUUID();
        return present(caller, await edit({ type: 'list.create', listId, name }), listId);
      }),
  );

  api.patch(
    '/lists/:id',
    { summary: 'Rename a list', params, body, response },
    ({ caller, params: { id }, body: { name } }) =>
      records.change(caller, async ({ edit }) =>
        present(caller, await edit({ type: 'list.rename', listId: id, name }), id),
      ),
  );

  api.delete(
    '/lists/:id',
    { summary: 'Delete a list, moving its items to Owned', params },
    ({ caller, params: { id } }) =>
      records.change(caller, async ({ state, edit }) => {
        await edit({ type: 'list.delete', listId: found((await state(['lists'])).lists[id], 'List').id });
      }),
  );
}
