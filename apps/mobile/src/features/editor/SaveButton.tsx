import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import { Button, showStatus, useTranslation } from "../../kit";
import type { Routes } from "../../navigation/routes";

interface SaveButtonProps {
  /** Answers with the new item. */
  save: () => Promise<string>;
  draft: { keep(value: null): Promise<void> };
  saved: string;
  disabled?: boolean;
}

/** Saves, drops the draft, and shows the result in place of the editor. */
export function SaveButton({ save, draft, saved, disabled }: SaveButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  async function press() {
    const itemId = await save();
    await draft.keep(null);
    if (navigation.isFocused()) navigation.replace("Viewer", { itemId });
    showStatus(saved);
  }
  return (
    <Button
      kind="primary"
      testID="studio-save"
      label={t("save")}
      disabled={disabled}
      onPress={press}
    />
  );
}
