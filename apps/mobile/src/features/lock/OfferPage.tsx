import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";

import { Button, Icon, Screen, Text, useTranslation } from "../../kit";
import type { Action, Glyph } from "../../kit";

interface OfferPageProps {
  icon: Glyph;
  title: string;
  body: string;
  accept: Action;
  onSkip: () => unknown;
}

/** One optional step of PIN Setup. */
export function OfferPage({ icon, title, body, accept, onSkip }: OfferPageProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button kind="primary" {...accept} />
      <Button kind="plain" label={t("skip")} testID="skip" onPress={onSkip} />
    </>
  );
  return (
    <Screen testID="pin-setup" footer={footer}>
      <View style={styles.words}>
        <Icon icon={icon} size={40} />
        <Text variant="hero" role="heading">
          {title}
        </Text>
        <Text variant="reading" tone="secondary">
          {body}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, justifyContent: "center", alignItems: "flex-start", gap: space.lg },
});
