import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, View } from "react-native";

import type { Tone } from "@photo-vault/design";

import { useTranslation } from "./i18n";
import { useTheme } from "./theme";

/** Import each from its own file, `lucide-react-native/icons/lock`, or the bundle takes them all. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  tone?: Tone;
  /** In place of a tone, for a mark on a photo. */
  color?: string;
  filled?: boolean;
}

export function Icon({ icon: Shape, size = 20, tone = "text", color, filled }: IconProps) {
  const { colors } = useTheme();
  const ink = color ?? colors[tone];
  return (
    <View aria-hidden>
      <Shape
        size={size}
        color={ink}
        fill={filled ? ink : "none"}
        strokeWidth={size < 16 ? 2 : 1.6}
      />
    </View>
  );
}

export function Spinner({ tone = "secondary" }: { tone?: Tone }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("loading")} color={useTheme().colors[tone]} />;
}
