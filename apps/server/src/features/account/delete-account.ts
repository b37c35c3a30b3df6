import type { Context } from '../../context.ts';
import type { Caller } from '../../http/route.ts';
import { eraseUser, withUserLock } from '../auth/users.ts';
import { planCheck, type FileRemoval } from '../photos/file-removal.ts';

/** One transaction removes the rows and notes that the files must follow, so a crash cannot leave half an account. */
export async function deleteAccount({ db, now }: Context, removal: FileRemoval, { userId }: Caller) {
  const check = await withUserLock(db, userId, async (trx) => {
    await eraseUser(trx, userId);
    return planCheck(trx, { userId, photoId: null, dueAt: now().getTime() });
  });
  await removal.checkNow(check);
}
