import {
  LinkProof,
  LinkRequest,
  PasswordChange,
  RefreshRequest,
  SignIn,
  SignUp,
  Tokens,
} from '@skinscan/domain/schemas/auth';
import type { Api } from '../../http/route.ts';
import type { AuthService } from './service.ts';

export function authRoutes(api: Api, { links, passwords, sessions }: AuthService) {
  api.post(
    '/auth/signup',
    { summary: 'Create an account', auth: 'none', body: SignUp, response: Tokens, status: 201 },
    ({ body, address }) => passwords.signUp(body, address()),
  );
  api.post(
    '/auth/signin',
    { summary: 'Sign in with a password', auth: 'none', body: SignIn, response: Tokens },
    ({ body, address }) => passwords.signIn(body, address()),
  );
  api.post(
    '/auth/refresh',
    { summary: 'Trade a refresh token for new tokens', auth: 'none', body: RefreshRequest, response: Tokens },
    ({ body }) => sessions.refresh(body.refreshToken),
  );
  api.post('/auth/signout', { summary: 'End a session', auth: 'none', body: RefreshRequest }, ({ body }) =>
    sessions.signOut(body.refreshToken),
  );
  api.post(
    '/auth/link',
    { summary: 'Send a sign-in link and code', auth: 'none', body: LinkRequest },
    ({ body, address }) => links.send(body.email, address()),
  );
  api.post(
    '/auth/link/redeem',
    { summary: 'Sign in or up with a link or code', auth: 'optional', body: LinkProof, response: Tokens },
    ({ caller, body, address }) => links.redeem(caller, body, address()),
  );
  api.put(
    '/auth/password',
    { summary: 'Set a password and end the other sessions', body: PasswordChange },
    ({ caller, body }) => passwords.change(caller, body),
  );
}
