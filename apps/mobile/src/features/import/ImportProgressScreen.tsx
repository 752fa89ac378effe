import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { space } from "@photo-vault/design";
import { isFinished, isOnlyCopy } from "@photo-vault/vault";
import type { ImportRow } from "@photo-vault/vault";

import { Button, confirm, Screen, showError, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useVault } from "../../session/engine";
import { ImportRowView } from "./ImportRowView";
import { ImportTotals } from "./ImportTotals";
import { RemovalQuestion } from "./RemovalQuestion";
import { RemovalSummary } from "./RemovalSummary";
import { useKept } from "./use-kept";

const noRows: readonly ImportRow[] = [];
const renderRow = ({ item }: { item: ImportRow }) => <ImportRowView row={item} />;

export function ImportProgressScreen({ navigation }: ScreenProps<"ImportProgress">) {
  const { t } = useTranslation(["import", "common"]);
  const { imports, removal } = useVault();
  const { rows, preparing } = useStore(imports.state);
  // The list draws after the rest of the screen, so that neither task holds up the motion sensor.
  const listed = useDeferredValue(rows, noRows);
  const removing = useStore(removal.state, ({ phase }) => phase !== "idle");
  // An answer holds for these rows only, since "Import again" brings new ones to this same screen.
  const [answeredRow, setAnsweredRow] = useState<number>();
  const lastRow = rows.at(-1)?.id;

  const finished = preparing === 0 && rows.every(isFinished);
  const itemIds = useMemo(
    () => (finished ? rows.flatMap((row) => row.itemId ?? []) : []),
    [finished, rows],
  );
  const kept = useKept(itemIds);
  const groups = finished ? kept : undefined;
  const answered = answeredRow === lastRow;
  const question = answered ? undefined : groups?.find(({ reason }) => reason === "notAsked");
  const copies = rows.filter((row) => row.source === "copy" && row.itemId).length;

  // Leaving clears the successes. Failures stay on the Vault screen until Done.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        if (finished) imports.dismiss((row) => row.state !== "failed").catch(showError);
      }),
    [navigation, imports, finished],
  );

  const done = async () => {
    const question = {
      title: t("unsaved.title"),
      body: t("unsaved.body"),
      action: t("unsaved.discard"),
    };
    if (rows.some(isOnlyCopy) && !(await confirm({ ...question, danger: true }))) return;
    navigation.goBack();
    await imports.dismiss(() => true);
  };
  const remove = (ids: string[]) => {
    setAnsweredRow(lastRow);
    return removal.remove(ids);
  };

  return (
    <Screen
      scroll={false}
      testID="import-progress"
      title={t("title")}
      actions={
        finished ? (
          (groups || answered) && (
            <Button kind="plain" testID="import-done" label={t("common:done")} onPress={done} />
          )
        ) : (
          <Button
            kind="plain"
            testID="import-cancel"
            label={t("common:cancel")}
            onPress={() => imports.cancel()}
          />
        )
      }
    >
      <FlashList
        data={listed}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            <ImportTotals rows={rows} finished={finished} onRetry={() => imports.retry()} />
            {question && !removing && (
              <RemovalQuestion
                group={question}
                onRemove={() => remove(question.ids)}
                onKeep={() => setAnsweredRow(lastRow)}
              />
            )}
            {finished && (!question || removing) && (
              <RemovalSummary itemIds={itemIds} groups={groups} copies={copies} />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.lg,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
