import pLimit from "p-limit";

import type { InboxEntry, Library } from "@photo-vault/vault";

import type { Collage } from "./collage.ts";
import type { Corners, Edit, Marks } from "./paint/jobs.ts";
import type { Span } from "./trim.ts";

const PURPOSE = "draft";

/** What each kind of work keeps. Its subject is an item, or for a collage or a scan an album. */
export interface Drafted {
  edit: Edit;
  trim: Span[];
  marks: Marks;
  collage: Collage;
  /** By page. */
  scan: Record<string, Corners>;
}

export interface DraftNote<Kind extends keyof Drafted = keyof Drafted> {
  kind: Kind;
  subject: string;
  value: Drafted[Kind];
}

/** Oldest first. An entry that does not open is left out, and left alone. */
export async function entriesFor<Note>({ slot, localKey }: Library, purpose: string) {
  const ids = await slot.inbox.ids(purpose);
  const opened = await Promise.allSettled(ids.map((id) => slot.inbox.open<Note>(localKey, id)));
  localKey.reveal();
  return opened.flatMap((each) => (each.status === "fulfilled" ? [each.value] : []));
}

export const listDrafts = (vault: Library) => entriesFor<DraftNote>(vault, PURPOSE);

/** Work in progress. It is sealed to the inbox key, so the last change is kept even after a lock. */
export class Draft<Kind extends keyof Drafted> {
  /** What an earlier visit left. */
  readonly found: Drafted[Kind] | undefined;
  readonly #vault: Library;
  readonly #about: { kind: Kind; subject: string };
  readonly #inTurn = pLimit(1);
  #entryIds: string[];
  #changes = 0;

  private constructor(vault: Library, kind: Kind, subject: string, kept: InboxEntry<DraftNote>[]) {
    this.found = kept.at(-1)?.note.value as Drafted[Kind] | undefined;
    this.#vault = vault;
    this.#about = { kind, subject };
    this.#entryIds = kept.map(({ id }) => id);
  }

  static async open<Kind extends keyof Drafted>(vault: Library, kind: Kind, subject: string) {
    const all = await listDrafts(vault);
    const kept = all.filter(({ note }) => note.kind === kind && note.subject === subject);
    return new Draft(vault, kind, subject, kept);
  }

  /** Null discards the draft. Of the values that wait, only the last is written. */
  keep(value: Drafted[Kind] | null): Promise<void> {
    const change = ++this.#changes;
    const { db, inbox } = this.#vault.slot;
    return this.#inTurn(async () => {
      if (change !== this.#changes) return;
      const stale = [...this.#entryIds];
      if (value) this.#entryIds.push(await inbox.put(PURPOSE, [], { ...this.#about, value }));
      if (stale.length > 0) await db.commit(stale.map((id) => inbox.handOver(id)));
      this.#entryIds.splice(0, stale.length);
    });
  }
}
