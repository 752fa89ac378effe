import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { AppError, codeOf, limits, sharingRoutes } from "@photo-vault/core";
import type { ErrorCode, ServerShare } from "@photo-vault/core";

import type { Api } from "../account/api.ts";
import type { Cloud } from "../cloud/cloud.ts";
import { rerun } from "../cloud/rerun.ts";
import type { Library } from "../library/library.ts";
import type { People } from "../people/people.ts";
import { AlbumKeys } from "./album-keys.ts";

/** An open account vault, as sharing uses it. */
export interface Sharer extends Library {
  userId: string;
  api: Api;
  cloud: Cloud;
  people: People;
}

export interface Share extends Omit<ServerShare, "envelope" | "title"> {
  /** Null where the album does not open, and `problem` says why. */
  name: string | null;
  problem: ErrorCode | null;
}

export interface OpenShare extends Share {
  keys: AlbumKeys;
}

const nameSchema = z.string().max(2 * limits.albumNameLength);

const slotOf = ({ id, epoch, owner }: Pick<Share, "id" | "epoch" | "owner">) =>
  `${id}/${epoch}/${owner.id}`;

/** The shared albums that this account is in, as the server last listed them. */
export class Shares {
  readonly state = createStore<{ shares: Share[] | null; error: ErrorCode | null }>(() => ({
    shares: null,
    error: null,
  }));
  readonly refresh = rerun(() =>
    this.#load().catch((error: unknown) => {
      this.state.setState({ error: codeOf(error) });
      throw error;
    }),
  );
  readonly #sharer: Sharer;
  readonly #keys = new Map<string, AlbumKeys>();

  constructor(sharer: Sharer) {
    this.#sharer = sharer;
    sharer.signal.addEventListener("abort", () => this.state.setState({ shares: null }));
  }

  find(shareId: string | undefined): Share | undefined {
    return this.state.getState().shares?.find(({ id }) => id === shareId);
  }

  /** Throws `notFound`, or the share's problem. */
  get(shareId: string): OpenShare {
    const share = this.find(shareId);
    const keys = share && this.#keys.get(slotOf(share));
    if (!share || !keys || share.problem) throw new AppError(share?.problem ?? "notFound");
    return { ...share, keys };
  }

  /** Runs `work` on the share as it is known, and once more if its key or members have changed since. */
  async with<Result>(shareId: string, work: (share: OpenShare) => Promise<Result>) {
    if (!this.find(shareId)) await this.refresh();
    return work(this.get(shareId)).catch(async (error: unknown) => {
      if (codeOf(error) !== "shareChanged") throw error;
      await this.refresh();
      return work(this.get(shareId));
    });
  }

  async #load(): Promise<void> {
    const { api, key, signal } = this.#sharer;
    const reply = await api.call(sharingRoutes.list, {}, signal);
    const shares: Share[] = [];
    for (const share of reply.shares) {
      const { envelope: _envelope, title: _title, ...facts } = share;
      const opened = await this.#nameOf(share).then(
        (name) => ({ name, problem: null }),
        (error: unknown) => ({ name: null, problem: codeOf(error) }),
      );
      shares.push({ ...facts, ...opened });
    }
    key.reveal();
    shares.sort((a, b) => (a.name ?? "").localeCompare(b.name ?? ""));
    this.state.setState({ shares, error: null });
  }

  async #nameOf(share: ServerShare): Promise<string> {
    const { people, userId } = this.#sharer;
    const owner = await people.pin(share.owner);
    if ((share.role === "owner") !== (owner.id === userId)) throw new AppError("badReply");
    const slot = slotOf(share);
    const keys = this.#keys.get(slot) ?? (await AlbumKeys.open(this.#sharer, share, owner));
    this.#keys.set(slot, keys);
    return keys.open("title", { epoch: share.epoch, sealed: share.title }, nameSchema);
  }
}
