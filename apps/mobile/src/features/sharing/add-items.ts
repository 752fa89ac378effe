import { codeOf } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";
import type { Sharing } from "@photo-vault/vault";

import { i18n, showStatus } from "../../kit";
import { unlessLocked } from "../../session/engine";
import { pickItems } from "../../session/library";

const t = i18n.getFixedT(null, "sharing");

/** These concern one item. After any other cause, the rest would fail too. */
const ownFaults: ErrorCode[] = ["cannotClean", "damaged", "videoNeedsPlan"];

async function addWithStatus(sharing: Sharing, shareId: string, ids: readonly string[]) {
  const failed: string[] = [];
  let cause: ErrorCode = "unknown";
  let cancelled = false;
  const cancel = { label: i18n.t("cancel"), onPress: () => (cancelled = true) };
  let added = 0;
  for (const [index, id] of ids.entries()) {
    if (cancelled) break;
    showStatus(t("adding", { number: index + 1, total: ids.length }), {
      progress: index / ids.length,
      action: cancel,
    });
    try {
      await unlessLocked(sharing.add(shareId, id));
      added++;
    } catch (error) {
      cause = codeOf(error);
      if (cause === "locked" || cause === "cancelled") throw error;
      failed.push(...(ownFaults.includes(cause) ? [id] : ids.slice(index)));
      if (!ownFaults.includes(cause)) break;
    }
  }
  await unlessLocked(sharing.open(shareId).refresh());
  if (failed.length === 0) return showStatus(t("added", { count: added }));
  showStatus(t("notAdded", { count: failed.length, cause: i18n.t(cause, { ns: "errors" }) }), {
    failed: true,
    sticky: true,
    action: { label: i18n.t("retry"), onPress: () => addWithStatus(sharing, shareId, failed) },
  });
}

/** Lets a guest choose from their vault, and adds a copy of each. */
export async function addItems(sharing: Sharing, shareId: string): Promise<void> {
  const types = ["photo", "live", "video"] as const;
  const ids = await pickItems({ title: t("addTitle"), action: t("add"), types });
  if (ids) await addWithStatus(sharing, shareId, ids);
}
