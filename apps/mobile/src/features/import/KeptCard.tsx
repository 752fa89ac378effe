import { useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";
import type { KeptGroup } from "@photo-vault/vault";

import {
  Button,
  confirm,
  formatBytes,
  IconButton,
  showError,
  Text,
  useTranslation,
} from "../../kit";
import { useVault } from "../../session/engine";
import { useLibrary } from "../../session/library";
import { allowGallery } from "./allow-gallery";
import { Card } from "./Card";
import { nextSteps } from "./next-steps";
import type { NextStep } from "./next-steps";
import { useRemovalTerms } from "./use-removal-terms";

const NAMES_AT_FIRST = 5;

/** Originals that stayed for one reason: which they are, and what to do about it. */
export function KeptCard({ group }: { group: KeptGroup }) {
  const { t } = useTranslation("import");
  const navigation = useNavigation();
  const { imports, removal } = useVault();
  const terms = useRemovalTerms(group);
  const [nameCount, setNameCount] = useState(NAMES_AT_FIRST);
  const namedIds = group.ids.slice(0, nameCount);
  const named = useLibrary(namedIds.join(), () => removal.ledger.read(namedIds)).data;
  const names = named?.map(({ name }) => name).join(", ");
  const unnamed = group.ids.length - namedIds.length;

  async function remove() {
    const question = {
      title: t("question.title"),
      body: terms.join(" "),
      action: t("question.remove"),
    };
    // A browser forgets its folder permission on reload, and asks again only from a tap.
    if (!(await confirm({ ...question, danger: true })) || !(await allowGallery())) return;
    await removal.remove(group.ids);
  }
  async function reimport() {
    if (!(await allowGallery())) return;
    const originals = await removal.ledger.read(group.ids);
    await imports.dismiss();
    imports.again(originals).catch(showError);
    navigation.navigate("ImportProgress");
  }
  async function forget() {
    const question = {
      title: t("kept.forgetTitle"),
      body: t("kept.forgetBody"),
      action: t("kept.forget"),
    };
    if (await confirm(question)) await removal.ledger.forget(group.ids);
  }
  const actions: Record<NextStep, () => unknown> = {
    remove,
    retry: remove,
    allow: remove,
    reimport,
    plan: () => navigation.navigate("Plan"),
    trash: () => navigation.navigate("Trash"),
  };

  return (
    <Card
      testID={`kept-${group.reason}`}
      buttons={
        <>
          {nextSteps[group.reason].map((step) => (
            <Button
              key={step}
              testID={`kept-${step}`}
              label={t(`next.${step}`)}
              onPress={actions[step]}
            />
          ))}
          {unnamed > 0 && (
            <Button
              kind="plain"
              label={t("kept.showMore")}
              onPress={() => setNameCount(nameCount * 10)}
            />
          )}
        </>
      }
    >
      <View style={styles.heading}>
        <Text variant="strong" role="heading" style={styles.title}>
          {t(`reason.${group.reason}.title`)}
        </Text>
        <IconButton icon={X} tone="secondary" label={t("kept.forget")} onPress={forget} />
      </View>
      <Text>{t(`reason.${group.reason}.body`)}</Text>
      <Text variant="caption" tone="secondary">
        {t("kept.amount", { count: group.ids.length, size: formatBytes(group.bytes) })}
      </Text>
      <Text variant="caption" tone="secondary">
        {unnamed > 0 ? t("kept.andMore", { names, count: unnamed }) : names}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -space.md,
    marginRight: -space.md,
  },
  title: { flex: 1 },
});
