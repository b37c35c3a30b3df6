import type { Files } from '@/client/photos/ports';

function unlessMissing(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

async function folderAt(names: string[], create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function locate(path: string, create = false) {
  const names = path.split('/');
  const name = names.pop() ?? '';
  return { folder: await folderAt(names, create), name };
}

async function fileAt(path: string) {
  const { folder, name } = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

const remove = (path: string) =>
  locate(path)
    .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
    .catch(unlessMissing);

/** Files in the origin's private file system. */
export const files: Files = {
  async names(path) {
    const folder = await folderAt(path.split('/')).catch(unlessMissing);
    const handles = folder ? await Array.fromAsync(folder.values()) : [];
    const found = await Promise.all(handles.map((handle) => (handle as FileSystemFileHandle).getFile()));
    // A file's bytes arrive all at once, but its name comes first, so a tab closed in between leaves it empty.
    await Promise.all(found.map(({ name, size }) => size === 0 && folder?.removeEntry(name)));
    return found.filter(({ size }) => size > 0).map(({ name }) => name);
  },
  read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  async write(path, bytes) {
    const { folder, name } = await locate(path, true);
    const writer = await (await folder.getFileHandle(name, { create: true })).createWritable();
    await writer.write(bytes as Uint8Array<ArrayBuffer>);
    await writer.close();
  },
  remove,
  removeFolder: remove,
  async address(path) {
    const uri = URL.createObjectURL(await fileAt(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
