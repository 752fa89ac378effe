import type { ErrorCode } from "@photo-vault/core";

import common from "./common.json";
import errors from "./errors.json";

export const en = {
  common,
  errors: errors satisfies Record<ErrorCode, string>,
};
