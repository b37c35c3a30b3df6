import type { Catalogue, CatalogueInfo } from '@skinscan/catalogue/catalogue';
import { openCatalogue } from '@skinscan/catalogue/open-catalogue';
import { Health } from '@skinscan/domain/schemas/health';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../api.ts';
import type { Ports } from '../ports.ts';

export interface CatalogueView {
  /** Null while the phone has no pack. */
  info: CatalogueInfo | null;
  updating: boolean;
  /** The server's last answer about itself. */
  health: Health | null;
}

interface OpenPack {
  name: string;
  catalogue: Catalogue;
  reads: Set<Promise<unknown>>;
}

type Age = Pick<CatalogueInfo, 'builtAt' | 'sample'>;

/** A real catalogue beats the samples whatever their dates. */
const supersedes = (next: Age, held: Age | undefined) =>
  !held || (next.sample === held.sample ? next.builtAt > held.builtAt : held.sample);

const isDamage = (error: unknown) => /malformed|corrupt|not a database/i.test(String(error));

/** The pack on this phone, which all its users share. It is replaced when the app or the server has a newer one. */
export function openPhoneCatalogue({ packs, serverUrl, newId }: Ports, api: Api) {
  const store = createStore<CatalogueView>(() => ({ info: null, updating: false, health: null }));
  let current: OpenPack | null = null;
  let updating: Promise<void> | null = null;

  async function replaceCurrent(next: OpenPack | null) {
    const old = current;
    current = next;
    store.setState({ info: next?.catalogue.info ?? null });
    if (!old) return;
    await Promise.allSettled(old.reads);
    await old.catalogue.close();
    await packs.remove(old.name);
  }

  /** Takes the file into use if it opens and is the newest, and otherwise deletes it. */
  async function consider(name: string) {
    const sql = await packs.open(name).catch(() => null);
    const catalogue = sql && (await openCatalogue(sql).catch(() => null));
    if (catalogue && supersedes(catalogue.info, current?.catalogue.info))
      return replaceCurrent({ name, catalogue, reads: new Set() });
    await sql?.close();
    await packs.remove(name);
  }

  async function install(put: (name: string) => Promise<void>) {
    const name = `pack-${newId()}.db`;
    await put(name);
    await consider(name);
  }

  async function loadFromDevice() {
    for (const name of await packs.names()) if (name !== current?.name) await consider(name);
    const { bundled } = packs;
    if (bundled && supersedes(bundled, current?.catalogue.info)) await install(bundled.install);
  }

  async function updateFromServer() {
    await loaded;
    const health = await api.json('get', 'health', Health);
    store.setState({ health });
    const held = current?.catalogue.info;
    if (health.catalogue.version === held?.version || !supersedes(health.catalogue, held)) return;
    store.setState({ updating: true });
    await install((name) => packs.download(`${serverUrl}/api/catalogue/pack`, name));
  }

  // With no pack, look-ups go to the server, and the next update tries again.
  let loaded = loadFromDevice().catch(() => undefined);

  const update = () =>
    (updating ??= updateFromServer()
      .catch(() => undefined)
      .finally(() => {
        updating = null;
        store.setState({ updating: false });
      }));

  /** Resolves to undefined where the phone has no pack. A damaged one is thrown away and fetched again. */
  async function read<Result>(query: (catalogue: Catalogue) => Promise<Result>): Promise<Result | undefined> {
    await loaded;
    const pack = current;
    if (!pack) return undefined;
    const result = query(pack.catalogue);
    pack.reads.add(result);
    try {
      return await result;
    } catch (error) {
      if (!isDamage(error)) throw error;
      if (pack === current) {
        loaded = replaceCurrent(null)
          .then(loadFromDevice)
          .catch(() => undefined);
        void update();
      }
      return undefined;
    } finally {
      pack.reads.delete(result);
    }
  }

  return {
    store,
    read,
    update,
    async close() {
      await Promise.all([loaded, updating]);
      await current?.catalogue.close();
      current = null;
    },
  };
}
export type PhoneCatalogue = ReturnType<typeof openPhoneCatalogue>;
