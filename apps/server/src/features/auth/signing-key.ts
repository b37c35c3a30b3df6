import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { usesPostgres } from '../../database/database.ts';
import { OperatorError } from '../../operator-error.ts';
import type { Settings } from '../../settings.ts';
import { randomToken } from './secrets.ts';

/** The setting, or else a key made on first start that only the server's own user can read. */
export async function loadSigningKey(settings: Settings): Promise<Buffer> {
  if (settings.signingKey) return Buffer.from(settings.signingKey);
  if (usesPostgres(settings)) {
    throw new OperatorError(
      'DATABASE_URL is set, so set SIGNING_KEY too, the same on every instance: try `openssl rand -hex 32`.',
    );
  }

  const path = join(settings.dataDir, 'signing.key');
  if (!existsSync(path)) {
    await writeFile(`${path}.new`, randomToken(), { mode: 0o600, flush: true });
    await rename(`${path}.new`, path);
  }
  const key = await readFile(path);
  if (key.length < 32) throw new OperatorError(`${path} is damaged. Delete it, and a new key will be made.`);
  return key;
}
