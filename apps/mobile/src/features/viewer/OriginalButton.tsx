import { StackActions, useNavigation } from "@react-navigation/native";

import { originalOf } from "@photo-vault/studio";

import { Button, useTranslation } from "../../kit";
import { useLibrary } from "../../session/library";

/** On an edited version, opens the item that it was made from. */
export function OriginalButton({ itemId }: { itemId: string }) {
  const { t } = useTranslation("studio");
  const navigation = useNavigation();
  const { data: originalId } = useLibrary(itemId, async (vault) =>
    originalOf(vault, await vault.items.get(itemId)),
  );
  if (!originalId) return null;
  return (
    <Button
      kind="plain"
      testID="open-original"
      label={t("editor.original")}
      onPress={() => navigation.dispatch(StackActions.push("Viewer", { itemId: originalId }))}
    />
  );
}
