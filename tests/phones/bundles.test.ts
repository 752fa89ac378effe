import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join, resolve } from "node:path";

import { expect, test } from "vitest";

const app = resolve(import.meta.dirname, "../../apps/mobile");
const output = join(app, "dist/phones");

// The browser build accepts imports that a phone does not, so only this catches them.
test("the app bundles for iOS and Android, with the server address built in", () => {
  const address = "https://vault.example.org";
  // Hermes ships no compiler for Linux on Arm.
  const plain = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  execFileSync("expo", ["export", "-p", "ios", "-p", "android", "--output-dir", output, ...plain], {
    cwd: app,
    env: { ...process.env, NODE_ENV: "production", EXPO_PUBLIC_SERVER_URL: address },
  });

  const { fileMetadata } = JSON.parse(readFileSync(join(output, "metadata.json"), "utf8"));
  for (const platform of ["ios", "android"]) {
    expect(readFileSync(join(output, fileMetadata[platform].bundle)).includes(address)).toBe(true);
  }
});
