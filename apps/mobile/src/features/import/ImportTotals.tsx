import { View } from "react-native";

import { space } from "@photo-vault/design";
import { isFinished } from "@photo-vault/vault";
import type { ImportRow } from "@photo-vault/vault";

import { Banner, ProgressBar, Text, useTranslation } from "../../kit";

export function ImportTotals(props: {
  rows: readonly ImportRow[];
  finished: boolean;
  onRetry: () => unknown;
}) {
  const { rows, finished } = props;
  const { t } = useTranslation(["import", "common"]);
  const count = (state: ImportRow["state"]) => rows.filter((row) => row.state === state).length;

  if (!finished) {
    const done = rows.filter(isFinished).length;
    const progress = rows.reduce((sum, row) => sum + (isFinished(row) ? 1 : row.progress), 0);
    return (
      <View style={{ gap: space.sm }}>
        <Text variant="strong">
          {rows.length > 0
            ? t("progress.counted", { done, total: rows.length })
            : t("progress.preparing")}
        </Text>
        <ProgressBar value={progress / rows.length} label={t("progress.label")} />
      </View>
    );
  }
  const [duplicates, failed] = [count("duplicate"), count("failed")];
  return (
    <>
      <View role="status">
        <Text variant="strong">{t("progress.stored", { count: count("stored") })}</Text>
        {duplicates > 0 && (
          <Text tone="secondary">{t("progress.duplicates", { count: duplicates })}</Text>
        )}
      </View>
      {failed > 0 && (
        <Banner
          tone="danger"
          text={t("progress.failed", { count: failed })}
          action={{ label: t("common:retry"), onPress: props.onRetry, testID: "import-retry" }}
        />
      )}
    </>
  );
}
