import { AppError } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";

// The libraries pass most causes on only as text, so they are told apart by their code and message.
const causes: [RegExp, ErrorCode][] = [
  [/ENOSPC|No space left|enough space|out of space|disk is full/i, "diskFull"],
  [/(NSCocoaErrorDomain\D+640|PHPhotosErrorDomain\D+3305|NSPOSIXErrorDomain\D+28)\b/, "diskFull"],
  [
    /PHPhotosErrorDomain\D+3072\b|User didn't grant write|User canceled|^ERR_\w*CANCELLED/,
    "cancelled",
  ],
  [/PHPhotosErrorDomain\D+316[49]\b|NSURLErrorDomain|CloudPhotoLibraryErrorDomain/, "inCloud"],
  [/PHPhotosErrorDomain\D+331[01]\b|^ERR_\w*PERMISSION|SecurityException|EACCES/, "noPermission"],
  [/^ERR_ASSET_NOT_FOUND|FileNotFoundException|ENOENT/, "notFound"],
];

export function toAppError(cause: unknown, otherwise: ErrorCode): AppError {
  if (cause instanceof AppError) return cause;
  const text =
    cause instanceof Error ? `${"code" in cause ? String(cause.code) : ""} ${cause.message}` : "";
  return new AppError(causes.find(([sign]) => sign.test(text))?.[1] ?? otherwise, { cause });
}

/** Runs library calls, and throws their failure as the cause that it names, or as `otherwise`. */
export async function translated<Result>(
  otherwise: ErrorCode,
  work: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (cause) {
    throw toAppError(cause, otherwise);
  }
}
