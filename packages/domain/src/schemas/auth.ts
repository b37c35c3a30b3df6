import { type } from 'arktype';
import { Instant, Uuid, requiredText, text } from './text.ts';

export const MIN_PASSWORD_LENGTH = 8;

export const Email = text(254).narrow(
  (value, ctx) =>
    /^[^\s@<>,;:"()[\]\\]+@[^\s@<>,;:"()[\]\\.]+(\.[^\s@<>,;:"()[\]\\.]+)+$/.test(value.trim()) ||
    ctx.reject({ message: 'Enter an e-mail address like name@example.com' }),
);

const NewPassword = text(200).atLeastLength({
  rule: MIN_PASSWORD_LENGTH,
  meta: { message: `Use at least ${MIN_PASSWORD_LENGTH} characters` },
});

export const SignUp = type({ email: Email, password: NewPassword });
export const SignIn = type({ email: Email, password: requiredText(200, 'Enter your password') });
export type Credentials = typeof SignIn.infer;

export const RefreshRequest = type({ refreshToken: text(2000) });

export const LINK_CODE_LENGTH = 6;
export const LinkRequest = type({ email: Email });
export const LinkCode = type({ email: Email, code: requiredText(20, 'Enter the code from the e-mail') });
export const LinkProof = type({ token: text(200) }).or(LinkCode);
export type LinkProof = typeof LinkProof.infer;

/** `currentPassword` is not needed in a session that came from a recent link. */
export const PasswordChange = type({ password: NewPassword, 'currentPassword?': text(200) });
export type PasswordChange = typeof PasswordChange.infer;

export const User = type({ id: Uuid, email: 'string', createdAt: Instant });
export type User = typeof User.infer;

export const Tokens = type({ accessToken: 'string', refreshToken: 'string', user: User });
export type Tokens = typeof Tokens.infer;

export const ErrorBody = type({ error: { code: 'string', message: 'string' } });
export type ErrorBody = typeof ErrorBody.infer;
