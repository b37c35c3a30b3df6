import { createList, uuid } from '@skinscan/domain/commands/testing/editor';
import { backUp } from '@skinscan/server/features/backup/backup';
import { restore } from '@skinscan/server/features/backup/restore';
import { startTestServer } from '@skinscan/server/testing/test-server';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../apps/mobile/src/client/client.ts';
import { createNodePhone } from '../../apps/mobile/src/client/testing/node-ports.ts';

const credentials = { email: 'ana@example.com', password: 'correct horse' };

test('a phone whose session is newer than a real backup signs in again and gives everything back', async () => {
  await using server = await startTestServer({
    env: process.env.TEST_DATABASE_URL ? {} : { DATABASE_URL: '' },
  });
  const phone = createNodePhone(server.url);
  const client = createClient(phone.ports, () => {});
  onTestFinished(() => client.close().then(phone.discard));
  const records = () => client.store.getState().account.records;

  await server.anonymous.post('/auth/signup', credentials);
  const file = join(phone.folder, 'backup');
  await backUp(server.context, file);

  await client.signIn(credentials);
  await records().edit(createList(1, 'Synced'));
  await records().sync();
  phone.setOnline(false);
  await records().edit(createList(2, 'Unsent'));

  await restore(server.context, file, { force: true });
  phone.setOnline(true);
  await expect.poll(() => client.store.getState()).toEqual({ phase: 'signed out', ended: 'expired' });
  await client.signIn(credentials);
  await records().sync();

  const { id: userId } = client.store.getState().account.user;
  const lists = await server.services.records.rows({ userId }, 'lists');
  expect(lists.map(({ id }) => id).sort()).toEqual([uuid(1), uuid(2)]);
});
