import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { size, space } from "@photo-vault/design";

import { Icon, PinPad, Screen, Text } from "../../kit";
import type { Glyph } from "../../kit";

interface PinPageProps extends ComponentProps<typeof PinPad> {
  title: string;
  body?: string;
  icon?: Glyph;
  /** Plain buttons under the keys. */
  children?: ReactNode;
  onBack?: () => void;
  testID?: string;
}

/** A heading above a keypad that sits within a thumb's reach. */
export function PinPage({ title, body, icon, children, onBack, testID, ...pad }: PinPageProps) {
  return (
    <Screen quiet testID={testID} onBack={onBack}>
      <View style={styles.heading}>
        {icon && <Icon icon={icon} size={28} />}
        <Text variant="title" role="heading" style={styles.centred}>
          {title}
        </Text>
        {body ? (
          <Text tone="secondary" style={styles.centred}>
            {body}
          </Text>
        ) : null}
      </View>
      <PinPad {...pad} />
      <View style={styles.extras}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 3, alignItems: "center", justifyContent: "flex-end", gap: space.sm },
  centred: { textAlign: "center", maxWidth: 320 },
  extras: {
    flexGrow: 1,
    minHeight: size.touch,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    alignContent: "flex-start",
    justifyContent: "center",
  },
});
