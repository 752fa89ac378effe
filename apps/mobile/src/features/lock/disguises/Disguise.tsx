import type { ComponentType } from "react";
import { Pressable, StyleSheet } from "react-native";

import { size } from "@photo-vault/design";
import type { IconVariant } from "@photo-vault/vault";

import { Screen, Text, useTranslation } from "../../../kit";
import { Calculator } from "./Calculator";
import { Clock } from "./Clock";
import { Compass } from "./Compass";
import { Notes } from "./Notes";
import { Weather } from "./Weather";

type Variant = Exclude<IconVariant, "default">;

const faces: Record<Variant, ComponentType> = {
  calculator: Calculator,
  notes: Notes,
  weather: Weather,
  clock: Clock,
  compass: Compass,
};

/** A small app that stands before the keypad. Its title shows no sign that it can be held. */
export function Disguise({ variant, onReveal }: { variant: Variant; onReveal: () => void }) {
  const { t } = useTranslation("disguise");
  const Face = faces[variant];
  return (
    <Screen quiet testID={`disguise-${variant}`}>
      <Pressable
        role="heading"
        aria-level={1}
        testID="disguise-title"
        accessibilityActions={[{ name: "longpress" }]}
        style={styles.title}
        onLongPress={onReveal}
        onAccessibilityAction={onReveal}
      >
        <Text variant="title" selectable={false}>
          {t(`names.${variant}`)}
        </Text>
      </Pressable>
      <Face />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: size.touch, justifyContent: "center", cursor: "auto" },
});
