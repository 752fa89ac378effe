import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import type { Argon2Cost } from "@photo-vault/core";

import { keyringFacts } from "./access/context.ts";
import type { AccessContext } from "./access/context.ts";
import { createDemoMove } from "./access/demo-move.ts";
import { DeviceStore } from "./access/device-store.ts";
import { Door } from "./access/door.ts";
import { createEnrolment } from "./access/enrolment.ts";
import { createKeyChanges } from "./access/key-changes.ts";
import { Keyring } from "./access/keyring.ts";
import { PIN_COST } from "./access/pin.ts";
import { createPreferences, loadPreferences } from "./access/preferences.ts";
import { createPresence } from "./access/presence.ts";
import { Slots } from "./access/slots.ts";
import { nothingOpen } from "./access/state.ts";
import type { EngineState } from "./access/state.ts";
import { Sweeper } from "./access/sweeper.ts";
import { Tries } from "./access/tries.ts";
import { createUnlocking } from "./access/unlocking.ts";
import { clearDevice, markWipe } from "./access/wipe.ts";
import { ServerLink } from "./account/server-link.ts";
import { checkIn } from "./account/sign-in.ts";
import { Uploader } from "./cloud/uploader.ts";
import { guardMotion } from "./motion/guard.ts";
import type { Ports } from "./ports/index.ts";

export interface EngineOptions {
  /** Used until the user sets another. Empty where the build names no server. */
  serverUrl: string;
  /** Allows plain HTTP beyond loopback. */
  development?: boolean;
  /** For a new PIN. An existing one keeps the cost that it was set with. */
  pinCost?: Argon2Cost;
}

export type Engine = Awaited<ReturnType<typeof createEngine>>;

/** Deleting from the gallery is the one system dialog that the engine opens itself. */
function withDeleteQuestion(
  ports: Ports,
  hold: (ask: () => Promise<void>) => Promise<void>,
): Ports {
  const { gallery } = ports;
  return {
    ...ports,
    gallery: {
      access: () => gallery.access(),
      describe: (assetId) => gallery.describe(assetId),
      open: (assetId, resourceKey) => gallery.open(assetId, resourceKey),
      remove: (assetIds) => hold(() => gallery.remove(assetIds)),
    },
  };
}

async function loadContext(ports: Ports, options: EngineOptions): Promise<AccessContext> {
  const { serverUrl: defaultAddress, development } = options;
  const [store, link, security] = await Promise.all([
    DeviceStore.open(ports),
    ServerLink.open(ports, { defaultAddress, development }),
    loadPreferences(ports.settings),
  ]);
  const keyring = await Keyring.load(ports, store);
  const state = createStore<EngineState>(() => ({
    ...nothingOpen,
    ...keyringFacts(keyring),
    phase: keyring.exists ? "locked" : "welcome",
    security,
    waitMs: 0,
    lock: { count: 0, faceDown: false },
    covered: false,
  }));
  const tries = new Tries(ports.clock, store, (waitMs) => state.setState({ waitMs }));
  await tries.load();
  const [slots, sweeper] = [new Slots(ports), new Sweeper(ports.files)];
  return { ports, state, link, store, keyring, tries, slots, sweeper, inTurn: pLimit(1) };
}

/** The device's one way in and out. Call once a launch: it always starts locked, or at Welcome. */
export async function createEngine(device: Ports, options: EngineOptions) {
  const ports = withDeleteQuestion(device, (ask) => presence.withSystemDialog(ask));
  const context = await loadContext(ports, options);
  const { state, link, store, keyring, tries, slots, sweeper, inTurn } = context;
  if (!keyring.exists) await clearDevice(context);
  sweeper.sweep();

  const door = new Door(context);
  const { guardsNothing, ...enrolment } = createEnrolment(
    context,
    door,
    options.pinCost ?? PIN_COST,
  );
  let wiping: Promise<void> | undefined;

  function lock(): void {
    if (!wiping) door.lock(keyring.exists ? "locked" : "welcome");
  }

  /** Removes every vault, key and setting from this device, and returns to Welcome. */
  function wipe(): Promise<void> {
    if (wiping) return wiping;
    wiping = inTurn(async () => {
      await markWipe(context);
      await clearDevice(context);
    }).finally(() => {
      wiping = undefined;
      lock();
    });
    door.lock("busy");
    return wiping;
  }

  function checkStanding(): void {
    if (state.getState().owner === "account") void checkIn(link);
  }

  const presence = createPresence(ports.clock, {
    cover(covered) {
      state.setState({ covered });
      if (!covered) checkStanding();
    },
    lock() {
      if (state.getState().phase !== "pinSetup" || !guardsNothing()) lock();
    },
  });

  const motion = guardMotion(ports, state, {
    onFaceDown: () => door.lock("locked", true),
    onShake() {
      const { security, session, hasDecoy } = state.getState();
      const toDecoy = security.shakeAction === "decoy";
      // The hand is still shaking when the decoy opens.
      if (toDecoy && session?.kind === "decoy") return;
      // A switch that fails ends on the Lock screen.
      if (toDecoy && hasDecoy) door.switchToDecoy().catch(() => {});
      else lock();
    },
  });

  const stops = [
    ports.network.onReconnect(checkStanding),
    link.status.subscribe(({ standing }) => {
      // A wipe that fails is ordered again by the next check, or resumed from its marker.
      if (standing === "revoked" && state.getState().owner !== "demo") wipe().catch(() => {});
    }),
  ];
  checkStanding();
  if (state.getState().owner === "account") {
    // Uploads need no key. A slot that fails to open says so at the unlock.
    slots.open(keyring.ring.slots.main).then(
      (slot) => Uploader.of(ports, slot, link).retryAll(),
      () => {},
    );
  }

  return {
    ports,
    state,
    link,
    motion,
    lock,
    wipe,
    ...enrolment,
    ...presence,
    ...createUnlocking(context, door),
    ...createKeyChanges(context, door),
    ...createDemoMove(context, door),
    ...createPreferences(ports.settings, state),

    /** The real vault's slot, open even while locked, for what arrives then. Null before a first PIN. */
    mainSlot: async () => (keyring.exists ? slots.open(keyring.ring.slots.main) : null),

    /** A lock sweeps no temporary file until `work` ends. For a capture on its way to the inbox. */
    keepTemporaryFiles: <Result>(work: () => Promise<Result>) => sweeper.holdDuring(work),

    /** Locks, and lets go of timers and databases. */
    async close(): Promise<void> {
      for (const stop of stops) stop();
      lock();
      await inTurn(async () => {
        tries.stop();
        await sweeper.settle();
        await slots.closeAll();
        await store.close();
      });
    },
  };
}
