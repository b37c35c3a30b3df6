import { mkdir, mkdtemp, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { FORMAT_VERSION } from '../format.ts';
import { catalogueRoot, filesIn, findInstalled, pointerPath, type Pointer } from './installed.ts';

const BUILDING = 'building-';
const BUILT = 'built-';
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

async function flush(path: string) {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

/** The build just replaced is kept, since a running server may not have let go of it yet. */
async function removeOldBuilds(root: string, keep: readonly (string | undefined)[]) {
  for (const name of await readdir(root)) {
    const path = join(root, name);
    const isAbandoned =
      name.startsWith(BUILDING) && Date.now() - (await stat(path)).mtimeMs > ABANDONED_AFTER_MS;
    if (isAbandoned || (name.startsWith(BUILT) && !keep.includes(name)))
      await rm(path, { recursive: true, force: true });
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
  const scratch = await mkdtemp(join(root, BUILDING));
  try {
    const built = await build(scratch);
    const { info, packInfo } = built;
    const folder = basename(scratch).replace(BUILDING, BUILT);
    const pointer: Pointer = {
      format: FORMAT_VERSION,
      folder,
      info,
      packInfo,
      source,
      importedAt: info.builtAt,
    };
    await Promise.all(Object.values(filesIn(scratch)).map(flush));
    await writeFile(join(scratch, 'pointer.json'), JSON.stringify(pointer, null, 2), { flush: true });

    const previous = await findInstalled(dataDir);
    await rename(scratch, join(root, folder));
    await rename(join(root, folder, 'pointer.json'), pointerPath(dataDir));
    // The import has succeeded by now, and the next one clears whatever this leaves.
    await removeOldBuilds(root, [folder, previous?.folder]).catch(() => {});
    return { built, installed: { ...pointer, ...filesIn(join(root, folder)) } };
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
