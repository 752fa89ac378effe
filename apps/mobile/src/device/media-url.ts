import { fromByteArray } from "react-native-quick-base64";

import { stopIfAborted, withOpen } from "@photo-vault/core";

import { neutralName } from "./phone/extensions";
import { copyInto, discard, scratchFolder } from "./phone/temporary";
import type { MediaUrls } from "./types";

const live = new Set<() => void>();

export const mediaUrls: MediaUrls = {
  ofBytes: (bytes, mime) => ({
    uri: `data:${mime};base64,${fromByteArray(bytes)}`,
    release: () => {},
  }),

  // The players read only files. This one is never held, so a lock's sweep removes it too.
  ofSource: (source, mime, signal) =>
    withOpen(source, async () => {
      const folder = scratchFolder();
      const release = () => {
        live.delete(release);
        discard(folder.uri);
      };
      live.add(release);
      try {
        const { uri } = await copyInto(folder, neutralName(mime), source, signal);
        stopIfAborted(signal);
        return { uri, release };
      } catch (error) {
        release();
        throw error;
      }
    }),

  releaseAll() {
    for (const release of live) release();
  },
};
