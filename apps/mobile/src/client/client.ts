import { Tokens, type Credentials, type LinkProof } from '@skinscan/domain/schemas/auth';
import { createStore } from 'zustand/vanilla';
import { openAccount, wipeAccount, type Account } from './account.ts';
import { ApiError, createApi } from './api.ts';
import { openPhoneCatalogue } from './catalogue/phone-catalogue.ts';
import type { Notify } from './notices.ts';
import type { Ports } from './ports.ts';
import {
  forgetTokens,
  openSession,
  storedTokens,
  storeTokens,
  type Session,
  type SessionEnd,
} from './session.ts';

/** Names a user whose data must go, so that a wipe cut short by a crash is finished at the next start. */
const WIPE_KEY = 'wipe';
const MAIL_TIMEOUT_MS = 30_000;
const CATALOGUE_CHECK_MS = 5 * 60_000;

export type ClientView =
  | { phase: 'starting' }
  | { phase: 'signed out'; ended?: SessionEnd }
  | { phase: 'signed in'; account: Account }
  | { phase: 'failed'; error: unknown };

/** The app without React: who is signed in, and what the phone holds for them. */
export function createClient(ports: Ports, notify: Notify) {
  const store = createStore<ClientView>(() => ({ phase: 'starting' }));
  const publicApi = createApi(ports);
  const catalogue = openPhoneCatalogue(ports, publicApi);
  let active: { session: Session; account: Account } | null = null;
  let last: Promise<void> = Promise.resolve();

  /** Changes of user happen one at a time. */
  const inTurn = (change: () => Promise<ClientView | undefined>) =>
    (last = last.then(change).then(
      (view) => view && store.setState(view, true),
      (error: unknown) => store.setState({ phase: 'failed', error }, true),
    ));

  async function enter(tokens: Tokens): Promise<ClientView> {
    const session = openSession(
      ports,
      tokens,
      (ended) => void inTurn(async () => (active?.session === session ? leave(ended) : undefined)),
    );
    const account = await openAccount({ ports, user: tokens.user, api: session.api, catalogue, notify });
    active = { session, account };
    return { phase: 'signed in', account };
  }

  async function closeAccount() {
    const closing = active;
    active = null;
    store.setState({ phase: 'starting' }, true);
    closing?.session.abandon();
    await closing?.account.close();
  }

  /** A session that merely expired keeps its data, unsent edits included, for the next sign-in. */
  async function leave(ended?: SessionEnd): Promise<ClientView> {
    if (active && ended !== 'expired') await ports.secrets.set(WIPE_KEY, active.session.user.id);
    await active?.session.signOut();
    await closeAccount();
    await finishWipe();
    return signedOut(ended);
  }

  /** Every start without a user comes here too, so a cancellation that fails is tried again. */
  async function signedOut(ended?: SessionEnd): Promise<ClientView> {
    await ports.notifications?.replaceAll([]).catch(() => undefined);
    return { phase: 'signed out', ended };
  }

  async function finishWipe() {
    const userId = await ports.secrets.get(WIPE_KEY);
    if (userId === null) return;
    await forgetTokens(ports);
    await wipeAccount(ports, userId);
    await ports.secrets.remove(WIPE_KEY);
  }

  const start = () =>
    inTurn(async () => {
      await finishWipe();
      const tokens = await storedTokens(ports);
      return tokens ? enter(tokens) : signedOut();
    }).then(() => ports.afterPaint(checkCatalogue));

  /** Signs in with tokens from any source, in place of whoever is signed in. */
  const signInWith = (tokens: Tokens) =>
    inTurn(async () => {
      await active?.session.signOut();
      if (active) await closeAccount();
      await storeTokens(ports, tokens);
      return enter(tokens);
    });

  async function signInAt(path: string, json: Credentials | LinkProof, api = publicApi) {
    const tokens = await api.json('post', path, Tokens, { json }).catch((error: unknown) => {
      if (error instanceof ApiError && error.status !== undefined && error.status < 500) throw error;
      throw new ApiError('unreachable', 'Can’t reach sign-in, try again');
    });
    await signInWith(tokens);
  }

  let isClosed = false;
  const checkCatalogue = () => void (isClosed || catalogue.update());
  const stopListening = ports.network.onChange(checkCatalogue);
  const timer = setInterval(checkCatalogue, CATALOGUE_CHECK_MS);

  return {
    store,
    ports,
    catalogue,
    publicApi,
    /** Opens the stored session without waiting for the network. It can be called again after a failure. */
    start,
    signUp: (credentials: Credentials) => signInAt('auth/signup', credentials),
    signIn: (credentials: Credentials) => signInAt('auth/signin', credentials),
    requestLink: (email: string) =>
      publicApi.send('post', 'auth/link', { json: { email }, timeoutMs: MAIL_TIMEOUT_MS }),
    /** Sent from the current session if there is one: that tells the server that its password is the mailbox owner's. */
    redeemLink: (proof: LinkProof) => signInAt('auth/link/redeem', proof, active?.session.api),
    /** Leaves nothing of the user on the phone. Ask first if the account has unsent work. */
    signOut: (ended?: 'deleted') => inTurn(() => leave(ended)),

    async close() {
      isClosed = true;
      stopListening();
      clearInterval(timer);
      await last;
      await Promise.all([closeAccount(), catalogue.close()]);
    },
  };
}
export type Client = ReturnType<typeof createClient>;
