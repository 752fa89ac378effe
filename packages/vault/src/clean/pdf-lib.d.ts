// This build of the library loads alike under Node and Metro, which cannot run its main entry.
declare module "pdf-lib/dist/pdf-lib.js" {
  export * from "pdf-lib";
}
