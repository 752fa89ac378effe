import type { NavigationProp } from "@react-navigation/native";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Scissors from "lucide-react-native/icons/scissors";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";

import { limits } from "@photo-vault/core";
import type { ItemRow } from "@photo-vault/vault";

import { i18n } from "../../kit";
import type { Routes } from "../../navigation/routes";
import type { MenuEntry } from "./menu";

interface Context {
  navigation: Pick<NavigationProp<Routes>, "navigate">;
  rows: readonly ItemRow[];
}

const t = i18n.getFixedT(null, "studio");

const isPhoto = ({ type }: ItemRow) => type === "photo" || type === "live";

/** What these make goes beside what it was made from, so it is as protected. */
export const studioActions: (MenuEntry<Context> & { staysProtected: true })[] = [
  {
    icon: SlidersHorizontal,
    testID: "action-edit",
    staysProtected: true,
    label: () => t("editor.title"),
    applies: ({ rows }) => rows.length === 1 && rows.every(isPhoto),
    run: ({ navigation, rows: [row] }) => row && navigation.navigate("Editor", { itemId: row.id }),
  },
  {
    icon: Scissors,
    testID: "action-trim",
    staysProtected: true,
    label: () => t("trim.title"),
    applies: ({ rows }) => rows.length === 1 && rows[0]?.type === "video",
    run: ({ navigation, rows: [row] }) => row && navigation.navigate("Trim", { itemId: row.id }),
  },
  {
    icon: LayoutDashboard,
    testID: "action-collage",
    staysProtected: true,
    label: () => t("collage.make"),
    applies: ({ rows }) =>
      rows.length > 1 && rows.length <= limits.collagePhotos && rows.every(isPhoto),
    run: ({ navigation, rows }) =>
      rows[0] &&
      navigation.navigate("Collage", {
        albumId: rows[0].albumId,
        itemIds: rows.map(({ id }) => id),
      }),
  },
];
