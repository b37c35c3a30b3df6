import { mkdir, mkdtemp, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { FORMAT_VERSION } from '../format.ts';
import { catalogueRoot, filesIn, findInstalled, pointerPath, type Pointer } from './installed.ts';

const BUILD = 'build-';
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

async function flush(path: string) {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

/** A recent folder that the pointer does not name may belong to another import that is still running. */
async function removeOldBuilds(root: string, { folder, replaced }: Pointer, outdated: string | undefined) {
  for (const name of await readdir(root)) {
    if (name === folder || name === replaced || !name.startsWith(BUILD)) continue;
    const path = join(root, name);
    if (name === outdated || Date.now() - (await stat(path)).mtimeMs > ABANDONED_AFTER_MS) {
      await rm(path, { recursive: true, force: true });
    }
  }
}

/** Runs `build` in a folder of its own, and makes it the catalogue only once it is whole and on disk. */
export async function installBuild<Built extends Pick<Pointer, 'info' | 'packInfo'>>(
  dataDir: string,
  source: string,
  build: (folder: string) => Promise<Built>,
) {
  const root = catalogueRoot(dataDir);
  await mkdir(root, { recursive: true });
  const path = await mkdtemp(join(root, BUILD));
  try {
    const built = await build(path);
    await Promise.all(Object.values(filesIn(path)).map(flush));

    const previous = await findInstalled(dataDir);
    const { info, packInfo } = built;
    const pointer: Pointer = {
      format: FORMAT_VERSION,
      folder: basename(path),
      replaced: previous?.folder,
      info,
      packInfo,
      source,
    };
    await writeFile(join(path, 'pointer.json'), JSON.stringify(pointer, null, 2), { flush: true });
    await rename(join(path, 'pointer.json'), pointerPath(dataDir));
    // The import has succeeded by now, and a later one clears whatever this leaves.
    await removeOldBuilds(root, pointer, previous?.replaced).catch(() => {});
    return { built, installed: { ...pointer, ...filesIn(path) } };
  } catch (error) {
    await rm(path, { recursive: true, force: true });
    throw error;
  }
}
