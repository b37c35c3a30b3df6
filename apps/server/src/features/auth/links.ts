import { createHmac, randomInt } from 'node:crypto';
import { LINK_CODE_LENGTH, type LinkProof, type Tokens } from '@skinscan/domain/schemas/auth';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Caller } from '../../http/route.ts';
import type { Limiter } from '../../limits/limiter.ts';
import { linkMails, wrongCodes } from './guess-limits.ts';
import { sendLinkMail } from './link-mail.ts';
import { createLink, findLink, removeLinks, type LinkMatch } from './link-store.ts';
import { digest } from './secrets.ts';
import { endSessions, type Sessions } from './sessions.ts';
import { insertUser, lockUser, normaliseEmail } from './users.ts';

const randomCode = () => String(randomInt(10 ** LINK_CODE_LENGTH)).padStart(LINK_CODE_LENGTH, '0');

/** The mail server's lasting refusal of this recipient, or nodemailer's own of an address it cannot write. */
function isBadRecipient(error: unknown) {
  const {
    code,
    command,
    responseCode = 500,
  } = error as { code?: string; command?: string; responseCode?: number };
  return code === 'EENVELOPE' && command !== 'MAIL FROM' && responseCode >= 500;
}

const hasToken = (proof: LinkProof): proof is { token: string } =>
  'token' in proof && typeof proof.token === 'string';

export function createLinks(context: Context, sessions: Sessions, limiter: Limiter, secret: Uint8Array) {
  const { db, now, log, settings } = context;

  // Keyed, because a plain hash of a few digits is undone by trying them all.
  const hashCode = (email: string, code: string) =>
    createHmac('sha256', secret).update(`code ${email} ${code}`).digest('base64url');

  function signIn(caller: Caller | undefined, match: LinkMatch, refusal: ApiError) {
    return db.transaction().execute(async (trx) => {
      const link = await findLink(trx, match, now());
      if (!link) throw refusal;
      await insertUser(trx, link.email, null, now());
      const user = await lockUser(trx, 'email', link.email);
      // Another request may have used the link while this one waited for the lock.
      if (!user || !(await findLink(trx, match, now()))) throw refusal;
      await removeLinks(trx, link.email);

      if (user.emailProvedAt === null) {
        // Anyone could have signed up with this address. Until now, every session came from the password.
        const knowsPassword = caller?.userId === user.id;
        if (!knowsPassword) await endSessions(trx, user.id);
        await trx
          .updateTable('users')
          .set({ emailProvedAt: now().toISOString(), passwordHash: knowsPassword ? user.passwordHash : null })
          .where('id', '=', user.id)
          .execute();
      }
      return sessions.start(trx, user, 'link');
    });
  }

  return {
    /** Never looks at the accounts: a link also signs a new user up, so every address gets the same mail. */
    async send(typedEmail: string, address: string) {
      const { mail } = settings;
      if (!mail)
        throw new ApiError(409, 'mail_not_set_up', 'This server does not send e-mail. Use a password.');
      const email = normaliseEmail(typedEmail);
      const refund = await limiter.take('sign-in e-mails', linkMails(email, address));
      const code = randomCode();
      const link = await createLink(db, {
        email,
        codeHash: hashCode(email, code),
        baseUrl: mail.linkBase,
        now: now(),
      });
      try {
        await sendLinkMail(mail, email, link, code);
      } catch (err) {
        if (isBadRecipient(err)) {
          log.warn({ err }, 'mail server refused a recipient');
          throw new ApiError(400, 'email_refused', 'That address cannot receive e-mail. Check its spelling.');
        }
        await db.deleteFrom('signInLinks').where('codeHash', '=', hashCode(email, code)).execute();
        await refund();
        const message = 'The e-mail could not be sent. Try again in a moment.';
        throw Object.assign(new ApiError(503, 'mail_unavailable', message), { cause: err });
      }
    },

    /** `caller` is the session that the proof comes from, if any. */
    async redeem(caller: Caller | undefined, proof: LinkProof, address: string): Promise<Tokens> {
      if (hasToken(proof)) {
        const refusal = new ApiError(
          400,
          'invalid_link',
          'This link has expired or was used. Ask for a new one.',
        );
        return signIn(caller, { tokenHash: digest(proof.token) }, refusal);
      }

      const email = normaliseEmail(proof.email);
      const refund = await limiter.take('tries', wrongCodes(email, address));
      const codeHash = hashCode(email, proof.code.normalize('NFKC').replace(/\D/g, ''));
      const refusal = new ApiError(400, 'invalid_code', 'That code is wrong or has expired');
      const tokens = await signIn(caller, { email, codeHash }, refusal);
      await refund();
      return tokens;
    },
  };
}
