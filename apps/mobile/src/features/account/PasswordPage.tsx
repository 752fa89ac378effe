import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { passwordForm } from "@photo-vault/core";
import type { PasswordForm } from "@photo-vault/core";

import { PasswordField } from "../../session/AccountFields";
import { FormPage, submitter } from "../../session/FormPage";

interface PasswordPageProps {
  title: string;
  body: string;
  danger?: boolean;
  onSubmit: (password: string) => Promise<unknown>;
  onBack: () => void;
}

/** Asks for the password before one action, which the title names. */
export function PasswordPage({ onSubmit, ...page }: PasswordPageProps) {
  const form = useForm<PasswordForm>({
    resolver: zodResolver(passwordForm),
    defaultValues: { password: "" },
  });
  const submit = submitter(form, ({ password }) => onSubmit(password), {
    notYourPassword: "password",
  });
  return (
    <FormPage {...page} action={page.title} state={form.formState} onSubmit={submit}>
      <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
    </FormPage>
  );
}
