import { hash, verify } from '@node-rs/argon2';
import type { Credentials, Tokens } from '@skinscan/domain/schemas/auth';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Sessions } from './sessions.ts';
import { findUserByEmail, insertUser, normaliseEmail } from './users.ts';

export function createPasswords({ db, now }: Context, sessions: Sessions) {
  return {
    async signUp({ email, password }: Credentials): Promise<Tokens> {
      const passwordHash = await hash(password.normalize('NFKC'));
      return db.transaction().execute(async (trx) => {
        const user = await insertUser(trx, normaliseEmail(email), passwordHash, now());
        if (!user)
          throw new ApiError(409, 'email_taken', 'This address already has an account. Sign in instead.');
        return sessions.start(trx, user, 'password');
      });
    },

    async signIn({ email, password }: Credentials): Promise<Tokens> {
      const user = await findUserByEmail(db, normaliseEmail(email));
      if (!user?.passwordHash || !(await verify(user.passwordHash, password.normalize('NFKC')))) {
        throw new ApiError(401, 'wrong_credentials', 'The e-mail address or password is wrong');
      }
      return db.transaction().execute((trx) => sessions.start(trx, user, 'password'));
    },
  };
}

export type Passwords = ReturnType<typeof createPasswords>;
