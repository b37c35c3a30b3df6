import { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { CameraGate } from '@/features/scanner/camera-gate';
import { askForDetail } from '@/platform/camera-detail';
import { ocr } from '@/platform/ocr';
import { Button, IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Press } from '@/ui/press';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { GUTTER, palettes, useColours } from '@/ui/theme';

export const NOT_A_PICTURE = 'That picture could not be opened. Choose a JPEG or a PNG.';
const CAMERA_ID = 'label-camera';

interface Props {
  /** Whether this picture adds to an earlier one. */
  adding: boolean;
  onPicture(uri: string): void;
  onType(): void;
  onBack(): void;
}

export function CameraStep({ adding, onPicture, onType, onBack }: Props) {
  // If this fails, reading the picture tries again and says so.
  useEffect(() => void ocr.prepare().catch(() => undefined), []);

  const pick = () =>
    launchImageLibraryAsync({ mediaTypes: 'images' }).then(
      ({ assets }) => assets?.[0] && onPicture(assets[0].uri),
      () => toast.error(NOT_A_PICTURE),
    );

  return (
    <Screen
      title={adding ? 'Add a picture' : 'Read a label'}
      onBack={onBack}
      actions={!adding && <Button kind="link" label="Type or paste" onPress={onType} style={styles.link} />}
    >
      <CameraGate
        why="Skinscan uses the camera to read the ingredients. The picture stays on your phone."
        otherwise="You can also choose a picture that you already have."
        alternatives={<Button kind="main" icon="image-outline" label="Choose a picture" onPress={pick} />}
      >
        {(onUnavailable) => (
          <Camera
            hint={
              adding
                ? 'Turn the pack. Keep a few words of the last picture in view.'
                : 'Fill the picture with the ingredients, and tilt the pack away from glare.'
            }
            onPicture={onPicture}
            onPick={pick}
            onUnavailable={onUnavailable}
          />
        )}
      </CameraGate>
    </Screen>
  );
}

interface CameraProps {
  hint: string;
  onPicture(uri: string): void;
  onPick(): void;
  onUnavailable(): void;
}

function Camera({ hint, onPicture, onPick, onUnavailable }: CameraProps) {
  const colours = useColours();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const allowCapture = () => setReady(true);

  async function capture() {
    setReady(false);
    const picture = await camera.current
      ?.takePictureAsync({ quality: 0.95, imageType: 'jpg' })
      .catch(() => undefined);
    if (picture) return onPicture(picture.uri);
    allowCapture();
    toast.error('The camera did not take the picture. Try again.');
  }

  return (
    <>
      <View id={CAMERA_ID} style={styles.view}>
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          onCameraReady={() => askForDetail(CAMERA_ID).then(allowCapture, allowCapture)}
          onMountError={onUnavailable}
        />
      </View>
      <Text variant="small" colour="muted" style={styles.hint}>
        {hint}
      </Text>
      <View style={styles.controls}>
        <IconButton icon="image-outline" label="Choose a picture" onPress={onPick} />
        <Press
          aria-label="Take the picture"
          disabled={!ready}
          onPress={capture}
          style={[styles.shutter, { backgroundColor: colours.signal }]}
        >
          <Icon name="camera" size={32} colour="onSignal" />
        </Press>
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-off'}
          label={torch ? 'Turn the torch off' : 'Turn the torch on'}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: 10 },
  view: { flex: 1, minHeight: 240, overflow: 'hidden', backgroundColor: palettes.dark.ground },
  hint: { paddingHorizontal: GUTTER, paddingVertical: 12, textAlign: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shutter: { width: 96, height: 68, alignItems: 'center', justifyContent: 'center' },
});
