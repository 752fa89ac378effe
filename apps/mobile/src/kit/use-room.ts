import { useWindowDimensions } from "react-native";

import { textScale } from "@photo-vault/design";

const NARROW = 360;

/** What a layout must know to keep its words whole. */
export function useRoom() {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, textScale.most);
  return {
    scale,
    /** Texts that stood side by side now go one below the other. */
    largeText: scale > textScale.inBars,
    narrow: width < NARROW,
    /** A narrow phone, or any phone with larger text. */
    cramped: width / scale < NARROW,
  };
}
