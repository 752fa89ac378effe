import type { SignInForm } from "@photo-vault/core";

import { showStatus, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { SignInPage } from "../../session/AccountPages";
import { getEngine, unlessLocked } from "../../session/engine";

export function SignInAgainScreen({ navigation }: ScreenProps<"SignInAgain">) {
  const { t } = useTranslation("welcome");

  async function submit(form: SignInForm) {
    await unlessLocked(getEngine().signInAgain(form));
    navigation.goBack();
    showStatus(t("again.done"));
  }

  return <SignInPage body={t("again.body")} onSubmit={submit} onBack={navigation.goBack} />;
}
