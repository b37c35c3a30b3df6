import { hash, verify } from '@node-rs/argon2';
import type { Credentials, PasswordChange, Tokens } from '@skinscan/domain/schemas/auth';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Caller } from '../../http/route.ts';
import { MINUTE, type Limiter } from '../../limits/limiter.ts';
import { signUps, wrongCurrentPasswords, wrongPasswords } from './guess-limits.ts';
import { areLive, endSessions, type Sessions } from './sessions.ts';
import { findUserByEmail, insertUser, lockUser, normaliseEmail, signedOut, withUserLock } from './users.ts';

const RECENT_LINK_MS = 30 * MINUTE;

// Keyboards differ in how they compose an accented letter. The library's default is argon2id.
const hashPassword = (password: string) => hash(password.normalize('NFKC'));

/** Takes as long with no hash as with one, so that the time tells nothing. */
const matches = (passwordHash: string | null | undefined, password: string) =>
  passwordHash ? verify(passwordHash, password.normalize('NFKC')) : hashPassword(password).then(() => false);

const wrongCredentials = () =>
  new ApiError(401, 'wrong_credentials', 'The e-mail address or password is wrong');

export function createPasswords({ db, now }: Context, sessions: Sessions, limiter: Limiter) {
  /** Refuses with 403, since the app answers a 401 by refreshing its token. */
  async function confirmOwner({ userId, sessionId }: Caller, currentPassword: string | undefined) {
    const session = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['linkedAt', 'passwordHash'])
      .where('sessions.id', '=', sessionId)
      .executeTakeFirst();
    if (!session) throw await signedOut(db, userId);
    if (session.linkedAt && now().getTime() - Date.parse(session.linkedAt) < RECENT_LINK_MS) return;
    if (!session.passwordHash) {
      throw new ApiError(403, 'link_required', 'To set a password, first sign in again with an e-mail link');
    }
    if (!currentPassword) throw new ApiError(403, 'password_required', 'Enter your current password');

    const refund = await limiter.take('tries', wrongCurrentPasswords(userId));
    if (!(await matches(session.passwordHash, currentPassword))) {
      throw new ApiError(403, 'wrong_password', 'That is not your current password');
    }
    await refund();
  }

  return {
    async signUp({ email, password }: Credentials, address: string): Promise<Tokens> {
      await limiter.take('new accounts from this network', signUps(address));
      const passwordHash = await hashPassword(password);
      return db.transaction().execute(async (trx) => {
        const user = await insertUser(trx, normaliseEmail(email), passwordHash, now());
        if (!user)
          throw new ApiError(409, 'email_taken', 'This address already has an account. Sign in instead.');
        return sessions.start(trx, user, 'password');
      });
    },

    async signIn(credentials: Credentials, address: string): Promise<Tokens> {
      const email = normaliseEmail(credentials.email);
      const refund = await limiter.take('tries', wrongPasswords(email, address));
      const checked = await findUserByEmail(db, email);
      if (!(await matches(checked?.passwordHash, credentials.password))) throw wrongCredentials();
      await refund();

      return db.transaction().execute(async (trx) => {
        // The password may have been changed or dropped while it was being checked.
        const user = await lockUser(trx, 'email', email);
        if (!user || user.passwordHash !== checked?.passwordHash) throw wrongCredentials();
        return sessions.start(trx, user, 'password');
      });
    },

    async change(caller: Caller, { password, currentPassword }: PasswordChange) {
      await confirmOwner(caller, currentPassword);
      const passwordHash = await hashPassword(password);
      await withUserLock(db, caller.userId, async (trx) => {
        const [isLive] = await areLive(trx, [caller.sessionId]);
        if (!isLive) throw await signedOut(trx, caller.userId);
        await trx.updateTable('users').set({ passwordHash }).where('id', '=', caller.userId).execute();
        await endSessions(trx, caller.userId, { except: caller.sessionId });
      });
    },
  };
}
