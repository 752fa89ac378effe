import { useNavigation } from "@react-navigation/native";
import CheckCheck from "lucide-react-native/icons/check-check";
import X from "lucide-react-native/icons/x";
import { useEffect, useMemo, useState } from "react";

import type { ItemRow } from "@photo-vault/vault";

import { IconButton, useKeys, useTranslation } from "../../kit";

/** A grid's selection, with the header that replaces the screen's own while it lasts. */
export function useSelection(rows: readonly ItemRow[], complete = true) {
  const { t } = useTranslation(["vault", "common"]);
  const [ids, select] = useState<Set<string> | null>(null);
  // Only rows still in the list count, so nothing that left it meanwhile is acted on.
  const chosen = useMemo(() => (ids ? rows.filter(({ id }) => ids.has(id)) : []), [rows, ids]);
  const end = () => select(null);
  useKeys(ids ? { Escape: end } : {});
  const navigation = useNavigation();
  const selecting = ids !== null;
  useEffect(() => {
    if (!selecting) return;
    navigation.setOptions({ tabBarStyle: { display: "none" } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, selecting]);
  const all = chosen.length === rows.length;
  const header = ids && {
    title: chosen.length > 0 ? t("selected", { count: chosen.length }) : t("selectItems"),
    subtitle: undefined,
    onBack: false as const,
    actions: (
      <>
        <IconButton
          icon={CheckCheck}
          testID="select-all"
          label={t(all ? "deselect" : "selectAll")}
          disabled={!complete}
          onPress={() => select(new Set(all ? [] : rows.map(({ id }) => id)))}
        />
        <IconButton icon={X} label={t("common:cancel")} testID="select-end" onPress={end} />
      </>
    ),
  };
  return { ids, chosen, select, begin: () => select(new Set()), end, header };
}
