import { parseBarcode } from '@skinscan/domain/barcodes/parse-barcode';
import { Uuid } from '@skinscan/domain/schemas/text';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { LookUp } from '@/client/products/products';
import { isAnswer } from '@/client/products/scan-queue';
import { useAccount, useUserState } from '@/features/account/context';
import { useCatalogueVersion } from './use-products';

/** `code` is a barcode's digits or a product's id. The result follows the user's edits and the scan queue. */
export function useLookUp(code: string, isScan: boolean) {
  const { scanQueue, scans } = useAccount();
  const barcode = useMemo(() => parseBarcode(code), [code]);
  const ownProducts = useUserState((state) => state.ownProducts);
  const own = (barcode?.keys ?? (Uuid.allows(code) ? [code] : []))
    .map((key) => ownProducts[key])
    .find(Boolean);

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['look-up', code, own !== undefined, useCatalogueVersion()],
    queryFn: async (): Promise<LookUp> =>
      barcode ? scanQueue.lookUp(barcode, isScan) : { outcome: 'not found' },
    placeholderData: (previous, query) =>
      query?.queryKey[1] === code && query.queryKey[2] === false ? previous : undefined,
    gcTime: 0,
  });

  const isResolved = useStore(scans.store, (all) =>
    all.some((scan) => scan.code === barcode?.digits && scan.status !== 'queued'),
  );
  const isWaiting = data !== undefined && !isAnswer(data);
  useEffect(() => {
    if (isWaiting && isResolved) void refetch();
  }, [isWaiting, isResolved, refetch]);

  const overlay = own ?? (data?.outcome === 'found' ? ownProducts[data.product.id] : undefined);
  const result: LookUp | undefined = overlay ? { outcome: 'found', product: overlay } : data;
  return { barcode, result, isError, isFetching, retry: () => void refetch() };
}
