export type * from "./account/api.ts";
export type * from "./cloud/cloud.ts";
export * from "./library/model.ts";
export type * from "./ports/index.ts";
export type * from "./session.ts";
