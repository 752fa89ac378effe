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

/** Names the cause of a failed file or storage call. Errors keep only their name across workers. */
export function rethrow(error: unknown): never {
  const code = error instanceof Error ? causes[error.name] : undefined;
  throw code ? new AppError(code, { cause: error }) : error;
}

export function nullIfMissing(error: unknown): null {
  if (error instanceof Error && causes[error.name] === "notFound") return null;
  throw error;
}
