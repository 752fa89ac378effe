import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { exportItems } from "@photo-vault/vault";
import type { ExportJob, OpenVault } from "@photo-vault/vault";

import { i18n, showStatus } from "../../kit";

const t = i18n.getFixedT(null, "vault");
const KEEP_AWAKE = "export";

type Job = Pick<ExportJob, "destination" | "filesOf"> & { kind: "save" | "share" };

/** Runs an export on the status line: progress with Cancel, then the result with Try again. */
export async function exportWithStatus(vault: OpenVault, ids: readonly string[], job: Job) {
  const stop = new AbortController();
  const onProgress = (done: number) =>
    showStatus(t(`${job.kind}.progress`, { number: done + 1, total: ids.length }), {
      progress: done / ids.length,
      action: { label: i18n.t("cancel"), onPress: () => stop.abort() },
    });
  const awake = activateKeepAwakeAsync(KEEP_AWAKE);
  // The screen may refuse to stay awake, which is no reason not to save.
  awake.catch(() => {});
  try {
    const { saved, failed } = await exportItems(vault, ids, {
      ...job,
      signal: stop.signal,
      onProgress,
    });
    const [first] = failed;
    if (!first) return showStatus(t(`${job.kind}.done`, { count: saved }));
    const cause = i18n.t(first.code, { ns: "errors" });
    const again = failed.map(({ id }) => id);
    showStatus(t(`${job.kind}.failed`, { count: failed.length, cause }), {
      failed: true,
      sticky: true,
      action: { label: i18n.t("retry"), onPress: () => exportWithStatus(vault, again, job) },
    });
  } finally {
    awake.then(() => deactivateKeepAwake(KEEP_AWAKE)).catch(() => {});
  }
}
