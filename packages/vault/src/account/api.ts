import type { z } from "zod";

import type { Route } from "@photo-vault/core";

/**
 * The server, as one signed-in device sees it. Tokens are refreshed behind it. A call throws the
 * server's own code, `offline`, or `badReply` for an answer that breaks the route's contract.
 */
export interface Api {
  call<Input extends z.ZodType, Reply extends z.ZodType>(
    route: Route<Input, Reply>,
    input: z.input<Input>,
    signal?: AbortSignal,
  ): Promise<z.output<Reply>>;
  /** Returns the SHA-256 of what the server stored. */
  putPiece(blobId: string, index: number, bytes: Uint8Array, signal?: AbortSignal): Promise<string>;
  getPiece(blobId: string, index: number, signal?: AbortSignal): Promise<Uint8Array>;
}
