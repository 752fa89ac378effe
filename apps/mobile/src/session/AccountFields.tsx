import type { FieldValues } from "react-hook-form";

import { useTranslation } from "../kit";
import { FormField } from "./FormPage";
import type { FormFieldProps } from "./FormPage";

type Props<Values extends FieldValues> = Omit<FormFieldProps<Values>, "label"> & { label?: string };

export function EmailField<Values extends FieldValues>({ label, ...props }: Props<Values>) {
  const { t } = useTranslation("welcome");
  const input = { inputMode: "email", autoComplete: "email", enterKeyHint: "next" } as const;
  return <FormField {...input} label={label ?? t("email")} {...props} />;
}

export function PasswordField<Values extends FieldValues>({ label, ...props }: Props<Values>) {
  const { t } = useTranslation("welcome");
  const input = { autoComplete: "current-password", enterKeyHint: "go" } as const;
  return <FormField secureTextEntry {...input} label={label ?? t("password")} {...props} />;
}

export function NewPasswordField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation("welcome");
  return <PasswordField autoComplete="new-password" hint={t("passwordHint")} {...props} />;
}
