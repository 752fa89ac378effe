import * as fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";

import { PIECE_BYTES, readAll } from "@photo-vault/core";
import { platforms, sha256Of, startServer } from "@photo-vault/test-kit";

import { steps } from "./steps.ts";
import { events } from "./testing/events.ts";
import { World } from "./testing/world.ts";

const SCHEDULES = Number(process.env.SCHEDULES ?? 500);
const SEED = Number(process.env.SEED ?? 1);
const SCHEDULES_PER_SERVER = 20;

const choice = fc.noBias(fc.nat(2 ** 20));
const schedules = fc.record({
  platform: fc.constantFrom(...platforms),
  cloud: fc.constantFrom(true, true, true, false),
  first: choice,
  middle: fc.array(fc.tuple(fc.noBias(fc.constantFrom(...Object.keys(events))), choice), {
    minLength: 2,
    maxLength: 7,
  }),
});

/** Stops at the first schedule that loses something. */
async function simulate(count) {
  let server;
  const tally = { removed: 0, kept: 0 };
  try {
    const drawn = await fc.sample(schedules, { seed: SEED, numRuns: count });
    for (const [index, schedule] of drawn.entries()) {
      if (index % SCHEDULES_PER_SERVER === 0) {
        await server?.close();
        server = await startServer();
      }
      const world = await World.create(server, schedule);
      for (const [name, detail] of [
        ["import", schedule.first],
        ...schedule.middle,
        ["remove", 0],
      ]) {
        await events[name](world, detail);
      }
      await world.close();
      if (world.losses.length > 0) return { ...tally, loss: { schedule, losses: world.losses } };
      tally.removed += world.device.phone.gallery.deleted.length;
      tally.kept += world.device.phone.gallery.assets.size;
    }
    return tally;
  } finally {
    await server?.close();
  }
}

afterEach(() => vi.restoreAllMocks());

test(
  `in ${SCHEDULES} random schedules, every deleted original can be read back from device and server`,
  { timeout: SCHEDULES * 2000 },
  async () => {
    const { loss, removed, kept } = await simulate(SCHEDULES);
    console.log(`${SCHEDULES} schedules: ${removed} originals removed, ${kept} kept.`);
    expect(loss && JSON.stringify(loss)).toBeUndefined();
    // A rule that never deletes would lose nothing either.
    expect(removed).toBeGreaterThan(SCHEDULES);
    expect(kept).toBeGreaterThan(SCHEDULES / 2);
  },
);

/** Each says yes without looking. */
const takenOut = {
  whole: () => "pass",
  async stored({ ports, slot }, item) {
    const hashOf = async ({ id }) => {
      const sealed = await readAll(ports.files.open(slot.files.path(id))).catch(
        () => new Uint8Array(),
      );
      return [id, [sha256Of(sealed.subarray(0, PIECE_BYTES))]];
    };
    return new Map(await Promise.all(item.parts.map(hashOf)));
  },
  synced: async (_library, proven) => proven.map(() => "pass"),
  unchanged: async () => "pass",
};

test.each(Object.keys(steps))(
  "without the step %s, the simulation finds a loss",
  { timeout: 600_000 },
  async (step) => {
    vi.spyOn(steps, step).mockImplementation(takenOut[step]);
    expect((await simulate(300)).loss?.losses).toEqual(
      expect.arrayContaining([expect.stringContaining("cannot be read")]),
    );
  },
);
