import type { PhotoSize } from '@skinscan/domain/schemas/photo-limits';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAccount } from '@/features/account/context';
import { Icon } from '@/ui/icon';
import { useColours } from '@/ui/theme';

/** Width over height: the camera's frame, and every place that shows a photo. */
export const PHOTO_SHAPE = 3 / 4;

/** Undefined until the picture is on this phone. */
export function usePictureUri(id: string | undefined, size: PhotoSize) {
  const { photos } = useAccount();
  const [found, setFound] = useState<{ id: string; uri: string }>();
  useEffect(
    () => (id ? photos.watch(id, size, (uri) => setFound({ id, uri })) : undefined),
    [photos, id, size],
  );
  return found?.id === id ? found?.uri : undefined;
}

/** Fills its parent. It stays out of the disk cache, where a copy would outlive the photo's deletion. */
export const PrivateImage = ({ style, ...props }: ImageProps) => (
  <Image accessibilityLabel="" cachePolicy="memory" {...props} style={[StyleSheet.absoluteFill, style]} />
);

export function PictureFrame({ style, children, ...props }: ViewProps) {
  return (
    <View {...props} style={[styles.frame, { backgroundColor: useColours().wash }, style]}>
      {children}
    </View>
  );
}

export function Thumbnail({ id }: { id: string }) {
  const uri = usePictureUri(id, 'thumbnail');
  return (
    <PictureFrame aria-hidden>
      {uri ? <PrivateImage source={uri} recyclingKey={id} /> : <Icon name="image-outline" colour="muted" />}
    </PictureFrame>
  );
}

/** The whole picture, uncropped. Its thumbnail stands in while it is fetched, and offline. */
export function FullPicture({ id, label }: { id: string; label: string }) {
  const [thumbnail, file] = [usePictureUri(id, 'thumbnail'), usePictureUri(id, 'file')];
  const uri = file ?? thumbnail;
  return (
    <PictureFrame accessible role="img" aria-label={label}>
      {uri ? (
        <PrivateImage source={uri} contentFit="contain" />
      ) : (
        <Icon name="image-outline" size={32} colour="muted" />
      )}
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: PHOTO_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
