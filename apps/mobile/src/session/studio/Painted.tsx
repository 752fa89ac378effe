import pLimit from "p-limit";
import { useEffect, useState } from "react";

import { develop } from "@photo-vault/studio";
import type { Job, Painting } from "@photo-vault/studio";

import { mediaUrls } from "../../device/media-url";
import { Picture, showError } from "../../kit";
import { useStudio } from "./use-studio";

/**
 * The last picture that is finished. Jobs that a newer one overtakes are skipped, so a slider
 * never builds up a queue. Memoise the job.
 */
export function usePainting(job: Exclude<Job, { kind: "findPage" }>): Painting | undefined {
  const studio = useStudio();
  const [inTurn] = useState(() => pLimit(1));
  const [painting, setPainting] = useState<Painting>();
  useEffect(() => {
    let overtaken = false;
    inTurn(async () => overtaken || setPainting(await develop(studio, job))).catch(showError);
    return () => {
      overtaken = true;
    };
  }, [studio, inTurn, job]);
  return painting;
}

/** Long enough for a picture that was only just replaced to finish loading. */
const RELEASE_MS = 1000;

/** A picture from memory, filling its parent. */
export function Painted({ bytes, mime = "image/jpeg" }: { bytes: Uint8Array; mime?: string }) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const url = mediaUrls.ofBytes(bytes, mime);
    void Promise.resolve(url.uri).then(setUri);
    return () => void setTimeout(url.release, RELEASE_MS);
  }, [bytes, mime]);
  return uri ? <Picture uri={uri} fit="contain" /> : null;
}
