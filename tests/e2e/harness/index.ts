import { test as base, expect } from "@playwright/test";

import type { Device } from "./device.ts";
import { Rig } from "./rig.ts";
import type { Server } from "./server.ts";

export { expect };
export * from "./defences.ts";
export * from "./plaintext.ts";
export * from "./steps.ts";

interface Fixtures {
  /** Settings for the server, through `test.use`. */
  serverEnv: Record<string, string>;
  rig: Rig;
  server: Server;
  newDevice: Rig["newDevice"];
  device: Device;
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],

  rig: async ({ serverEnv }, use, info) => {
    await using rig = await Rig.start(serverEnv);
    await use(rig);
    for (const [index, { page }] of rig.devices.entries()) {
      if (info.status !== info.expectedStatus && !page.isClosed()) {
        await page.screenshot({ path: info.outputPath(`device-${index + 1}.png`) });
      }
    }
    expect(rig.devices.flatMap((device) => device.faults)).toEqual([]);
  },

  server: ({ rig }, use) => use(rig.server),
  newDevice: ({ rig }, use) => use((options) => rig.newDevice(options)),
  device: async ({ rig }, use) => use(await rig.newDevice()),
});
