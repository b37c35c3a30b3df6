import type { Context } from './context.ts';

/** Upkeep. Every instance runs every job, so a job must be safe to run twice, and twice at once. */
export interface Job {
  name: string;
  everyMs: number;
  run(): Promise<unknown>;
}

/** Runs the job now, and again after each pause, until the server closes. A failure waits for the next run. */
export function schedule({ log, onClose }: Context, job: Job) {
  let timer: NodeJS.Timeout | undefined;
  let running = runThenWait();

  async function runThenWait() {
    await job.run().catch((err) => log.error({ err, job: job.name }, 'job failed'));
    timer = setTimeout(() => (running = runThenWait()), job.everyMs).unref();
  }

  onClose(async () => {
    await running;
    clearTimeout(timer);
  });
}
