import pLimit from "p-limit";

import { WorkerLink } from "./worker";

const WORKERS = Math.min(4, navigator.hardwareConcurrency);
/** Idle workers are ended, and with them the last photo or key that each one held. */
const IDLE_MS = 3000;

/** Returns a function that runs a job on a worker of its own, when one is free. */
export function workerPool<Api>(name: string) {
  const inTurn = pLimit(WORKERS);
  const idle: WorkerLink<Api>[] = [];
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  return <Result>(job: (worker: WorkerLink<Api>) => Promise<Result>): Promise<Result> =>
    inTurn(async () => {
      const worker = idle.pop() ?? new WorkerLink<Api>(name);
      try {
        return await job(worker);
      } finally {
        idle.push(worker);
        clearTimeout(idleTimer);
        idleTimer = setTimeout(() => idle.forEach((spare) => spare.stop()), IDLE_MS);
      }
    });
}
