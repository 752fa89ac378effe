import type { ItemQuery } from "@photo-vault/vault";

export const filters = {
  all: {},
  photos: { type: "photo" },
  videos: { type: "video" },
  live: { type: "live" },
  favourites: { favourite: true },
} satisfies Record<string, Omit<ItemQuery, "albumIds">>;

export type Filter = keyof typeof filters;

export const filterNames = Object.keys(filters) as Filter[];
