import type { ErrorCode } from "@photo-vault/core";

import common from "./common.json";
import errors from "./errors.json";
import settings from "./settings.json";
import shell from "./shell.json";

export const en = {
  common,
  shell,
  settings,
  errors: errors satisfies Record<ErrorCode, string>,
};
