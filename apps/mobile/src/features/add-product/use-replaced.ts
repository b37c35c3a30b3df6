import { parseBarcode } from '@skinscan/domain/barcodes/parse-barcode';
import { useMemo } from 'react';
import { useProducts } from '@/features/product/use-products';

/** The product on this phone whose place a new one with this barcode would take. */
export function useReplaced(barcode = '') {
  const id = parseBarcode(barcode)?.keys[0];
  const products = useProducts(useMemo(() => (id ? [id] : []), [id]));
  return id ? products?.get(id) : undefined;
}
