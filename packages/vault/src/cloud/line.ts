import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import type { ServerRecord } from "@photo-vault/core";

import type { Api } from "../account/api.ts";
import type { Ports, Statement } from "../ports/index.ts";
import type { Slot } from "../storage/slot.ts";
import type { CloudStatus } from "./cloud.ts";
import { pieceSender } from "./pieces.ts";
import { watchedApi } from "./watched-api.ts";

/** What the open vault adds to the work that needs no key. */
interface Unlocked {
  takeIn(records: readonly ServerRecord[]): Promise<void>;
  onCommit(): void;
  onPushed(): void;
}

export type Line = ReturnType<typeof openLine>;

/** One slot's connection to the server. It holds no key and outlives a lock. */
export function openLine(ports: Ports, slot: Slot, account: Api) {
  const status = createStore<CloudStatus>(() => ({
    usage: null,
    reachable: true,
    offload: false,
    stalled: null,
  }));
  const api = watchedApi(account, ports.clock, slot.closed, (reachable) => {
    if (status.getState().reachable !== reachable) status.setState({ reachable });
  });
  const line = {
    api,
    status,
    db: slot.db,
    unlocked: undefined as Unlocked | undefined,
    /** Pushing records and taking in the feed take turns, so that versions are read and set in order. */
    exchange: pLimit(1),
    /** Blobs of which every piece goes up, whatever the server says that it has. */
    distrusted: new Set<string>(),
    sendPieces: pieceSender(ports.crypto, api),
    openSealed: (id: string) => ports.files.open(slot.files.path(id)),
    async commit(statements: readonly Statement[]): Promise<void> {
      if (statements.length === 0) return;
      await slot.db.commit(statements);
      line.unlocked?.onCommit();
    },
  };
  return line;
}
