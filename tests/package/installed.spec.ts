import { execFileSync, spawnSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { dirname, join, resolve } from "node:path";
import { pathToFileURL } from "node:url";

import { expect, test } from "@playwright/test";

import { makeJpeg, tempFolder } from "@photo-vault/test-kit";

import { Rig } from "../e2e/harness/rig.ts";
import { importFromGallery, signUp } from "../e2e/harness/steps.ts";

const root = resolve(import.meta.dirname, "../..");
const { version } = JSON.parse(readFileSync(join(root, "package.json"), "utf8"));

// As in the user's shell: the Node that ran npm, and none of the checkout's own tools.
const PATH = [
  dirname(process.env.npm_node_execpath ?? process.execPath),
  ...process.env.PATH.split(":").filter((folder) => !folder.startsWith(root)),
].join(":");
const npm = (cwd, ...args) => execFileSync("npm", args, { cwd, env: { ...process.env, PATH } });

const sources = {
  "a tarball"(folder) {
    npm(root, "pack", "--pack-destination", folder);
    return join(folder, `photo-vault-${version}.tgz`);
  },
  "a git address": () => `git+${pathToFileURL(root)}`,
};

for (const [kind, makeSource] of Object.entries(sources)) {
  test(`installed from ${kind}, the command serves the app and the main job works`, async () => {
    using folder = tempFolder();
    const prefix = join(folder.path, "prefix");
    npm(
      folder.path,
      "install",
      "--global",
      "--install-links",
      "--prefix",
      prefix,
      makeSource(folder.path),
    );
    const command = join(prefix, "bin/photo-vault");
    const env = {
      ...process.env,
      PATH,
      XDG_CACHE_HOME: join(folder.path, "cache"),
      VAULT_WEB_DIR: undefined,
    };
    const run = (args, settings) =>
      spawnSync(command, args, {
        cwd: folder.path,
        env: { ...env, ...settings },
        encoding: "utf8",
      });

    expect(run(["--version"]).stdout).toBe(`${version}\n`);
    expect(run(["--help"]).stdout).toContain("VAULT_DATA_DIR");
    const notAFolder = join(folder.path, "file");
    writeFileSync(notAFolder, "");
    const unwritable = run([], { PORT: "0", VAULT_DATA_DIR: join(notAFolder, "data") });
    expect(unwritable).toMatchObject({ status: 1, stderr: expect.stringContaining(notAFolder) });

    await using rig = await Rig.start({ PATH, XDG_CACHE_HOME: env.XDG_CACHE_HOME }, command);
    const PORT = new URL(rig.server.url).port;
    expect(run([], { PORT })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`Port ${PORT} is in use`),
    });

    const device = await rig.newDevice();
    await signUp(device);
    await importFromGallery(device, [{ name: "a.jpg", bytes: makeJpeg() }]);
    await device.id("remove-originals").click();
    await expect(device.id("removal-summary")).toContainText("1 original removed");
    expect(await device.galleryNames()).toEqual([]);
    expect(device.faults).toEqual([]);
  });
}
