import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";

import { Empty, errorText, Spinner, useTranslation } from "../../kit";

/** Stands where the server's answer will be: a spinner, or why none came. */
export function Unanswered({ error, reload }: { error?: unknown; reload: () => void }) {
  const { t } = useTranslation(["account", "common"]);
  if (error) {
    const retry = { label: t("common:retry"), onPress: reload, testID: "retry" };
    return <Empty title={t("notLoaded")} body={errorText(error)} action={retry} />;
  }
  return (
    <View style={styles.waiting}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { padding: space.xxl, alignItems: "center" } });
