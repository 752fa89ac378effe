import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Shield from "lucide-react-native/icons/shield";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";
import { isProtected } from "@photo-vault/vault";
import type { ItemRow } from "@photo-vault/vault";

import {
  ActionBar,
  Button,
  confirm,
  Empty,
  errorText,
  LinkRow,
  Rows,
  Screen,
  showStatus,
  Text,
  useTranslation,
} from "../../kit";
import { authenticate } from "../../session/authenticate";
import { useVault } from "../../session/engine";
import { ItemGrid, useLibrary, useSelection } from "../../session/library";
import { StealthButton } from "./HeaderButtons";

export function TrashScreen() {
  const { t } = useTranslation("vault");
  const { trash, cloud } = useVault();
  const { data, error } = useLibrary("trash", async () => {
    // The vault may have stayed open past an item's last day.
    await trash.purgeExpired();
    return trash.list();
  });
  const [revealed, setRevealed] = useState(false);
  const rows = useMemo(
    () => data?.filter((row) => revealed || !isProtected(row.albumId)) ?? [],
    [data, revealed],
  );
  const hidesSome = data !== undefined && data.length > rows.length;
  const selection = useSelection(rows);

  async function restore() {
    const ids = selection.chosen.map(({ id }) => id);
    await trash.restore(ids);
    selection.end();
    showStatus(t("trash.restored", { count: ids.length }), { undo: () => trash.add(ids) });
  }

  async function purge(doomed: readonly ItemRow[]) {
    const count = doomed.length;
    const sure = await confirm({
      title: t("trash.purgeQuestion", { count }),
      body: t(cloud ? "trash.purgeNoteCloud" : "trash.purgeNote"),
      action: t("trash.deleteNow"),
      danger: true,
    });
    if (!sure) return;
    await trash.purge(doomed.map(({ id }) => id));
    selection.end();
    showStatus(t("trash.purged", { count }));
  }

  const disabled = selection.chosen.length === 0;
  const footer = selection.ids ? (
    <ActionBar
      actions={[
        {
          icon: ArchiveRestore,
          label: t("trash.restore"),
          testID: "trash-restore",
          disabled,
          onPress: restore,
        },
        {
          icon: Trash2,
          label: t("trash.deleteNow"),
          testID: "trash-purge",
          disabled,
          onPress: () => purge(selection.chosen),
        },
      ]}
    />
  ) : (
    rows.length > 0 && (
      <Button
        kind="danger"
        label={t("trash.empty")}
        testID="trash-empty"
        onPress={() => purge(rows)}
      />
    )
  );
  const header = (
    <View style={styles.header}>
      {rows.length > 0 && (
        <Text variant="caption" tone="secondary">
          {t(cloud ? "trash.noteCloud" : "trash.note")}
        </Text>
      )}
      {hidesSome && (
        <Rows>
          <LinkRow
            icon={Shield}
            testID="trash-protected"
            label={t("trash.showProtected")}
            onPress={async () => setRevealed(await authenticate())}
          />
        </Rows>
      )}
    </View>
  );

  return (
    <Screen
      wide
      scroll={false}
      testID="trash-screen"
      title={t("trash.title")}
      actions={<StealthButton />}
      footer={footer}
      {...selection.header}
    >
      {error ? <Empty inset title={errorText(error)} /> : null}
      <ItemGrid
        rows={rows}
        byMonth={false}
        selected={selection.ids}
        onSelect={selection.select}
        onOpen={({ id }) => selection.select(new Set([id]))}
        noteOf={({ deletedAt }) => t("trash.daysLeft", { count: trash.daysLeft(deletedAt ?? 0) })}
        header={header}
        empty={
          data?.length === 0 ? (
            <Empty inset title={t("trash.none")} body={t("trash.noneHelp")} />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.page, paddingBottom: space.md },
});
