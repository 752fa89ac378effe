import { z } from "zod";

import { AppError, errorCodes } from "./errors.ts";

// Each message is an error code, so a form shows it with the app's translated sentences.
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize("NFC")
  .max(254, "badEmail")
  .regex(/^[^\s@\p{Cc}]+@[^\s@.\p{Cc}]+(?:\.[^\s@.\p{Cc}]+)+$/u, "badEmail");

export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_]{3,20}$/u, "badUsername");

export const newPasswordSchema = z
  .string()
  .refine((password) => Array.from(password.normalize("NFC")).length >= 10, "shortPassword");

export const passwordSchema = z.string().min(1, "missingPassword");

export const signUpForm = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  username: usernameSchema,
});
export type SignUpForm = z.input<typeof signUpForm>;

export const signInForm = z.object({ email: emailSchema, password: passwordSchema });
export type SignInForm = z.input<typeof signInForm>;

export const passwordForm = z.object({ password: passwordSchema });
export type PasswordForm = z.input<typeof passwordForm>;

export const changePasswordForm = passwordForm.extend({ newPassword: newPasswordSchema });
export type ChangePasswordForm = z.input<typeof changePasswordForm>;

export const resetPasswordForm = z.object({
  email: emailSchema,
  recoveryKey: z.string().min(1, "wrongRecoveryKey"),
  newPassword: newPasswordSchema,
});
export type ResetPasswordForm = z.input<typeof resetPasswordForm>;

/** Returns the cleaned value, or throws the code of the first rule that it breaks. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown) {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const message = parsed.error.issues[0]?.message;
  throw new AppError(errorCodes.find((code) => code === message) ?? "badRequest", {
    cause: parsed.error,
  });
}
