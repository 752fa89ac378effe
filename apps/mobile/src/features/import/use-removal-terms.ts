import type { KeptGroup } from "@photo-vault/vault";

import { formatBytes, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";

/** What someone must know before originals go: how much, where the copies are, what the system does. */
export function useRemovalTerms({ ids, bytes }: KeptGroup): string[] {
  const { t } = useTranslation("import");
  const { kind, ports } = useVault();
  return [
    t("question.amount", { count: ids.length, size: formatBytes(bytes) }),
    t(`question.${kind}`),
    t(ports.device.platform === "ios" ? "question.ios" : "question.forGood"),
  ];
}
