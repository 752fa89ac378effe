// Metro cannot build a service worker or resolve files from inside a worker, so the browser's
// workers are bundled here, into the folder that Expo copies to the root of the web build.
import { copyFile, cp, glob, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { build } from "rolldown";
import type { BuildOptions } from "rolldown";

const sources = path.join(import.meta.dirname, "../src/device/workers");
const root = process.argv[2] ?? path.join(import.meta.dirname, "../public");
const folder = path.join(root, "workers");
const shared: BuildOptions = {
  platform: "browser",
  external: ["fs", "path", /^node:/u],
  // Or one constant from the core package would bring all of its schemas along.
  treeshake: { moduleSideEffects: false },
};

await rm(folder, { recursive: true, force: true });
for await (const file of glob("*.worker.ts", { cwd: sources })) {
  await build({
    ...shared,
    input: { [path.basename(file, ".worker.ts")]: path.join(sources, file) },
    output: { dir: folder, format: "esm", minify: true },
  });
}
for (const wasm of [
  "@sqlite.org/sqlite-wasm/sqlite3.wasm",
  "canvaskit-wasm/bin/full/canvaskit.wasm",
  "libheif-js/libheif-wasm/libheif.wasm",
]) {
  await copyFile(fileURLToPath(import.meta.resolve(wasm)), path.join(folder, path.basename(wasm)));
}
const workerFiles = (await readdir(folder)).map((file) => `/workers/${file}`);
// A service worker controls only pages at or below its own folder.
await build({
  ...shared,
  input: path.join(sources, "service.ts"),
  transform: { define: { WORKER_FILES: JSON.stringify(workerFiles) } },
  output: { file: path.join(root, "service-worker.js"), format: "iife", minify: true },
});
// PDF.js fetches its worker, fonts and decoders by address. Its script engine is left out.
const pdfJs = path.dirname(fileURLToPath(import.meta.resolve("pdfjs-dist/package.json")));
const pdfParts = ["cmaps", "iccs", "standard_fonts", "wasm", "legacy/build/pdf{,.worker}.min.mjs"];
for await (const part of glob(pdfParts, { cwd: pdfJs })) {
  await cp(path.join(pdfJs, part), path.join(folder, "pdf", path.basename(part)), {
    recursive: true,
    filter: (source) => !/quickjs|nowasm/iu.test(path.basename(source)),
  });
}
