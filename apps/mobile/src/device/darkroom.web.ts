import type { Darkroom, Job, Outcome } from "@photo-vault/studio";

import { WorkerLink } from "./browser/worker";
import type { DarkroomWorker } from "./workers/darkroom.worker";

const worker = new WorkerLink<DarkroomWorker>("darkroom");
/** Ending the worker also ends the job in hand, and frees the pixels that its memory still holds. */
const stop = () => worker.stop();

export const darkroom: Darkroom = {
  paint<Given extends Job>(job: Given, signal: AbortSignal) {
    signal.addEventListener("abort", stop);
    return worker.call<Outcome<Job>>((api) => api.paint(job)) as Promise<Outcome<Given>>;
  },
};
