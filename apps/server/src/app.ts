import { Hono } from 'hono';
import type { Context } from './context.ts';
import { authRoutes } from './features/auth/routes.ts';
import { createAuthService } from './features/auth/service.ts';
import { healthRoutes } from './features/health/routes.ts';
import { mountApi, unknownRoute } from './http/api.ts';
import { webApp } from './http/web-app.ts';
import type { Job } from './jobs.ts';

/** Puts the features together: the API under `/api`, and the web app everywhere else. */
export async function createApp(context: Context) {
  const hono = new Hono();
  const jobs: Job[] = [];

  const auth = await createAuthService(context);
  const api = mountApi(hono, context, auth.sessions.authenticate);
  authRoutes(api, auth);

  healthRoutes(api, context, () => ({ products: 0, sample: true, version: '', builtAt: '' }));

  const web = webApp(context.settings);
  hono.notFound((c) => (/^\/api(\/|$)/.test(c.req.path) ? unknownRoute() : web.fetch(c.req.raw, c.env)));
  return { hono, jobs, services: { auth } };
}
