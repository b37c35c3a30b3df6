import {
  addStep,
  AT,
  createList,
  product,
  save,
  saveProfile,
  uuid,
} from '@skinscan/domain/commands/testing/editor';
import { setUploadState } from '@skinscan/server/features/photos/records';
import { startTestServer } from '@skinscan/server/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { backUp } from './testing/backup.ts';
import { createPhone, deliver, dropRequests, syncAll } from './testing/phone.ts';

const server = await startTestServer();
afterAll(server.close);

const [cream, serum] = [product(1), product(2)];
const addPhoto = (n) => ({ type: 'photo.add', photoId: uuid(n), takenAt: AT, details: {} });
const remove = (listId, { id }) => ({ type: 'saved.remove', listId, productId: id });
const tick = (day, done) => ({
  type: 'tick.set',
  day,
  period: 'morning',
  steps: [{ stepId: uuid(1), productId: cream.id }],
  done,
});

/** Two phones that both hold these edits, and a backup taken just after them. */
async function backedUp(...edits) {
  const user = await server.signUp();
  const [a, b] = [await createPhone(server, user), await createPhone(server, user)];
  await a.edit(...edits);
  await syncAll(a, b);
  return { user, a, b, restore: await backUp(server, user) };
}

async function editAndSync(phone, ...edits) {
  await phone.edit(...edits);
  await phone.sync();
}

test('a phone gives back its own edits, those it had seen, and its unsent ones', async () => {
  const { user, a, b, restore } = await backedUp(save('owned', cream));
  await editAndSync(b, createList(1, 'Travel'), save(uuid(1), serum), tick('2027-01-05', true));
  await editAndSync(a, addStep(1, 'morning', cream), addPhoto(1));
  a.setOnline(false);
  await a.edit(tick('2027-01-06', true));
  const before = await a.everything();

  await restore();
  expect((await user.get('/saved')).body).toHaveLength(1);
  a.setOnline(true);
  await a.sync();
  expect(await a.everything()).toEqual(before);
  expect(await (await createPhone(server, user)).everything()).toEqual(before);
  expect(a.notices).toEqual([]);
});

test.each(['first', 'last'])(
  'what was deleted stays deleted when a phone that missed it syncs %s',
  async (turn) => {
    const { a, b, restore } = await backedUp(
      saveProfile({}, ['lanolin']),
      createList(1, 'Travel'),
      addStep(1, 'morning', cream),
      tick('2027-01-05', true),
      addPhoto(1),
    );
    await editAndSync(b, save('wishlist', serum));
    await editAndSync(
      a,
      { type: 'avoid.remove', entry: 'lanolin' },
      { type: 'list.delete', listId: uuid(1) },
      remove('owned', cream),
      remove('wishlist', serum),
      tick('2027-01-05', false),
      { type: 'photo.delete', photoId: uuid(1) },
    );
    const { profile, ...before } = await a.everything();

    await restore();
    await (turn === 'first' ? syncAll(b, a) : syncAll(a, b));
    for (const phone of [a, b])
      expect(await phone.everything()).toEqual({
        ...before,
        profile: { ...profile, updatedAt: expect.any(String) },
      });
  },
);

test('a photo whose file the backup lacks is pending again, and a deleted one’s file is queued to go', async () => {
  const user = await server.signUp();
  const userId = user.user.id;
  const phone = await createPhone(server, user);
  const upload = async (n) => {
    await editAndSync(phone, addPhoto(n));
    await setUploadState(server.context.db, { userId, id: uuid(n) }, 'uploaded', new Date());
  };
  await upload(1);
  await upload(2);
  const restore = await backUp(server, user);
  await upload(3);
  await editAndSync(
    phone,
    { type: 'photo.edit', photoId: uuid(1), details: { rating: 4 } },
    { type: 'photo.delete', photoId: uuid(2) },
  );

  await restore();
  await phone.sync();
  expect((await user.get('/photos')).body).toMatchObject([
    { id: uuid(3), uploadState: 'pending' },
    { id: uuid(1), uploadState: 'uploaded', rating: 4 },
  ]);
  expect(await phone.records.history.photosAwaitingUpload()).toEqual([uuid(3)]);
  const queued = server.context.db.selectFrom('photoDeletions').select('id').where('userId', '=', userId);
  expect(await queued.execute()).toEqual([{ id: uuid(2) }]);
});

test('edits made after the restore merge with those that come back later', async () => {
  const { a, b, restore } = await backedUp(
    saveProfile(),
    createList(1, 'Travel'),
    createList(2, 'Gym'),
    save('wishlist', serum),
    addStep(1, 'morning', cream),
  );
  await editAndSync(
    a,
    saveProfile({ skinType: 'oily' }, ['lanolin']),
    { type: 'list.rename', listId: uuid(2), name: 'Older name' },
    { type: 'step.delete', stepId: uuid(1) },
    save(uuid(1), serum),
  );
  await restore();
  await editAndSync(
    b,
    { type: 'avoid.add', entry: 'linalool' },
    { type: 'list.rename', listId: uuid(2), name: 'Newer name' },
    { type: 'step.edit', stepId: uuid(1), details: { label: 'Edited' } },
    { type: 'list.delete', listId: uuid(1) },
    remove('wishlist', serum),
  );
  const versions = [a, b].map((phone) => phone.state.profile.updatedAt);

  await syncAll(a, b);
  expect(b.state).toEqual(a.state);
  expect(a.state.profile).toMatchObject({ skinType: 'oily', avoidList: ['lanolin', 'linalool'] });
  expect(versions).not.toContain(a.state.profile.updatedAt);
  expect(a.state.lists[uuid(2)].name).toBe('Newer name');
  expect(a.state.steps).toEqual({});
  expect(Object.keys(a.state.saved).sort()).toEqual([`owned_${cream.id}`, `owned_${serum.id}`]);
  expect(a.state.copies[serum.id]).toEqual(serum);
});

test('a recovery that is cut short erases nothing on either phone, and resumes', async () => {
  const { a, b, restore } = await backedUp(save('owned', cream));
  const many = Array.from({ length: 600 }, (_, n) => save('wishlist', product(n + 10)));
  await editAndSync(a, ...many, addStep(1, 'evening', product(609)));
  const before = await a.everything();
  await restore();

  let batches = 0;
  a.link = (send, { path }) => (path.endsWith('recover') && batches++ > 0 ? dropRequests() : send());
  await syncAll(a, b);
  expect(await a.everything()).toEqual(before);
  expect(Object.keys(b.state.saved).length).toBeLessThan(601);

  a.traffic = [];
  a.link = deliver;
  await syncAll(a, b);
  expect(a.traffic.filter(({ path }) => path.endsWith('recover'))).toHaveLength(1);
  expect(await b.everything()).toEqual(before);
});

test('a database put back with no new epoch is noticed, even after another phone has edited it', async () => {
  const { user, a, b, restore } = await backedUp(save('owned', cream));
  await editAndSync(a, save('owned', serum));
  await restore({ newEpoch: false });
  await editAndSync(b, save('wishlist', cream));
  await a.sync();
  expect((await user.get('/saved')).body).toHaveLength(3);
});
