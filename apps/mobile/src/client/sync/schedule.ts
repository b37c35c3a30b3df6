import type { Network } from '../ports.ts';
import type { RecordsView } from '../records.ts';

const POLL_MS = 60_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface Timers {
  /** Returns the way to cancel. */
  after(ms: number, callback: () => void): () => void;
  /** From 0 to 1, for jitter. */
  random(): number;
}

export const realTimers: Timers = {
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
  random: Math.random,
};

interface Options {
  /** Takes the number of attempts that have failed in a row. */
  attempt(failures: number): Promise<void>;
  onStatus(status: RecordsView['status']): void;
  network: Network;
  timers: Timers;
}

/**
 * Decides when to sync: one attempt at a time, and after a failure again for ever, less and less often.
 * The first attempt is the caller's to start.
 */
export function scheduleSync({ attempt, onStatus, network, timers }: Options) {
  let failures = 0;
  let stopped = false;
  let cancelTimer = () => {};
  let running: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;

  async function run() {
    waiting = null;
    if (stopped) return;
    cancelTimer();
    failures = await attempt(failures).then(
      () => 0,
      () => failures + 1,
    );
    if (stopped) return;
    onStatus(failures === 0 ? 'synced' : network.isOnline() ? 'retrying' : 'offline');
    const wait = failures === 0 ? POLL_MS : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
    // The timer runs offline too, since a device can be wrong about that.
    cancelTimer = timers.after(wait * (0.5 + timers.random() / 2), () => void now());
  }

  /** An attempt under way may have missed the caller's edit, so callers share the next one. */
  function now(): Promise<void> {
    return (waiting ??= running = running.then(run, run));
  }

  function ifOnline() {
    if (stopped) return;
    if (network.isOnline()) void now();
    else onStatus('offline');
  }

  const stopListening = network.onChange(ifOnline);
  cancelTimer = timers.after(POLL_MS, () => void now());

  return {
    now,
    ifOnline,
    async stop() {
      stopped = true;
      stopListening();
      cancelTimer();
      await running;
    },
  };
}
