import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { resetPasswordForm } from "@photo-vault/core";
import type { ResetPasswordForm, SignInForm } from "@photo-vault/core";
import { resetPassword } from "@photo-vault/vault";

import { useTranslation } from "../kit";
import { EmailField, NewPasswordField } from "./AccountFields";
import { getEngine } from "./engine";
import { FormField, FormPage, submitter } from "./FormPage";

interface ResetProps {
  email: string;
  /** Signs in with the new password. */
  onReset: (form: SignInForm) => Promise<unknown>;
  onBack: () => void;
}

export function ResetPasswordPage({ email, onReset, onBack }: ResetProps) {
  const { t } = useTranslation("account");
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
      <EmailField
        control={form.control}
        name="email"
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
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t("password.next")}
        onSubmitEditing={submit}
      />
    </FormPage>
  );
}
