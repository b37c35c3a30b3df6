import { parseBarcode } from '@skinscan/domain/barcodes/parse-barcode';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';
import type { Scan } from '@/client/products/scans';
import { useAccount } from '@/features/account/context';
import { ProductRow } from '@/features/product/product-row';
import { useProducts } from '@/features/product/use-products';
import { Button, IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { useColours } from '@/ui/theme';

const SHOWN_AT_FIRST = 3;

const idsFor = ({ code, productId }: Scan) => (productId ? [productId] : (parseBarcode(code)?.keys ?? []));

/** Each scan with its product: the one found, or one that the user or a newer catalogue has added since. */
export function useScannedProducts() {
  // A new scan's own page is drawn first.
  const scans = useDeferredValue(useStore(useAccount().scans.store));
  const products = useProducts(useMemo(() => scans.flatMap(idsFor), [scans]));
  if (!products) return [];
  return scans
    .map((scan) => ({
      scan,
      product: idsFor(scan)
        .map((id) => products.get(id))
        .find(Boolean),
    }))
    .filter(
      ({ product }, index, all) => !product || all.findIndex((other) => other.product === product) === index,
    );
}

export function RecentScans() {
  const scanned = useScannedProducts();
  const [showsAll, setShowsAll] = useState(false);
  if (scanned.length === 0) return null;

  // A scan that waits for an answer is never folded away.
  const first = scanned.filter(({ scan }, index) => index < SHOWN_AT_FIRST || scan.status === 'queued');
  const toggle = first.length < scanned.length && (
    <Button
      kind="link"
      label={showsAll ? 'Show fewer' : `Show all ${scanned.length}`}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  return (
    <Section title="Recent scans" aside={toggle}>
      {(showsAll ? scanned : first).map(({ scan, product }) =>
        product ? (
          <ProductRow key={scan.code} product={product} />
        ) : (
          <BarcodeRow key={scan.code} scan={scan} />
        ),
      )}
    </Section>
  );
}

const WITHOUT_PRODUCT = {
  queued: { icon: 'cloud-clock-outline', title: 'Will look up when online', next: '' },
  'not found': { icon: 'barcode-off', title: 'Product not found', next: ' · Add it yourself' },
  // It has since left the catalogue, or the user has deleted it.
  found: { icon: 'barcode', title: 'Scanned barcode', next: ' · Look it up' },
} as const;

function BarcodeRow({ scan: { code, status } }: { scan: Scan }) {
  const { scans } = useAccount();
  const { icon, title, next } = WITHOUT_PRODUCT[status];
  const remove = () => scans.remove(code).catch(() => toast.error('That scan was not removed. Try again.'));
  return (
    <Row
      title={title}
      detail={code + next}
      leading={
        <View style={[styles.tile, { backgroundColor: useColours().wash }]}>
          <Icon name={icon} size={26} colour="muted" />
        </View>
      }
      onPress={() => router.push(`/product/${code}`)}
      action={
        <IconButton icon="close" colour="muted" label={`Remove the scan of ${code}`} onPress={remove} />
      }
    />
  );
}

const styles = StyleSheet.create({
  tile: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center' },
});
