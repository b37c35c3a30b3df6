import { Email } from '@skinscan/domain/schemas/auth';
import { openContext } from '../context.ts';
import { createLink, LINK_MINUTES } from '../features/auth/link-store.ts';
import { findUserByEmail, normaliseEmail } from '../features/auth/users.ts';
import { httpOrigin } from '../http/listen.ts';
import { OperatorError } from '../operator-error.ts';
import { readSettings } from '../settings.ts';

/** Prints the link alone on standard output, so that it can be piped. */
export async function printSignInLink(typedEmail: string) {
  if (!Email.allows(typedEmail)) throw new OperatorError('Give an e-mail address like name@example.com.');
  const email = normaliseEmail(typedEmail);
  const settings = readSettings(process.env);
  await using context = await openContext(settings);

  const baseUrl = settings.publicUrl ?? httpOrigin(settings.host, settings.port);
  console.log(await createLink(context.db, { email, codeHash: null, baseUrl, now: context.now() }));
  const isNew = (await findUserByEmail(context.db, email)) === undefined;
  console.error(
    `It works once, for ${LINK_MINUTES} minutes.${isNew ? ' That address has no account yet, so it will make one.' : ''}`,
  );
}
