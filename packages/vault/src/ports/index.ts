import type { CryptoPort } from "@photo-vault/core";

import type { Clock } from "./clock.ts";
import type { Databases } from "./database.ts";
import type { Files } from "./files.ts";
import type { Gallery } from "./gallery.ts";
import type { Secrets, Settings } from "./key-value.ts";
import type { Motion } from "./motion.ts";
import type { Network } from "./network.ts";
import type { Previews } from "./previews.ts";
import type { Sockets } from "./sockets.ts";

export type * from "./clock.ts";
export type * from "./database.ts";
export type * from "./files.ts";
export type * from "./gallery.ts";
export type * from "./key-value.ts";
export type * from "./motion.ts";
export type * from "./network.ts";
export type * from "./previews.ts";
export type * from "./sockets.ts";

/** All that the engine knows of a device. Adapters translate, throw `AppError`s, and decide nothing. */
export interface Ports {
  device: { platform: "ios" | "android" | "web"; name: string };
  clock: Clock;
  crypto: CryptoPort;
  databases: Databases;
  files: Files;
  gallery: Gallery;
  motion: Motion;
  network: Network;
  previews: Previews;
  secrets: Secrets;
  sockets: Sockets;
  settings: Settings;
}
