import { openLabel, openScanned } from '@/features/product/links';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { CameraGate } from './camera-gate';
import { TypedBarcode } from './typed-barcode';
import { Viewfinder } from './viewfinder';

export function ScannerScreen() {
  return (
    <Screen title="Scan a barcode" footer={<TypedBarcode onBarcode={openScanned} />}>
      <Row icon="text-recognition" title="No barcode? Photograph the list" onPress={() => openLabel()} />
      <CameraGate
        why="Skinscan uses the camera to read barcodes. Nothing that it sees leaves your phone."
        otherwise="You can also type the barcode below."
      >
        {(onUnavailable) => <Viewfinder onBarcode={openScanned} onUnavailable={onUnavailable} />}
      </CameraGate>
    </Screen>
  );
}
