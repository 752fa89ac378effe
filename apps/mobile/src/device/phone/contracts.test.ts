import { setTimeout as sleep } from "node:timers/promises";

import { describe, onTestFinished } from "vitest";

import { makeJpeg, platforms, startEchoServer } from "@photo-vault/test-kit";
import * as contracts from "@photo-vault/test-kit/contracts";
import { runContract } from "@photo-vault/test-kit/run-contract";

import { launch, newHandset } from "../testing/launch";

describe.each(platforms)("the phone adapters as %s", (platform) => {
  const start = () => launch(newHandset(platform));
  const port = (name) => async () => (await start()).ports[name];

  runContract("clock", contracts.clockContract, async () => ({
    clock: await port("clock")(),
    pass: sleep,
  }));
  runContract("crypto", contracts.cryptoContract, port("crypto"));
  runContract("databases", contracts.databasesContract, port("databases"));
  runContract("files", contracts.filesContract, port("files"));
  runContract("secrets", contracts.keyValueContract, port("secrets"));
  runContract("settings", contracts.keyValueContract, port("settings"));

  runContract("gallery", contracts.galleryContract, async () => {
    const { handset, ports } = await start();
    return {
      gallery: ports.gallery,
      add: (name, bytes) => handset.addAsset([{ type: 1, name, bytes }]),
      edit: (id, bytes) => void (handset.assets.get(id).resources[0].bytes = bytes),
    };
  });

  runContract("motion", contracts.motionContract, async () => {
    const { ports, sensors } = await start();
    return { motion: ports.motion, rest: (pose) => sensors.rest(pose) };
  });

  runContract("network", contracts.networkContract, async () => {
    const { url, close } = await startEchoServer();
    onTestFinished(close);
    return { network: await port("network")(), url };
  });

  runContract("previews", contracts.previewsContract, async () => ({
    previews: await port("previews")(),
    photo: makeJpeg({ width: 400, height: 300 }),
  }));
});
