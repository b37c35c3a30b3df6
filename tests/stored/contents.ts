import { createHash } from 'node:crypto';

export const CREDENTIALS = { email: 'stored@example.com', password: 'correct horse' };
const REST_PATHS = [
  'profile',
  'lists',
  'saved',
  'routines/morning/steps',
  'routines/evening/steps',
  'photos',
];

const digest = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** All that the app shows of a user's own data. */
export async function shownOnPhone({ records, scans }) {
  const { history, store } = records;
  return {
    state: store.getState().state,
    ticks: await history.ticks('2000-01-01', '2100-01-01'),
    photos: await history.photos(),
    routineChanges: await history.routineChanges(),
    scans: scans.store.getState(),
  };
}

/** The same through the REST routes, with a digest of each uploaded picture. */
export async function servedByApi(api) {
  const served = Object.fromEntries(
    await Promise.all(REST_PATHS.map(async (path) => [path, (await api.get(`/${path}`)).body])),
  );
  const files = await Promise.all(
    served.photos.map(async ({ id }) => digest((await api.get(`/photos/${id}/file`)).body)),
  );
  return { ...served, files };
}
