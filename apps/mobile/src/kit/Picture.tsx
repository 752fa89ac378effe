import { Image } from "expo-image";
import { StyleSheet } from "react-native";

interface PictureProps {
  uri: string;
  fit: "cover" | "contain";
  /** In a recycled cell, keeps the last item's picture from showing under the next. */
  recyclingKey?: string;
  /** Keeps every pixel, for zooming. */
  full?: boolean;
  onLoad?: () => void;
  onError?: () => void;
}

/** A private picture that fills its parent. expo-image would otherwise cache it on disk. */
export function Picture({ uri, fit, full, ...rest }: PictureProps) {
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      contentFit={fit}
      allowDownscaling={!full}
      pointerEvents="none"
      accessibilityLabel=""
      accessible={false}
      style={StyleSheet.absoluteFill}
      {...rest}
    />
  );
}
