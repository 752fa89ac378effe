import type { Ports } from "@photo-vault/vault";

import { keepForOffline } from "./browser/service";
import { clock } from "./clock";
import { crypto } from "./crypto.web";
import { openDatabases } from "./databases.web";
import { openFiles } from "./files.web";
import { gallery } from "./gallery.web";
import { motion } from "./motion.web";
import { network } from "./network.web";
import { previews } from "./previews.web";
import { openSecrets } from "./secrets.web";
import { settings } from "./settings";
import { sockets } from "./sockets";

// In order: each browser also claims to be those after it.
const browsers = { Edg: "Edge", Firefox: "Firefox", Chrome: "Chrome", Safari: "Safari" };

function browserName(): string {
  const known = Object.entries(browsers).find(([mark]) => navigator.userAgent.includes(mark));
  return known?.[1] ?? "Browser";
}

/** Throws `otherTab` while another tab has the vault open. */
export async function openPorts(): Promise<Ports> {
  const [databases, files] = await Promise.all([openDatabases(), openFiles()]);
  // A private window may have no service worker. The app then needs its server to start.
  keepForOffline().catch(() => {});
  return {
    device: { platform: "web", name: browserName() },
    clock,
    crypto,
    databases,
    files,
    gallery,
    motion,
    network,
    previews,
    secrets: await openSecrets(databases),
    settings,
    sockets,
  };
}
