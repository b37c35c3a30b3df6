import { PhotoDetails, ProgressPhoto } from '@skinscan/domain/schemas/history';
import type { Api, Caller } from '../../http/route.ts';
import { IdParams as params } from '../records/params.ts';
import { found, type RecordsService } from '../records/service.ts';
import type { FileRemoval } from './file-removal.ts';
import { photoKey } from './records.ts';

const response = ProgressPhoto.and({ userId: 'string', storageKey: 'string' });

function present({ userId }: Caller, photo: ProgressPhoto | undefined) {
  const existing = found(photo, 'Photo');
  return { ...existing, userId, storageKey: photoKey(userId, existing.id) };
}

export function photoRecordRoutes(api: Api, records: RecordsService, removal: FileRemoval) {
  api.get(
    '/photos',
    { summary: 'Progress photos, newest first', response: response.array() },
    async ({ caller }) =>
      (await records.rows(caller, 'photos'))
        .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt) || (a.id < b.id ? 1 : -1))
        .map((photo) => present(caller, photo)),
  );

  api.post(
    '/photos',
    {
      summary: 'Record a photo, before sending its file',
      body: ProgressPhoto.omit('uploadState'),
      response,
      status: 201,
    },
    ({ caller, body: { id, takenAt, ...details } }) =>
      records.change(caller, async ({ edit, find }) => {
        await edit({ type: 'photo.add', photoId: id, takenAt, details });
        return present(caller, await find('photos', id));
      }),
  );

  api.put(
    '/photos/:id',
    { summary: 'Replace a photo’s note and rating', params, body: PhotoDetails, response },
    ({ caller, params: { id }, body: details }) =>
      records.change(caller, async ({ edit, find }) => {
        await edit({ type: 'photo.edit', photoId: id, details });
        return present(caller, await find('photos', id));
      }),
  );

  api.delete(
    '/photos/:id',
    { summary: 'Delete a photo and its file', params },
    async ({ caller, params: { id } }) => {
      await records.change(caller, async ({ edit, find }) => {
        await edit({ type: 'photo.delete', photoId: found(await find('photos', id), 'Photo').id });
      });
      await removal.removeDeleted(caller.userId);
    },
  );
}
