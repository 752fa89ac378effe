import { vaultEvents } from "@photo-vault/core";
import type { Usage } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import { filesOf } from "../library/model.ts";
import type { Item } from "../library/model.ts";
import type { Cloud } from "./cloud.ts";
import { Downloads } from "./downloads.ts";
import { followFeed, sendPurges } from "./feed.ts";
import { LocalCopies } from "./local-copies.ts";
import { marks } from "./outbox.ts";
import { rerun } from "./rerun.ts";
import { readValue } from "./tables.ts";
import { takeIn } from "./take-in.ts";
import { Uploader } from "./uploader.ts";

const POLL_MS = 60_000;

/** What fails here stays recorded as waiting, and the next poll takes it up again. */
const untilNextPoll = () => {};

export async function openCloud(
  library: Library,
  { api, live }: NonNullable<Library["account"]>,
): Promise<Cloud> {
  const { ports, records, signal, slot } = library;
  const uploader = Uploader.of(ports, slot, api);
  const { line } = uploader;
  const downloads = new Downloads(library, line);
  const usage = line.status.getState().usage ?? (await readValue<Usage>(slot.db, "usage"));
  line.status.setState({ usage, offload: (await readValue<boolean>(slot.db, "offload")) ?? false });

  async function resend(itemIds: readonly string[]): Promise<void> {
    const items = await records.read<Item>(itemIds);
    for (const { id } of items.flatMap(filesOf)) line.distrusted.add(id);
    await line.exchange(() => line.commit([marks.unsent(itemIds)]));
    await uploader.retryAll();
  }

  const copies = new LocalCopies(library, line, downloads, resend);
  library.items.fetchPreview = (item) => downloads.preview(item);
  const download = (item: Item) => {
    downloads.opened.add(item.id);
    return downloads.originals(item);
  };
  library.items.fetchOriginals = download;

  const follow = rerun(async () => {
    await followFeed(library, line).catch(untilNextPoll);
    void copies.run();
  });
  const purge = rerun(async () => {
    if (await sendPurges(library, line).catch(untilNextPoll)) void uploader.recheck();
  });

  async function sync(): Promise<void> {
    copies.retryFailed();
    await follow();
    await purge();
    await uploader.retryAll();
    // The feed's echo shows whether the server kept what it accepted.
    await follow();
    await uploader.run();
  }

  /** Takes in the other devices' changes, which may have made room for what waits here. */
  async function catchUp(): Promise<void> {
    await follow();
    await purge();
    void uploader.recheck();
  }

  // The socket tells of changes at once. The poll covers what it misses.
  let cancelPoll = untilNextPoll;
  function poll(): void {
    if (!signal.aborted) cancelPoll = ports.clock.after(POLL_MS, () => void catchUp().then(poll));
  }

  let announcing = false;
  const unlocked: typeof line.unlocked = {
    takeIn: (incoming) => takeIn(library, incoming),
    onPushed: () => void follow(),
    onCommit() {
      announcing = true;
      records.announce();
      announcing = false;
    },
  };

  if (!signal.aborted) {
    line.unlocked = unlocked;
    live.on(vaultEvents.recordsChanged, () => void catchUp());
    live.on(vaultEvents.planChanged, () => void uploader.recheck());
    live.status.subscribe(({ connected }) => connected && void catchUp());
    const stopReconnects = ports.network.onReconnect(() => void sync());
    const stopChanges = records.changes.subscribe(() => {
      if (announcing) return;
      void uploader.run();
      if (!signal.aborted) void purge();
    });
    signal.addEventListener("abort", () => {
      if (line.unlocked === unlocked) line.unlocked = undefined;
      stopReconnects();
      stopChanges();
      cancelPoll();
    });
    poll();
    void sync();
  }

  return {
    status: line.status,
    sync,
    pull: () => followFeed(library, line),
    resend,
    download,
    placeFiles: copies.run,
    setOffload: (on) => copies.setOffload(on),
    offloadedBytes: () => copies.offloadedBytes(),
  };
}
