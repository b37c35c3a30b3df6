import { lazy } from '@skinscan/domain/lazy';
import type { Launch } from './launch';
import { createStorage } from './storage';

const TAB_LOCK = 'skinscan-tab';

/** The browser lets one tab at a time open the app's files, so tabs take turns through a lock. */
export const launch = lazy(async (): Promise<Launch> => {
  if (!window.isSecureContext)
    throw new Error(
      'Browsers allow the camera and offline storage only over HTTPS. Open this address with https://.',
    );

  createStorage();
  const channel = new BroadcastChannel(TAB_LOCK);
  const hold = (options: LockOptions) =>
    new Promise<boolean>((resolve) => {
      navigator.locks
        .request(TAB_LOCK, options, () => {
          // Reloading lets go of the files and the lock together.
          channel.onmessage = () => window.location.reload();
          resolve(true);
          return new Promise(() => undefined);
        })
        .catch(() => resolve(false));
    });

  // After a reload the lock comes free a moment late.
  if (await hold({ signal: AbortSignal.timeout(1500) })) return { state: 'ready' };
  return {
    state: 'open elsewhere',
    async takeOver() {
      const held = hold({});
      channel.postMessage('take over');
      await held;
    },
  };
});
