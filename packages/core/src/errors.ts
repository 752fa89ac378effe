/** Every cause that a user can be told. The app has one translated sentence for each. */
export const errorCodes = [
  "accountDeleted",
  "albumInItself",
  "albumTooDeep",
  "alreadyOpened",
  "attachmentTooLarge",
  "attachmentsFull",
  "badAddress",
  "badCollage",
  "badDate",
  "badEmail",
  "badFileName",
  "badName",
  "badPin",
  "badReceipt",
  "badReply",
  "badRequest",
  "badUsername",
  "biometricsChanged",
  "cameraFailed",
  "cancelled",
  "cannotClean",
  "cannotEdit",
  "contactBlocked",
  "contactGone",
  "cannotInvite",
  "damaged",
  "deviceRevoked",
  "diskFull",
  "emailTaken",
  "emptyFile",
  "fileTooLarge",
  "forbidden",
  "inCloud",
  "insecureAddress",
  "keyChanged",
  "keyLost",
  "locked",
  "messageTooLong",
  "missingPassword",
  "mustWait",
  "noPermission",
  "noSuchUser",
  "noPurchases",
  "notAContactCode",
  "notFound",
  "notYourPassword",
  "nothingForPdf",
  "offline",
  "oneTimeOnly",
  "otherTab",
  "overQuota",
  "pdfFailed",
  "phoneOnly",
  "pinInUse",
  "protectedPdf",
  "rateLimited",
  "serverFault",
  "shareChanged",
  "shareFull",
  "shortPassword",
  "signInNeeded",
  "suspended",
  "toolNeedsPlan",
  "tooLargeToEdit",
  "tooManyItems",
  "tooManyPages",
  "unavailable",
  "unknown",
  "unreadable",
  "unreadablePdf",
  "unreadablePicture",
  "unsupportedType",
  "usernameTaken",
  "videoNeedsPlan",
  "voiceTooLong",
  "wrongAccount",
  "wrongContactCode",
  "wrongPassword",
  "wrongPin",
  "wrongRecoveryKey",
] as const;

export type ErrorCode = (typeof errorCodes)[number];

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, options?: ErrorOptions) {
    super(code, options);
    this.name = "AppError";
    this.code = code;
  }
}

export function codeOf(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : "unknown";
}

/** React Native's AbortSignal carries no reason, so the cause is named here. */
export function stopIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError("cancelled");
}
