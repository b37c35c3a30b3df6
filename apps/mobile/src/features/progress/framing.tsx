import { CameraView, type CameraType } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { toast } from 'sonner-native';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { GUTTER, palettes, useColours } from '@/ui/theme';
import { PHOTO_SHAPE, PrivateImage, usePictureUri } from './picture';

interface Props {
  /** The photo to line the new one up with. */
  lastPhotoId: string | undefined;
  onTaken(uri: string): void;
  onPick(): void;
  onUnavailable(): void;
}

export function Framing({ lastPhotoId, onTaken, onPick, onUnavailable }: Props) {
  const colours = useColours();
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('front');
  const [ready, setReady] = useState(false);
  const [guided, setGuided] = useState(true);
  const [room, setRoom] = useState<LayoutRectangle>();
  const guide = usePictureUri(lastPhotoId, 'thumbnail');
  const width = room ? Math.min(room.width, room.height * PHOTO_SHAPE) : 0;

  async function take() {
    setReady(false);
    const picture = await camera.current
      ?.takePictureAsync({ quality: 1, imageType: 'jpg' })
      .catch(() => undefined);
    if (picture) return onTaken(picture.uri);
    setReady(true);
    toast.error('The camera did not take the photo. Try again.');
  }

  return (
    <View style={styles.fill}>
      <View style={styles.room} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
        <View style={[styles.frame, { width }]}>
          <CameraView
            ref={camera}
            style={StyleSheet.absoluteFill}
            facing={facing}
            ratio="4:3"
            onCameraReady={() => setReady(true)}
            onMountError={onUnavailable}
          />
          {guide && guided ? (
            // The front camera's view is a mirror, and its photos are not.
            <View testID="last-photo" style={[styles.guide, facing === 'front' && styles.mirrored]}>
              <PrivateImage source={guide} />
            </View>
          ) : null}
        </View>
      </View>
      <View style={styles.help}>
        <Text variant="small" colour="muted" style={styles.fill}>
          {guide && guided
            ? 'Line up with your last photo.'
            : 'Face a window, and keep to the same spot each time.'}
        </Text>
        {guide ? (
          <IconButton
            icon={guided ? 'layers-off-outline' : 'layers-outline'}
            label={guided ? 'Hide the last photo' : 'Show the last photo'}
            onPress={() => setGuided(!guided)}
          />
        ) : null}
      </View>
      <View style={styles.controls}>
        <IconButton icon="image-outline" label="Choose from gallery" onPress={onPick} />
        <Press
          aria-label="Capture"
          disabled={!ready}
          onPress={take}
          style={[styles.shutter, { backgroundColor: colours.signal }]}
        >
          <Icon name="camera" size={32} colour="onSignal" />
        </Press>
        <IconButton
          icon="camera-flip-outline"
          label="Switch camera"
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  room: {
    flex: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palettes.dark.ground,
  },
  frame: { position: 'absolute', aspectRatio: PHOTO_SHAPE, overflow: 'hidden' },
  guide: { flex: 1, opacity: 0.3, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
  help: { flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingLeft: GUTTER, paddingRight: 6 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shutter: { width: 96, height: 68, alignItems: 'center', justifyContent: 'center' },
});
