import type { ErrorCode } from "@photo-vault/core";

import account from "./account.json";
import chat from "./chat.json";
import common from "./common.json";
import disguise from "./disguise.json";
import documents from "./documents.json";
import errors from "./errors.json";
import importing from "./import.json";
import lock from "./lock.json";
import offload from "./offload.json";
import security from "./security.json";
import settings from "./settings.json";
import shareIn from "./shareIn.json";
import sharing from "./sharing.json";
import shell from "./shell.json";
import studio from "./studio.json";
import vault from "./vault.json";
import viewer from "./viewer.json";
import welcome from "./welcome.json";

export const en = {
  common,
  chat,
  shareIn,
  documents,
  account,
  vault,
  viewer,
  disguise,
  security,
  welcome,
  lock,
  import: importing,
  offload,
  sharing,
  shell,
  settings,
  studio,
  errors: errors satisfies Record<ErrorCode, string>,
};
