import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Copy from "lucide-react-native/icons/copy";
import Lock from "lucide-react-native/icons/lock";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { memo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { size, space } from "@photo-vault/design";
import type { ImportRow } from "@photo-vault/vault";

import { Icon, makeStyles, ProgressBar, Text, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";
import { albumName, useAlbums, useLibrary } from "../../session/library";
import { stageOf } from "./row-status";

const marks = {
  waiting: [Clock, "tertiary"],
  working: [Lock, "secondary"],
  stored: [Check, "secondary"],
  duplicate: [Copy, "secondary"],
  uploading: [CloudUpload, "secondary"],
  backedUp: [CloudCheck, "success"],
  backupFailed: [CloudOff, "warning"],
  overQuota: [CloudOff, "warning"],
  videoNeedsPlan: [CloudOff, "warning"],
  verified: [ShieldCheck, "success"],
  removed: [ShieldCheck, "success"],
  failed: [CircleAlert, "danger"],
} as const;

export const ImportRowView = memo(function ImportRowView({ row }: { row: ImportRow }) {
  const { items, removal } = useVault();
  const { itemId = "" } = row;
  const item = useLibrary(itemId, async () => (itemId ? items.rows([itemId]) : [])).data?.[0];
  const stage = useStore(removal.state, (state) =>
    row.state === "failed" ? "failed" : stageOf({ ...row, state: row.state }, item, state),
  );
  return <RowFace row={row} stage={stage} albumId={item?.albumId} />;
});

/** A duplicate stays where it was, so the row says where to look. */
function Duplicate({ albumId }: { albumId?: string }) {
  const { t } = useTranslation("import");
  const albums = [...(useAlbums("photos").data ?? []), ...(useAlbums("documents").data ?? [])];
  const album = albums.find(({ id }) => id === albumId);
  return album ? t("row.duplicateIn", { name: albumName(album) }) : t("row.duplicate");
}

/** Apart, since every stored item makes each row ask again, and nearly always for the same stage. */
const RowFace = memo(function RowFace({
  row,
  stage,
  albumId,
}: {
  row: ImportRow;
  stage: keyof typeof marks;
  albumId?: string;
}) {
  const styles = useStyles();
  const { t } = useTranslation(["import", "errors"]);
  const name = row.name ?? t("row.protected");
  const words = stage === "failed" ? t(`errors:${row.error ?? "unknown"}`) : t(`row.${stage}`);
  const [icon, tone] = marks[stage];
  return (
    <View testID="import-row" style={styles.row}>
      <View style={styles.words}>
        <Text numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption" tone={stage === "failed" ? "danger" : "secondary"}>
          {stage === "duplicate" ? <Duplicate albumId={albumId} /> : words}
        </Text>
      </View>
      {stage === "working" ? (
        <View style={styles.bar}>
          <ProgressBar value={row.progress} label={name} />
        </View>
      ) : (
        <Icon icon={icon} tone={tone} />
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginHorizontal: space.page,
    paddingVertical: space.sm,
    borderTopWidth: size.border,
    borderTopColor: colors.divider,
  },
  words: { flex: 1 },
  bar: { width: 64 },
}));
