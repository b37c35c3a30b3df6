import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { ProfileAnswers } from '@skinscan/domain/schemas/profile';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fakeCamera } from './camera.ts';
import { launchOptions } from './chromium.ts';
import { serveInScratchFolder } from './server.ts';
import { createUser, openAs, type BrowserUser } from './user.ts';

const cameraFile = join(tmpdir(), `skinscan-camera-${process.pid}.y4m`);
const PRODUCT_IMAGE =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 4"><path fill="#ccc" d="M0 0h4v4H0z"/><path fill="#888" d="M1.3 1h1.4v2.5H1.3zM1.6.5h.8V1h-.8z"/></svg>';

/** Stubs product images, and lists every other request that would leave this machine, and every crash. */
export async function watchForFaults(context: BrowserContext) {
  const faults: string[] = [];
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  await context.route(
    (url) => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
    (route) => {
      if (route.request().resourceType() === 'image')
        return route.fulfill({ contentType: 'image/svg+xml', body: PRODUCT_IMAGE });
      faults.push(`Left loopback: ${route.request().url()}`);
      return route.abort();
    },
  );
  // The page's content security policy stops such a request before it can be routed.
  context.on('console', (message) => {
    if (/Connecting to .* violates|Refused to (connect|load)/.test(message.text()))
      faults.push(message.text());
  });
  return faults;
}

interface TestFixtures {
  camera: ReturnType<typeof fakeCamera>;
  /** Makes an account with a profile (dry skin and aging, unless given) and opens the app as that user. */
  signIn(answers?: Partial<ProfileAnswers>, path?: string): Promise<BrowserUser>;
}

interface WorkerFixtures {
  /** Settings for the server, such as CATALOGUE_SOURCE. Set with `test.use` at the top of a file. */
  serverSettings: Record<string, string>;
  server: Awaited<ReturnType<typeof serveInScratchFolder>>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  launchOptions: [({}, provide) => provide(launchOptions(cameraFile)), { scope: 'worker' }],
  serverSettings: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverSettings }, provide) => {
      const server = await serveInScratchFolder(serverSettings);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  permissions: ['camera'],
  context: async ({ context }, provide) => {
    const faults = await watchForFaults(context);
    await provide(context);
    expect(faults).toEqual([]);
  },
  camera: [
    async ({}, provide) => {
      const camera = fakeCamera(cameraFile);
      await camera.showNothing();
      await provide(camera);
      rmSync(cameraFile);
    },
    { auto: true },
  ],
  signIn: ({ page, server }, provide) =>
    provide(async (answers, path) => {
      const user = await createUser(server.url, answers);
      await openAs(page, server.url, user, path);
      return user;
    }),
});

export { expect };
