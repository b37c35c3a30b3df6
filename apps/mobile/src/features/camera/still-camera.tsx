import { CameraView, type CameraViewProps } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { toast } from 'sonner-native';
import { askForDetail } from '@/platform/camera-detail';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { GUTTER, palettes, useColours } from '@/ui/theme';

export const NOT_A_PICTURE = 'That picture could not be opened. Choose a JPEG or a PNG.';
const VIEW_ID = 'still-camera';

interface Props extends Pick<CameraViewProps, 'facing' | 'enableTorch' | 'ratio'> {
  /** The view's width over its height. Without one, it fills the room. */
  shape?: number;
  overlay?: ReactNode;
  hint: string;
  besideHint?: ReactNode;
  besideShutter: ReactNode;
  onPicture(uri: string): void;
  onPick(): void;
  onUnavailable(): void;
}

/** A camera's view with its shutter, for a screen that takes one picture. */
export function StillCamera({
  shape,
  overlay,
  hint,
  besideHint,
  besideShutter,
  onPicture,
  onPick,
  onUnavailable,
  ...settings
}: Props) {
  const colours = useColours();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [room, setRoom] = useState<LayoutRectangle>();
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

  const size = shape
    ? { aspectRatio: shape, width: room ? Math.min(room.width, room.height * shape) : 0 }
    : StyleSheet.absoluteFill;
  return (
    <>
      <View style={styles.room} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
        <View id={VIEW_ID} style={[styles.view, size]}>
          <CameraView
            {...settings}
            ref={camera}
            style={StyleSheet.absoluteFill}
            onCameraReady={() => askForDetail(VIEW_ID).then(allowCapture, allowCapture)}
            onMountError={onUnavailable}
          />
          {overlay}
        </View>
      </View>
      <View style={styles.help}>
        <Text variant="small" colour="muted" style={styles.hint}>
          {hint}
        </Text>
        {besideHint}
      </View>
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
        {besideShutter}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palettes.dark.ground,
  },
  view: { position: 'absolute', overflow: 'hidden' },
  help: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingHorizontal: GUTTER },
  hint: { flexShrink: 1, paddingVertical: 12, textAlign: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shutter: { width: 96, height: 68, alignItems: 'center', justifyContent: 'center' },
});
