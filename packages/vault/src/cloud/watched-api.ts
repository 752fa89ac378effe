import { AppError, codeOf, stopIfAborted } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";

import type { Api } from "../account/api.ts";
import type { Clock } from "../ports/index.ts";

export const CALL_MS = 60_000;
const PIECE_MS = 10 * 60_000;

const outages: readonly ErrorCode[] = [
  "offline",
  "cancelled",
  "locked",
  "rateLimited",
  "signInNeeded",
  "deviceRevoked",
  "accountDeleted",
  "suspended",
];

/** True where the fault lies with the connection or the account, and no other item would fare better. */
export const isOutage = (error: unknown) => outages.includes(codeOf(error));

/** The API with a deadline on every request, ended by `stop`, and reporting whether the server answers. */
export function watchedApi(
  api: Api,
  clock: Clock,
  stop: AbortSignal,
  onReach: (reachable: boolean) => void,
  callMs = CALL_MS,
): Api {
  async function watch<Result>(
    ms: number,
    signal: AbortSignal | undefined,
    request: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const signals = signal ? [stop, signal] : [stop];
    signals.forEach(stopIfAborted);
    const controller = new AbortController();
    const abort = () => controller.abort();
    const cancelDeadline = clock.after(ms, abort);
    for (const each of signals) each.addEventListener("abort", abort);
    // A request that waits for a shared token refresh does not hear its own signal.
    const ended = new Promise<never>((_resolve, reject) =>
      controller.signal.addEventListener("abort", () => reject(new AppError("cancelled"))),
    );
    try {
      const result = await Promise.race([request(controller.signal), ended]);
      onReach(true);
      return result;
    } catch (cause) {
      signals.forEach(stopIfAborted);
      const unreachable = controller.signal.aborted || codeOf(cause) === "offline";
      onReach(!unreachable);
      throw unreachable ? new AppError("offline", { cause }) : cause;
    } finally {
      cancelDeadline();
      for (const each of signals) each.removeEventListener("abort", abort);
    }
  }

  return {
    call: (route, input, signal) => watch(callMs, signal, (until) => api.call(route, input, until)),
    putPiece: (blobId, index, bytes, signal) =>
      watch(PIECE_MS, signal, (until) => api.putPiece(blobId, index, bytes, until)),
    getPiece: (blobId, index, signal) =>
      watch(PIECE_MS, signal, (until) => api.getPiece(blobId, index, until)),
  };
}
