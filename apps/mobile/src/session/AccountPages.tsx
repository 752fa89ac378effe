import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { signInForm, signUpForm } from "@photo-vault/core";
import type { SignInForm, SignUpForm } from "@photo-vault/core";
import { isUsernameFree } from "@photo-vault/vault";

import { Button, useTranslation } from "../kit";
import { EmailField, NewPasswordField, PasswordField } from "./AccountFields";
import { getEngine } from "./engine";
import { FormField, FormPage, submitter } from "./FormPage";
import { ResetPasswordPage } from "./ResetPasswordPage";
import { ServerRow } from "./ServerRow";

interface PageProps<Values> {
  body?: string;
  onSubmit: (values: Values) => Promise<unknown>;
  onBack: () => void;
  /** Shown under the fields. */
  children?: ReactNode;
}

export function SignUpPage({ body, onSubmit, onBack, children }: PageProps<SignUpForm>) {
  const { t } = useTranslation("welcome");
  const form = useForm<SignUpForm>({
    resolver: zodResolver(signUpForm),
    defaultValues: { email: "", username: "", password: "" },
  });
  const submit = submitter(form, onSubmit, { emailTaken: "email", usernameTaken: "username" });

  // Only an early hint: signing up decides, and reports its own failures.
  async function checkUsername() {
    const typed = form.getValues("username");
    const free = await isUsernameFree(getEngine().link, typed).catch(() => true);
    if (free || form.getValues("username") !== typed) return;
    form.setError("username", { message: "usernameTaken" });
  }
  return (
    <FormPage
      title={t("signUp")}
      body={body}
      action={t("signUp")}
      state={form.formState}
      onSubmit={submit}
      onBack={onBack}
    >
      <EmailField
        control={form.control}
        name="email"
        hint={t("emailHint")}
        onSubmitEditing={() => form.setFocus("username")}
      />
      <FormField
        control={form.control}
        name="username"
        label={t("username")}
        hint={t("usernameHint")}
        onBlur={() => void checkUsername()}
        onChange={() => form.clearErrors("username")}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submit} />
      <ServerRow />
      {children}
    </FormPage>
  );
}

export function SignInPage(props: PageProps<SignInForm> & { title?: string }) {
  const { t } = useTranslation("welcome");
  const form = useForm<SignInForm>({
    resolver: zodResolver(signInForm),
    defaultValues: { email: "", password: "" },
  });
  const submit = submitter(form, props.onSubmit, { wrongPassword: "password" });
  const [forgot, setForgot] = useState(false);
  if (forgot) {
    const back = () => setForgot(false);
    return (
      <ResetPasswordPage email={form.getValues("email")} onReset={props.onSubmit} onBack={back} />
    );
  }
  return (
    <FormPage
      title={props.title ?? t("signIn")}
      body={props.body}
      action={t("signIn")}
      state={form.formState}
      onSubmit={submit}
      onBack={props.onBack}
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
      <ServerRow />
      {props.children}
      <Button
        kind="plain"
        label={t("reset.link", { ns: "account" })}
        testID="forgot-password"
        onPress={() => setForgot(true)}
      />
    </FormPage>
  );
}
