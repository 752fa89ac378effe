import * as contracts from "@photo-vault/test-kit/contracts";

import { idOf, grants } from "../../../apps/mobile/src/device/browser/granted-folders.ts";

const pass = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

async function gallerySubject({ gallery }) {
  await lab.galleryPicker.requestAccess();
  const [grant] = await grants();
  const names = new Map();
  return {
    gallery,
    async add(name, bytes) {
      await lab.putInFolder(name, bytes);
      names.set(idOf(grant, name), name);
      return idOf(grant, name);
    },
    edit: (id, bytes) => lab.putInFolder(names.get(id), bytes),
  };
}

/** Each case's name, with "passed" or what went wrong. The test supplies `restDevice`. */
export async function runContracts(echoUrl) {
  const ports = await lab.opening;
  const { clock, motion, network, previews } = ports;
  const suites = {
    clock: [contracts.clockContract, { clock, pass }],
    crypto: [contracts.cryptoContract, ports.crypto],
    databases: [contracts.databasesContract, ports.databases],
    files: [contracts.filesContract, ports.files],
    gallery: [contracts.galleryContract, await gallerySubject(ports)],
    motion: [contracts.motionContract, { motion, rest: (pose) => restDevice(pose) }],
    network: [contracts.networkContract, { network, url: echoUrl }],
    previews: [contracts.previewsContract, { previews, photo: await lab.makeJpeg(400, 300) }],
    secrets: [contracts.keyValueContract, ports.secrets],
    settings: [contracts.keyValueContract, ports.settings],
  };
  const outcomes = [];
  for (const [port, [contract, subject]] of Object.entries(suites)) {
    for (const [name, check] of Object.entries(contract)) {
      outcomes.push([`${port} ${name}`, await check(subject).then(() => "passed", String)]);
    }
  }
  return outcomes;
}
