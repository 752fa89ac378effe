import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { resetPasswordForm } from "@photo-vault/core";
import type { ResetPasswordForm, SignInForm } from "@photo-vault/core";
import { resetPassword } from "@photo-vault/vault";

import { useTranslation } from "../kit";
import { getEngine } from "./engine";
import { emailInput, FormField, FormPage, submitter } from "./FormPage";

interface ResetProps {
  email: string;
  /** Signs in with the new password. */
  onReset: (form: SignInForm) => Promise<unknown>;
  onBack: () => void;
}

export function ResetPasswordPage({ email, onReset, onBack }: ResetProps) {
  const { t } = useTranslation(["account", "welcome"]);
  const form = useForm<ResetPasswordForm>({
    resolver: zodResolver(resetPasswordForm),
    defaultValues: { email, recoveryKey: "", newPassword: "" },
  });
  async function reset(values: ResetPasswordForm) {
    await resetPassword(getEngine().link, values);
    await onReset({ email: values.email, password: values.newPassword });
  }
  const submit = submitter(form, reset, { wrongRecoveryKey: "recoveryKey" });
  return (
    <FormPage
      title={t("reset.title")}
      body={t("reset.body")}
      action={t("reset.title")}
      state={form.formState}
      onSubmit={submit}
      onBack={onBack}
    >
      <FormField
        {...emailInput}
        control={form.control}
        name="email"
        label={t("welcome:email")}
        onSubmitEditing={() => form.setFocus("recoveryKey")}
      />
      <FormField
        control={form.control}
        name="recoveryKey"
        label={t("recovery.title")}
        hint={t("reset.keyHint")}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormField
        secureTextEntry
        control={form.control}
        name="newPassword"
        label={t("password.next")}
        hint={t("welcome:passwordHint")}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </FormPage>
  );
}
