import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";

import { isProtected } from "@photo-vault/vault";
import type { ItemRow } from "@photo-vault/vault";

import { ActionBar, useTranslation } from "../../kit";
import type { BarItem } from "../../kit";
import { authenticate } from "../authenticate";
import { useVault } from "../engine";
import { itemActions } from "./item-actions";
import type { ItemAction, ItemContext } from "./item-actions";
import { applicable, showMenu } from "./menu";

const ON_BAR = 4;

/** Guards every entry of the table here, so that a new one cannot forget to. */
const guarded = (action: ItemAction): ItemAction => ({
  ...action,
  run: async (context) => {
    const needsOwner =
      !action.staysProtected && context.rows.some((row) => isProtected(row.albumId));
    return needsOwner && !(await authenticate()) ? false : action.run(context);
  },
});

/** `onDone` is called once an action has run to its end. */
export function ItemActionBar({ rows, onDone }: { rows: readonly ItemRow[]; onDone?: () => void }) {
  const { t } = useTranslation();
  const context: ItemContext = { vault: useVault(), navigation: useNavigation(), rows };
  const entries = applicable(itemActions, context).map(guarded);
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
