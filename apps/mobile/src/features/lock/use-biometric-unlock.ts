import { useEffect, useEffectEvent, useRef, useState } from "react";

import { codeOf } from "@photo-vault/core";

import { errorText, useTranslation } from "../../kit";
import { getEngine, useEngine, withSystemDialog } from "../../session/engine";

/** `revealed`: the user has just asked for the keypad, from behind a disguise. */
export function useBiometricUnlock(revealed: boolean) {
  const { t } = useTranslation("lock");
  const enabled = useEngine((state) => state.biometrics);
  const covered = useEngine((state) => state.covered);
  const [failure, setFailure] = useState<string>();
  const asking = useRef(false);
  const cameBack = useRef(revealed || getEngine().state.getState().lock.count === 0);

  function ask() {
    if (asking.current) return;
    asking.current = true;
    return withSystemDialog(() => getEngine().unlockWithBiometrics(t("biometrics.prompt")))
      .catch((error: unknown) => {
        if (!["cancelled", "locked"].includes(codeOf(error))) setFailure(errorText(error));
      })
      .finally(() => (asking.current = false));
  }

  // It asks by itself only at launch and on coming back to the app. After a shake or a face-down
  // lock, a glance would otherwise open the vault again. The prompt's own cover does not count.
  const askOnReturn = useEffectEvent(() => {
    if (covered) cameBack.current = !asking.current;
    if (covered || !cameBack.current) return;
    cameBack.current = false;
    if (enabled) void ask();
  });
  useEffect(() => askOnReturn(), [covered]);

  return { enabled, ask, failure };
}
