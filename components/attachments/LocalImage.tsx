import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

interface LocalImageProps extends Pick<ImageProps, 'contentFit'> {
  uri: string;
  recyclingKey: string;
}

/** Fills its parent. expo-image's disk cache is off, because it would outlive a server's wipe. */
export function LocalImage({ uri, ...imageProps }: LocalImageProps) {
  return (
    <Image {...imageProps} source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
  );
}
