import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import { View } from "react-native";

import { fromText, sourceOf } from "@photo-vault/core";
import { radius, size, space } from "@photo-vault/design";

import { saveOut } from "../../device/save-out";
import { Button, makeStyles, showStatus, Text, useTranslation } from "../../kit";
import { useSession, withSystemDialog } from "../../session/engine";

const HIDDEN = Array<string>(13).fill("••••");

/** Null draws the key's outline only. */
export function RecoveryKeyCard({ recoveryKey }: { recoveryKey: string | null }) {
  const { t } = useTranslation("account");
  const styles = useStyles();
  const { signal } = useSession();

  async function copy(text: string) {
    showStatus(t((await setStringAsync(text)) ? "recovery.copied" : "recovery.notCopied"));
  }
  async function save(text: string) {
    const destination = await withSystemDialog(() => saveOut.toFiles(1));
    const open = async () => sourceOf(fromText(`${text}\n`));
    const name = `${t("recovery.title")}.txt`;
    await destination([{ name, mime: "text/plain", role: "original", open }], signal);
    showStatus(t("recovery.fileSaved"));
  }

  return (
    <>
      <View testID="recovery-key-text" aria-hidden={!recoveryKey} style={styles.card}>
        {(recoveryKey?.split("-") ?? HIDDEN).map((group, place) => (
          <Text
            key={place}
            variant="reading"
            tone={recoveryKey ? "text" : "tertiary"}
            style={styles.group}
          >
            {group}
          </Text>
        ))}
      </View>
      {recoveryKey && (
        <View style={styles.buttons}>
          <Button
            icon={Copy}
            label={t("recovery.copy")}
            testID="recovery-copy"
            style={styles.button}
            onPress={() => copy(recoveryKey)}
          />
          <Button
            icon={Download}
            label={t("recovery.saveFile")}
            testID="recovery-save-file"
            style={styles.button}
            onPress={() => save(recoveryKey)}
          />
        </View>
      )}
      <Text variant="caption" tone="secondary">
        {t("recovery.advice")}
      </Text>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: space.xs,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: size.border,
    borderRadius: radius.card,
  },
  group: { minWidth: "25%", paddingHorizontal: space.xs, textAlign: "center", letterSpacing: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
}));
