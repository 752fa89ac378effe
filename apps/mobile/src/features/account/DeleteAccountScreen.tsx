import { deleteAccount } from "@photo-vault/vault";

import { confirm, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { getEngine } from "../../session/engine";
import { PasswordPage } from "./PasswordPage";

export function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccount">) {
  const { t } = useTranslation("account");

  async function remove(password: string) {
    const { link, wipe } = getEngine();
    const question = {
      title: t("delete.question"),
      body: t("delete.forGood"),
      action: t("delete.title"),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    await deleteAccount(link, password);
    await wipe();
  }

  return (
    <PasswordPage
      danger
      title={t("delete.title")}
      body={t("delete.body")}
      onSubmit={remove}
      onBack={navigation.goBack}
    />
  );
}
