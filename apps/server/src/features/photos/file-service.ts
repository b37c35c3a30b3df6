import { PHOTO_LIMITS, PHOTO_SIZES, type PhotoSize } from '@skinscan/domain/schemas/photo-limits';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { ApiError, notFound } from '../../http/api-error.ts';
import type { Caller } from '../../http/route.ts';
import { withUserLock } from '../auth/users.ts';
import { found } from '../records/service.ts';
import { cleanPicture } from './clean-picture.ts';
import { dropCheck, planCheck, type FileRemoval } from './file-removal.ts';
import { findPhoto, photoKey, setUploadState } from './records.ts';

/** Far longer than writing a photo's files can take. */
const UPLOAD_IS_OVER_AFTER_MS = 10 * 60_000;

/** Call it under the user's lock, so that uploads at once cannot pass the quota together. */
async function reserveSpace(trx: Database, userId: string, id: string, bytes: number) {
  const { used } = await trx
    .selectFrom('photoSizes')
    .select(({ fn }) => fn.sum('bytes').as('used'))
    .where('userId', '=', userId)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow();
  if (Number(used) + bytes > PHOTO_LIMITS.bytesPerUser) {
    const quota = `${PHOTO_LIMITS.bytesPerUser / 1024 ** 3} GB`;
    throw new ApiError(
      409,
      'limit',
      `Your photos fill the ${quota} of your account. Delete some, then retry.`,
    );
  }
  await trx
    .insertInto('photoSizes')
    .values({ userId, id, bytes })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ bytes }))
    .execute();
}

export function createPhotoFiles({ db, files, now }: Context, removal: FileRemoval) {
  return {
    /** The files are written outside the user's lock, so the photo or its owner may be gone by the end. */
    async store({ userId }: Caller, photoId: string, readBody: () => Promise<Buffer>) {
      const { id } = found(await findPhoto(db, userId, photoId), 'Photo');
      const picture = await cleanPicture(await readBody());
      const check = await withUserLock(db, userId, async (trx) => {
        found(await findPhoto(trx, userId, id), 'Photo');
        await reserveSpace(trx, userId, id, picture.file.length + picture.thumbnail.length);
        return planCheck(trx, { userId, photoId: id, dueAt: now().getTime() + UPLOAD_IS_OVER_AFTER_MS });
      });

      for (const size of PHOTO_SIZES) await files.put(photoKey(userId, id, size), picture[size]);
      await withUserLock(db, userId, async (trx) => {
        if (!(await setUploadState(trx, { userId, id }, 'uploaded', now()))) throw notFound('Photo');
        await dropCheck(trx, check);
      }).catch(async (error: unknown) => {
        await removal.checkNow(check);
        throw error;
      });
    },

    async read({ userId }: Caller, photoId: string, size: PhotoSize) {
      const { id, uploadState } = found(await findPhoto(db, userId, photoId), 'Photo');
      if (uploadState !== 'uploaded') throw notFound('Picture');
      const bytes = await files.get(photoKey(userId, id, size));
      // The storage lost it. Once the photo is pending, a phone that holds the file sends it again.
      if (!bytes)
        await withUserLock(db, userId, (trx) => setUploadState(trx, { userId, id }, 'pending', now()));
      return found(bytes, 'Picture');
    },
  };
}

export type PhotoFiles = ReturnType<typeof createPhotoFiles>;
