import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../../../apps/server/src/testing/command.ts';

/** `skinscan serve` on a free port, with a data folder that goes when it stops. */
export async function serveInScratchFolder(env: Record<string, string> = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'skinscan-browser-'));
  const server = await spawnServer({ PORT: '0', DATA_DIR: dataDir, ...env });
  return {
    url: server.url,
    dataDir,
    async stop() {
      await server.stop('SIGKILL');
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
