import { AppError } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";

const causes: Record<string, ErrorCode> = {
  AbortError: "cancelled",
  NotAllowedError: "noPermission",
  NotFoundError: "notFound",
  NotReadableError: "unreadable",
  QuotaExceededError: "diskFull",
  SecurityError: "noPermission",
  TypeMismatchError: "notFound",
};

/** Names the cause of a failed file or storage call. Errors cross workers as name and message. */
export function rethrow(error: unknown): never {
  if (!(error instanceof Error) || error instanceof AppError) throw error;
  const code = error.name === "AppError" ? (error.message as ErrorCode) : causes[error.name];
  throw code ? new AppError(code, { cause: error }) : error;
}

export function nullIfMissing(error: unknown): null {
  if (error instanceof Error && causes[error.name] === "notFound") return null;
  throw error;
}
