import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Covers its parent once it has loaded, and shows nothing if it cannot. */
export const RemoteImage = ({ url }: { url: string }) => (
  <Image source={url} alt="" recyclingKey={url} style={StyleSheet.absoluteFill} />
);
