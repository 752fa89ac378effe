import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { radius, size, space } from "@photo-vault/design";

import { Button } from "./Button";
import { useTranslation } from "./i18n";
import { IconButton } from "./IconButton";
import { ProgressBar } from "./ProgressBar";
import { clearStatus, useStatus } from "./status";
import { Text } from "./Text";
import { makeStyles } from "./theme";
import { useFocused } from "./use-focused";
import { useRoom } from "./use-room";

/** Sits at the bottom of its parent. `Screen` has one; only a screen built without it needs this. */
export function StatusLine() {
  const styles = useStyles();
  const { t } = useTranslation();
  const status = useStatus((state) => state.status);
  const { largeText } = useRoom();
  if (!useFocused() || !status) return null;
  const { text, action, progress, failed, sticky } = status;
  return (
    <View pointerEvents="box-none" style={styles.place}>
      <View testID="status-line" role="alert" style={styles.line}>
        <View style={[styles.words, largeText && styles.whole]}>
          <Text tone={failed ? "danger" : "text"}>{text}</Text>
          {progress !== undefined && <ProgressBar value={progress} label={text} />}
        </View>
        {action && (
          <Button
            kind="plain"
            label={action.label}
            onPress={() => {
              clearStatus();
              return action.onPress();
            }}
          />
        )}
        {sticky && (
          <IconButton icon={X} tone="secondary" label={t("close")} onPress={clearStatus} />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: { position: "absolute", left: space.md, right: space.md, bottom: 0, alignItems: "center" },
  line: {
    width: "100%",
    maxWidth: size.readable,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    marginBottom: space.xs,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: size.border,
    borderRadius: radius.card,
    boxShadow: "0 4px 16px rgba(11, 11, 11, 0.16)",
  },
  words: { flexGrow: 1, flexBasis: 0, gap: space.sm, padding: space.md },
  whole: { flexBasis: "100%" },
}));
