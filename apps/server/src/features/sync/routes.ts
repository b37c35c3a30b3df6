import { MAX_SYNC_BYTES, RecoveryRequest, SyncAnswer, SyncRequest } from '@skinscan/domain/schemas/sync';
import type { Api } from '../../http/route.ts';
import type { SyncService } from './service.ts';

export function syncRoutes(api: Api, { sync, recover }: SyncService) {
  api.post(
    '/sync',
    {
      summary: 'Apply a phone’s commands, and get what has changed',
      body: SyncRequest,
      maxBodyBytes: MAX_SYNC_BYTES,
      response: SyncAnswer,
    },
    ({ caller, body }) => sync(caller, body),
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
