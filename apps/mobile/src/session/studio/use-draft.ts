import { useState } from "react";

import { isSame } from "@photo-vault/studio";
import type { Draft, Drafted } from "@photo-vault/studio";

import { confirm, i18n, showError } from "../../kit";

const t = i18n.getFixedT(null, "studio");

/**
 * State that is sealed as it changes, so that a lock or a kill loses none of it. Back at `fresh`
 * there is no draft, unless `keepFresh` says that this is work already.
 */
export function useDraft<Kind extends keyof Drafted>(
  draft: Draft<Kind>,
  fresh: Drafted[Kind],
  { keepFresh = false } = {},
) {
  const [value, setValue] = useState(draft.found ?? fresh);
  const changed = !isSame(value, fresh);
  return {
    value,
    changed,
    change(next: Drafted[Kind]) {
      setValue(next);
      draft.keep(isSame(next, fresh) && !keepFresh ? null : next).catch(showError);
    },
    /** For Back. Answers whether the screen may close. */
    async giveUp(): Promise<boolean> {
      const question = { title: t("discard.title"), action: t("discard.action"), danger: true };
      if (changed && !(await confirm(question))) return false;
      await draft.keep(null);
      return true;
    },
  };
}
