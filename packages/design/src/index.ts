export * from "./metrics.ts";
export * from "./themes.ts";
