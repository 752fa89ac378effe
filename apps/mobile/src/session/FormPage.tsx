import type { ComponentProps, ReactNode } from "react";
import { useController } from "react-hook-form";
import type { Control, FieldValues, Path, UseFormReturn } from "react-hook-form";

import { codeOf } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";

import { Banner, Button, Field, Screen, Text, useKeys, useTranslation } from "../kit";

export type FormFieldProps<Values extends FieldValues> = ComponentProps<typeof Field> & {
  control: Control<Values>;
  name: Path<Values>;
};

/** A field whose error is an error code, as the shared schemas give it. */
export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const { control, name, ...input } = props;
  const { t } = useTranslation("errors");
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const code = fieldState.error?.message as ErrorCode | undefined;
  return (
    <Field
      ref={ref}
      testID={name}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      value={value}
      error={code && t(code)}
      onChangeText={onChange}
      onBlur={onBlur}
      {...input}
    />
  );
}

/** Submits the form, and shows a refusal beside the field that it is about, or else below them all. */
export function submitter<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
  fieldOf: Partial<Record<ErrorCode, Path<Values>>> = {},
) {
  const submit = form.handleSubmit(async (values) => {
    await onSubmit(values).catch((error: unknown) => {
      const code = codeOf(error);
      if (code !== "cancelled") form.setError(fieldOf[code] ?? "root", { message: code });
    });
  });
  return () => (form.formState.isSubmitting ? undefined : void submit());
}

interface FormPageProps {
  title: string;
  body?: string;
  action: string;
  danger?: boolean;
  state: { isSubmitting: boolean; errors: { root?: { message?: string } } };
  onSubmit: () => void;
  onBack: () => void;
  children: ReactNode;
}

export function FormPage({
  title,
  body,
  action,
  danger,
  state,
  onSubmit,
  onBack,
  children,
}: FormPageProps) {
  const { t } = useTranslation("errors");
  const refusal = state.errors.root?.message as ErrorCode | undefined;
  useKeys({ Escape: onBack });
  const footer = (
    <>
      {refusal && <Banner tone="danger" text={t(refusal)} testID="form-error" />}
      <Button
        kind={danger ? "danger" : "primary"}
        label={action}
        testID="submit"
        busy={state.isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Screen title={title} onBack={onBack} footer={footer}>
      {body ? <Text tone="secondary">{body}</Text> : null}
      {children}
    </Screen>
  );
}
