import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";

import { Button } from "./Button";
import type { Action } from "./Button";
import { Text } from "./Text";

interface EmptyProps {
  title: string;
  body?: string;
  action?: Action;
  /** The large size, for the first time someone sees a screen. */
  hero?: boolean;
  /** Adds the page margin, where the parent has none. */
  inset?: boolean;
}

export function Empty({ title, body, action, hero, inset }: EmptyProps) {
  return (
    <View style={[styles.empty, inset && styles.inset]}>
      <Text variant={hero ? "hero" : "title"} role="heading">
        {title}
      </Text>
      {body ? (
        <Text variant={hero ? "reading" : "body"} tone="secondary">
          {body}
        </Text>
      ) : null}
      {action && <Button kind="primary" style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { maxWidth: 440, gap: space.sm, paddingVertical: space.xxl },
  inset: { paddingHorizontal: space.page },
  button: { alignSelf: "flex-start", marginTop: space.md },
});
