import { useNavigation } from "@react-navigation/native";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useEffect } from "react";
import { View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { finishCaptures, listUnfinished } from "@photo-vault/studio";
import type { Unfinished } from "@photo-vault/studio";

import { Banner, showError, useTranslation } from "../../kit";
import { authenticate } from "../authenticate";
import { useVault } from "../engine";
import { perVault } from "../library/per-vault";
import { useLibrary } from "../library/use-library";
import { studioOf } from "./use-studio";

const finishOnce = perVault((vault) => finishCaptures(studioOf(vault)).catch(showError));

/** For the first screen after an unlock: offers the edits and scans that were left unsaved. */
export function UnfinishedBanners({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation(["studio", "common"]);
  const navigation = useNavigation();
  const vault = useVault();
  const { data = [] } = useLibrary("unfinished", listUnfinished);
  useEffect(() => void finishOnce(vault), [vault]);

  async function resume({ kind, subject, guarded }: Unfinished) {
    if (guarded && !(await authenticate())) return;
    if (kind === "scan") navigation.navigate("Scan", { albumId: subject });
    else if (kind === "collage") navigation.navigate("Collage", { albumId: subject });
    else navigation.navigate(kind === "edit" ? "Editor" : "Trim", { itemId: subject });
  }

  return data.map((work) => (
    <View key={`${work.kind}/${work.subject}`} style={style}>
      <Banner
        icon={PencilLine}
        text={t(`unfinished.${work.kind}`)}
        action={{ label: t("common:continue"), testID: "resume-work", onPress: () => resume(work) }}
      />
    </View>
  ));
}
