export type * from "./account/api.ts";
export * from "./account/server-link.ts";
export * from "./account/sign-in.ts";
export type * from "./cloud/cloud.ts";
export * from "./library/model.ts";
export type * from "./ports/index.ts";
export type * from "./session.ts";
