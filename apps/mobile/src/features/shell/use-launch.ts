import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { toast } from 'sonner-native';
import { createClient, type Client } from '@/client/client';
import type { Notice } from '@/client/notices';
import { launch } from '@/platform/launch';
import { createPorts } from '@/platform/ports';

type Launched =
  | { state: 'starting' }
  | { state: 'ready'; client: Client }
  | { state: 'open elsewhere'; takeOver(): void }
  | { state: 'failed'; error: unknown };

function showNotice({ tone, message, barcode }: Notice) {
  const action = barcode
    ? { label: 'Open', onClick: () => router.navigate(`/product/${barcode}`) }
    : undefined;
  toast[tone](message, { action, duration: 8000 });
}

/** Makes the app's one client, and opens the stored session. */
export function useLaunch(): Launched {
  const [launched, setLaunched] = useState<Launched>({ state: 'starting' });

  useEffect(() => {
    let client: Client | undefined;
    const fail = (error: unknown) => setLaunched({ state: 'failed', error });

    async function open() {
      client = createClient(createPorts(), showNotice);
      await client.start();
      setLaunched({ state: 'ready', client });
    }

    launch()
      .then((result) => {
        if (result.state === 'ready') return open();
        return setLaunched({
          state: result.state,
          takeOver: () => void result.takeOver().then(open).catch(fail),
        });
      })
      .catch(fail);
    return () => void client?.close();
  }, []);

  return launched;
}
