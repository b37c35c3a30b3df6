import type { Notify } from '../notices.ts';
import type { Records } from '../records.ts';

/** Tells the user when edits that had to wait have reached the server. Returns the way to stop. */
export function announceCatchingUp({ store }: Pick<Records, 'store'>, notify: Notify) {
  let hadToWait = false;
  return store.subscribe(({ status, unsent }) => {
    if (unsent > 0) hadToWait ||= status === 'offline' || status === 'retrying';
    else if (hadToWait) {
      hadToWait = false;
      notify({ tone: 'success', message: 'Back in sync' });
    }
  });
}
