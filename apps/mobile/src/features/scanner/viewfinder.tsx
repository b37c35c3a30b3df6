import { SYMBOLOGIES } from '@skinscan/domain/barcodes/gtin';
import type { Barcode } from '@skinscan/domain/barcodes/parse-barcode';
import { createReadConfirmer } from '@skinscan/domain/barcodes/read-confirmer';
import { useQuery } from '@tanstack/react-query';
import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLookAhead } from '@/features/product/use-look-up';
import { prepareBarcodeDecoder } from '@/platform/barcode-decoder';
import { Icon } from '@/ui/icon';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { palettes } from '@/ui/theme';

interface Props {
  onBarcode(barcode: Barcode): void;
  onUnavailable(): void;
}

// To iOS a UPC-A is an EAN-13. Asked for both, it reports each frame twice, which would pass for two reads.
const SETTINGS = { barcodeTypes: SYMBOLOGIES.filter((type) => type !== 'upc_a' || Platform.OS !== 'ios') };
// The picture behind these is dark or busy in either theme.
const { signal, ink, ground, scrim } = palettes.dark;

/** Reports one barcode for each time that it is mounted. */
export function Viewfinder({ onBarcode, onUnavailable }: Props) {
  const [torch, setTorch] = useState(false);
  const lookAhead = useLookAhead();
  const [confirm] = useState(() => createReadConfirmer(lookAhead));
  const decoder = useQuery({
    queryKey: ['barcode decoder'],
    queryFn: () => prepareBarcodeDecoder().then(() => true),
    staleTime: Infinity,
  });

  function onRead({ data, type }: BarcodeScanningResult) {
    const barcode = confirm(data, type, Date.now());
    if (!barcode) return;
    Haptics.selectionAsync().catch(() => undefined);
    onBarcode(barcode);
  }

  return (
    <View style={styles.viewfinder}>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={SETTINGS}
        onBarcodeScanned={decoder.isSuccess ? onRead : undefined}
        onMountError={onUnavailable}
      />
      <View style={styles.shade} />
      <View style={styles.middle}>
        <View style={styles.side} />
        <View style={styles.frame} />
        <View style={styles.side} />
      </View>
      <View style={[styles.shade, styles.below]}>
        <Text variant="strong" maxFontSizeMultiplier={1.3} style={styles.hint}>
          {decoder.isError
            ? 'The scanner did not load. Type the barcode instead.'
            : 'Hold the barcode inside the frame'}
        </Text>
      </View>
      <Press
        role="switch"
        aria-label="Torch"
        aria-checked={torch}
        onPress={() => setTorch(!torch)}
        style={[styles.torch, { backgroundColor: torch ? signal : ink }]}
      >
        <Icon name={torch ? 'flashlight' : 'flashlight-off'} colour="onSignal" />
      </Press>
    </View>
  );
}

const styles = StyleSheet.create({
  // Fills the screen down to the footer, over the padding that scrolling content ends with.
  viewfinder: { flex: 1, minHeight: 320, marginBottom: -24, backgroundColor: ground, overflow: 'hidden' },
  shade: { flex: 1, minHeight: 68, backgroundColor: scrim },
  middle: { flexDirection: 'row', height: 180 },
  side: { width: 28, backgroundColor: scrim },
  frame: { flex: 1, borderWidth: 3, borderColor: signal },
  below: { flex: 1.4, minHeight: 72, padding: 16 },
  hint: { color: ink, textAlign: 'center' },
  // In the corner, where large text cannot push it out of view.
  torch: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
