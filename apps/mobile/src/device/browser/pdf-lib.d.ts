// The package's main entry reaches tslib through a wrapper that Metro cannot run. This build has it inside.
declare module "pdf-lib/dist/pdf-lib.esm.js" {
  export * from "pdf-lib";
}
