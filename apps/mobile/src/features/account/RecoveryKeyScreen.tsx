import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState } from "react";

import { markRecoveryKeySaved, replaceRecoveryKey, unsavedRecoveryKey } from "@photo-vault/vault";

import { Banner, Button, confirm, Screen, showStatus, Text, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { authenticate } from "../../session/authenticate";
import { getEngine, unlessLocked, useSession } from "../../session/engine";
import { useServer } from "../../session/use-server";
import { PasswordPage } from "./PasswordPage";
import { RecoveryKeyCard } from "./RecoveryKeyCard";
import { Unanswered } from "./Unanswered";

export function RecoveryKeyScreen({ navigation }: ScreenProps<"RecoveryKey">) {
  const { t } = useTranslation("account");
  const { link } = getEngine();
  const { key } = useSession();
  const answer = useServer(() => unsavedRecoveryKey(link, key));
  const unsaved = answer.data;
  const [step, setStep] = useState<"hidden" | "shown" | "replacing">("hidden");

  // The key can take over the account, so an unlocked phone alone does not show it.
  async function show() {
    if (await authenticate(t("recovery.reason"))) setStep("shown");
  }
  async function finish(recoveryKey: string) {
    const question = {
      title: t("recovery.question"),
      body: t("recovery.lastLook"),
      action: t("recovery.finish"),
    };
    if (!(await confirm(question))) return;
    await unlessLocked(markRecoveryKeySaved(link, recoveryKey)).finally(answer.reload);
    navigation.goBack();
    showStatus(t("recovery.done"));
  }
  async function replace(password: string) {
    await replaceRecoveryKey(link, key, password);
    answer.reload();
    setStep("shown");
  }

  if (step === "replacing") {
    return (
      <PasswordPage
        title={t("recovery.replace")}
        body={t("recovery.replaceBody")}
        onSubmit={replace}
        onBack={() => setStep("hidden")}
      />
    );
  }

  const shown = step === "shown";
  const saved = unsaved === null && !shown;
  const next = shown
    ? {
        label: t("recovery.finish"),
        testID: "recovery-finish",
        onPress: () => unsaved && finish(unsaved),
      }
    : { label: t("recovery.show"), testID: "recovery-show", onPress: show };
  const footer = saved ? (
    <Button
      label={t("recovery.replace")}
      testID="recovery-replace"
      onPress={() => setStep("replacing")}
    />
  ) : (
    unsaved && <Button kind="primary" {...next} />
  );
  return (
    <Screen title={t("recovery.title")} footer={footer} testID="recovery-screen">
      <Text tone="secondary">{t("recovery.body")}</Text>
      {saved && <Banner icon={CircleCheck} tone="success" text={t("recovery.saved")} />}
      {unsaved && <RecoveryKeyCard recoveryKey={shown ? unsaved : null} />}
      {!saved && !unsaved && <Unanswered {...answer} />}
    </Screen>
  );
}
