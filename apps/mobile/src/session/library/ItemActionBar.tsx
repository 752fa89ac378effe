import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";

import type { ItemRow } from "@photo-vault/vault";

import { ActionBar, useTranslation } from "../../kit";
import type { BarItem } from "../../kit";
import { useVault } from "../engine";
import { itemActions } from "./item-actions";
import type { ItemContext } from "./item-actions";
import { applicable, showMenu } from "./menu";

const ON_BAR = 4;

/** `onDone` is called once an action has run to its end. */
export function ItemActionBar({ rows, onDone }: { rows: readonly ItemRow[]; onDone?: () => void }) {
  const { t } = useTranslation();
  const context: ItemContext = { vault: useVault(), navigation: useNavigation(), rows };
  const entries = applicable(itemActions, context);
  const disabled = rows.length === 0;
  const finishing = (run: (given: ItemContext) => unknown) => async () => {
    if ((await run(context)) !== false) onDone?.();
  };
  const actions = entries
    .slice(0, ON_BAR)
    .map(({ icon, label, selected, testID, run }): BarItem => ({
      icon,
      testID,
      disabled,
      label: label(context),
      selected: selected?.(context),
      onPress: finishing(run),
    }));
  const more = finishing(() => showMenu(t("more"), entries.slice(ON_BAR), context));
  if (entries.length > ON_BAR) {
    actions.push({
      icon: Ellipsis,
      label: t("more"),
      testID: "action-more",
      disabled,
      onPress: more,
    });
  }
  return <ActionBar actions={actions} />;
}
