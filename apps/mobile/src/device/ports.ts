import "./phone/globals";
import Constants from "expo-constants";
import { Platform } from "react-native";

import type { Ports } from "@photo-vault/vault";

import { vaultDevice } from "../../modules/vault-device";
import { clock } from "./clock";
import { crypto } from "./crypto";
import { databases } from "./databases";
import { files } from "./files";
import { gallery } from "./gallery";
import { motion } from "./motion";
import { network } from "./network";
import { dataFolder } from "./phone/folders";
import { translated } from "./phone/native-errors";
import { noteLeftBehind } from "./phone/temporary";
import { previews } from "./previews";
import { secrets } from "./secrets";
import { settings } from "./settings";
import { sockets } from "./sockets";

export async function openPorts(): Promise<Ports> {
  const platform = Platform.OS === "ios" ? "ios" : "android";
  await translated("unknown", () => dataFolder.create({ intermediates: true, idempotent: true }));
  // Android's manifest keeps the app out of backups. A failure here must not shut the user out
  // of the vault: the folder holds only sealed data, and the next launch tries again.
  if (platform === "ios") await vaultDevice?.excludeFromBackup(dataFolder.uri).catch(() => {});
  await translated("unknown", noteLeftBehind).catch(() => {});
  const name = Constants.deviceName ?? (platform === "ios" ? "iPhone" : "Android");
  return {
    device: { platform, name },
    clock,
    crypto,
    databases,
    files,
    gallery,
    motion,
    network,
    previews,
    secrets,
    settings,
    sockets,
  };
}
