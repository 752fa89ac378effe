import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { changePasswordForm } from "@photo-vault/core";
import type { ChangePasswordForm } from "@photo-vault/core";
import { changePassword } from "@photo-vault/vault";

import { Button, showStatus, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { NewPasswordField, PasswordField } from "../../session/AccountFields";
import { getEngine, unlessLocked, useEngine, useSession } from "../../session/engine";
import { FormPage, submitter } from "../../session/FormPage";
import { ResetPasswordPage } from "../../session/ResetPasswordPage";

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">) {
  const { t } = useTranslation("account");
  const { link, signInAgain } = getEngine();
  const { key } = useSession();
  const email = useEngine((state) => state.profile?.email ?? "");
  const [forgot, setForgot] = useState(false);
  const form = useForm<ChangePasswordForm>({
    resolver: zodResolver(changePasswordForm),
    defaultValues: { password: "", newPassword: "" },
  });

  function done() {
    navigation.goBack();
    showStatus(t("password.changed"));
  }
  const submit = submitter(
    form,
    (values) => unlessLocked(changePassword(link, key, values)).then(done),
    {
      notYourPassword: "password",
    },
  );

  if (forgot) {
    return (
      <ResetPasswordPage
        email={email}
        onReset={(values) => signInAgain(values).then(done)}
        onBack={() => setForgot(false)}
      />
    );
  }
  return (
    <FormPage
      title={t("password.change")}
      body={t("password.body")}
      action={t("password.change")}
      state={form.formState}
      onSubmit={submit}
      onBack={navigation.goBack}
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t("password.current")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t("password.next")}
        onSubmitEditing={submit}
      />
      <Button
        kind="plain"
        label={t("reset.link")}
        testID="forgot-password"
        onPress={() => setForgot(true)}
      />
    </FormPage>
  );
}
