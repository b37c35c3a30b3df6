import { createApp } from './app.ts';
import { openContext, type ContextOptions } from './context.ts';
import { listen } from './http/listen.ts';
import { schedule } from './jobs.ts';
import type { Settings } from './settings.ts';

export async function startServer(settings: Settings, options?: ContextOptions) {
  const context = await openContext(settings, options);
  try {
    const app = await createApp(context);
    for (const job of app.jobs) schedule(context, job);
    return { ...app, context, url: await listen(app.hono, context), close: context.close };
  } catch (error) {
    await context.close();
    throw error;
  }
}
