import { useEffect, useEffectEvent, useState } from "react";

import type { Studio } from "@photo-vault/studio";

import { darkroom } from "../../device/darkroom";
import { useVault } from "../engine";
import { perVault } from "../library/per-vault";

// A getter, so that Skia starts with the first picture that is drawn.
export const studioOf = perVault((vault): Studio => ({
  vault,
  get darkroom() {
    return darkroom;
  },
}));

export const useStudio = (): Studio => studioOf(useVault());

/** What `load` answers. It is asked once for each `key`. */
export function useLoaded<Data>(
  key: string,
  load: () => Promise<Data>,
): { data?: Data; error?: unknown } {
  const start = useEffectEvent(load);
  const [loaded, setLoaded] = useState<{ key: string; data?: Data; error?: unknown }>();
  useEffect(() => {
    let wanted = true;
    start().then(
      (data) => wanted && setLoaded({ key, data }),
      (error: unknown) => wanted && setLoaded({ key, error }),
    );
    return () => {
      wanted = false;
    };
  }, [key]);
  return loaded?.key === key ? loaded : {};
}
