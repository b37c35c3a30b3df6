import type { Client } from './client.ts';
import type { Notice, Notify } from './notices.ts';

/**
 * The screens and a background task can run at once in one process. Two clients there would each replay the
 * outbox and rotate the tokens, so they borrow the same one, which is open for as long as either needs it.
 */
export function shareClient(create: (notify: Notify) => Client) {
  const unheard: Notice[] = [];
  let listener: Notify | undefined;
  let opened: Promise<Client> | undefined;
  let closed: Promise<unknown> = Promise.resolve();
  let borrowers = 0;

  async function open() {
    await closed;
    const client = create((notice) => (listener ? listener(notice) : void unheard.push(notice)));
    await client.start();
    return client;
  }

  /** A borrower with a screen passes `notify`, and first hears what happened while there was none. */
  return function borrow(notify?: Notify) {
    borrowers++;
    const client = (opened ??= open());
    if (notify) {
      listener = notify;
      for (const notice of unheard.splice(0)) notify(notice);
    }

    async function giveBack() {
      if (listener === notify) listener = undefined;
      if (--borrowers > 0) return;
      opened = undefined;
      await (closed = client.then(({ close }) => close()).catch(() => undefined));
    }
    return { client, giveBack };
  };
}
