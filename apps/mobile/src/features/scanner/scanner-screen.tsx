import { openScanned } from '@/features/product/links';
import { Screen } from '@/ui/screen';
import { CameraGate } from './camera-gate';
import { TypedBarcode } from './typed-barcode';
import { Viewfinder } from './viewfinder';

export function ScannerScreen() {
  return (
    <Screen title="Scan a barcode" footer={<TypedBarcode onBarcode={openScanned} />}>
      <CameraGate
        why="Skinscan uses the camera to read barcodes. Nothing that it sees leaves your phone."
        otherwise="You can also type the barcode below."
      >
        {(onUnavailable) => <Viewfinder onBarcode={openScanned} onUnavailable={onUnavailable} />}
      </CameraGate>
    </Screen>
  );
}
