import type { Edit } from '@skinscan/domain/commands/command';
import { MAX_SYNC_BYTES } from '@skinscan/domain/limits';
import { RecoveryRequest, SyncAnswer, SyncRequest } from '@skinscan/domain/schemas/sync';
import type { Api } from '../../http/route.ts';
import type { FileRemoval } from '../photos/file-removal.ts';
import type { SyncService } from './service.ts';

const deletesPhoto = ({ edit }: { edit?: unknown }) => (edit as Edit | undefined)?.type === 'photo.delete';

export function syncRoutes(api: Api, { sync, recover }: SyncService, removal: FileRemoval) {
  api.post(
    '/sync',
    {
      summary: 'Apply a phone’s commands, and get what has changed',
      body: SyncRequest,
      maxBodyBytes: MAX_SYNC_BYTES,
      response: SyncAnswer,
    },
    async ({ caller, body }) => {
      const answer = await sync(caller, body);
      if (body.commands.some(deletesPhoto)) await removal.removeDeleted(caller.userId);
      return answer;
    },
  );
  api.post(
    '/sync/recover',
    {
      summary: 'Give back records that a restored server may lack',
      body: RecoveryRequest,
      maxBodyBytes: MAX_SYNC_BYTES,
    },
    ({ caller, body }) => recover(caller, body),
  );
}
