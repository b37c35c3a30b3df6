import type { StoreApi } from 'zustand/vanilla';
import { takeTurns } from '../take-turns.ts';
import type { PhotoPorts } from './ports.ts';
import { needsSending, type Uploads } from './uploads.ts';

/** Asks the system for background time only while a photo could use it. Returns the way to stop asking. */
export function wakeWhileUnsent(uploads: StoreApi<Uploads>, { wakeForUploads }: PhotoPorts) {
  let asked: boolean | undefined;
  const inTurn = takeTurns();

  const unsubscribe = uploads.subscribe((all) => {
    const wanted = Object.values(all).some(needsSending);
    if (wanted === asked) return;
    asked = wanted;
    // Where the system refuses, uploads carry on whenever the app is open.
    inTurn(() => wakeForUploads(wanted)).catch(() => undefined);
  });

  return () => {
    unsubscribe();
    return inTurn(async () => {});
  };
}
