import { RefreshRequest, SignIn, SignUp, Tokens } from '@skinscan/domain/schemas/auth';
import type { Api } from '../../http/route.ts';
import type { AuthService } from './service.ts';

export function authRoutes(api: Api, { passwords, sessions }: AuthService) {
  api.post(
    '/auth/signup',
    { summary: 'Create an account', auth: 'none', body: SignUp, response: Tokens, status: 201 },
    ({ body }) => passwords.signUp(body),
  );
  api.post(
    '/auth/signin',
    { summary: 'Sign in with a password', auth: 'none', body: SignIn, response: Tokens },
    ({ body }) => passwords.signIn(body),
  );
  api.post(
    '/auth/refresh',
    { summary: 'Trade a refresh token for new tokens', auth: 'none', body: RefreshRequest, response: Tokens },
    ({ body }) => sessions.refresh(body.refreshToken),
  );
  api.post('/auth/signout', { summary: 'End a session', auth: 'none', body: RefreshRequest }, ({ body }) =>
    sessions.signOut(body.refreshToken),
  );
}
