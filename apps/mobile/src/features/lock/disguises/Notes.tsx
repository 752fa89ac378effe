import { useEffect, useState } from "react";
import { TextInput } from "react-native";

import { typeScale } from "@photo-vault/design";

import { makeStyles, showError, useTheme, useTranslation } from "../../../kit";
import { getEngine } from "../../../session/engine";

const KEY = "notepad";
const MOST_CHARACTERS = 20_000;

/** One page that keeps what is typed. It is in front of the lock, so it is stored as it is. */
export function Notes() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation("disguise");
  const { settings } = getEngine().ports;
  const [stored, setStored] = useState<string | null>();
  useEffect(() => void settings.get(KEY).then(setStored, showError), [settings]);

  if (stored === undefined) return null;
  return (
    <TextInput
      multiline
      testID="notepad"
      aria-label={t("names.notes")}
      placeholder={t("notes.placeholder")}
      placeholderTextColor={colors.tertiary}
      maxLength={MOST_CHARACTERS}
      defaultValue={stored ?? t("notes.first")}
      style={styles.page}
      onChangeText={(text) => void settings.set(KEY, text).catch(showError)}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  page: {
    ...typeScale.reading,
    flexGrow: 1,
    color: colors.text,
    textAlignVertical: "top",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
