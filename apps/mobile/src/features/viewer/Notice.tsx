import { View } from "react-native";

import { codeOf } from "@photo-vault/core";
import { onPhoto, radius, space } from "@photo-vault/design";

import { Button, errorText, makeStyles, Spinner, Text, useTranslation } from "../../kit";

/** Over the preview while the original is on its way, or says why it is not. */
export function Notice({ error, onRetry }: { error?: unknown; onRetry?: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation(["viewer", "common"]);
  const code = codeOf(error);
  const ownWords = code === "offline" || code === "unsupportedType";
  return (
    <View testID="viewer-notice" aria-live="polite" style={styles.notice}>
      {error ? (
        <Text style={styles.words}>{ownWords ? t(code) : errorText(error)}</Text>
      ) : (
        <Spinner tone="text" />
      )}
      {error && code !== "unsupportedType" && onRetry ? (
        <Button label={t("common:retry")} onPress={onRetry} />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  notice: {
    maxWidth: 280,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: onPhoto.backing,
  },
  words: { textAlign: "center", color: onPhoto.text },
}));
