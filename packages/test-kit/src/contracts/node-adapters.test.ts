import { setTimeout as sleep } from "node:timers/promises";

import { describe, onTestFinished } from "vitest";

import { makeJpeg, nodePorts, Phone, platforms, startEchoServer, tempFolder } from "../index.ts";
import { runContract } from "../testing/run-contract.ts";
import * as contracts from "./index.ts";

function real() {
  const folder = tempFolder();
  onTestFinished(() => folder[Symbol.dispose]());
  return nodePorts(folder.path);
}

describe("Node", () => {
  runContract("clock", contracts.clockContract, () => ({ clock: real().clock, pass: sleep }));
  runContract("crypto", contracts.cryptoContract, () => real().crypto);
  runContract("databases", contracts.databasesContract, () => real().databases);
  runContract("files", contracts.filesContract, () => real().files);
  runContract("network", contracts.networkContract, async () => {
    const { url, close } = await startEchoServer();
    onTestFinished(close);
    return { network: real().network, url };
  });
});

describe.each(platforms)("the simulated %s phone", (platform) => {
  const phone = () => new Phone({ platform });

  runContract("clock", contracts.clockContract, () => {
    const { clock } = phone();
    return { clock, pass: (ms) => clock.advance(ms) };
  });
  runContract("databases", contracts.databasesContract, () => phone().ports.databases);
  runContract("files", contracts.filesContract, () => phone().ports.files);
  runContract("secrets", contracts.keyValueContract, () => phone().ports.secrets);
  runContract("settings", contracts.keyValueContract, () => phone().ports.settings);
  runContract("gallery", contracts.galleryContract, () => {
    const { gallery, ports } = phone();
    return {
      gallery: ports.gallery,
      add: (name, bytes) => gallery.add({ name, bytes }),
      edit: (id, bytes) => gallery.edit(id, bytes),
    };
  });
  runContract("motion", contracts.motionContract, () => {
    const { motion, ports } = phone();
    return {
      motion: ports.motion,
      rest: (pose) => motion.hold({ z: pose === "faceUp" ? 1 : -1 }, 300),
    };
  });
  runContract("previews", contracts.previewsContract, () => ({
    previews: phone().ports.previews,
    photo: makeJpeg({ width: 400, height: 300 }),
  }));
});
