import { CameraGate } from '@/features/camera/camera-gate';
import { openLabel, openScanned } from '@/features/product/links';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { TypedBarcode } from './typed-barcode';
import { Viewfinder } from './viewfinder';

export function ScannerScreen() {
  return (
    <Screen title="Scan a barcode" footer={<TypedBarcode onBarcode={openScanned} />}>
      <Row icon="text-recognition" title="No barcode? Read the label" onPress={() => openLabel()} />
      <CameraGate
        why="Skinscan uses the camera to read barcodes. Nothing that it sees leaves your phone."
        otherwise="You can also type the barcode below."
      >
        {(onUnavailable) => <Viewfinder onBarcode={openScanned} onUnavailable={onUnavailable} />}
      </CameraGate>
    </Screen>
  );
}
