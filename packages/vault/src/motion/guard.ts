import { createStore } from "zustand/vanilla";
import type { StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { EngineState } from "../access/state.ts";
import type { MotionSample, Ports } from "../ports/index.ts";
import { Dwell, FACE_DOWN_G, Shake } from "./gestures.ts";
import { openStream } from "./stream.ts";
import type { MotionStream } from "./stream.ts";

export interface MotionReading {
  /** "off": the sensor is not running. "silent": it should be, and sends nothing. */
  pose: "off" | "waiting" | "silent" | "faceUp" | "tilted" | "faceDown";
  /** How much of the face-down second has passed, in tenths from 0 to 1. */
  progress: number;
}

interface Reactions {
  onFaceDown(): void;
  onShake(): void;
}

function poseOf(z: number): MotionReading["pose"] {
  if (z < FACE_DOWN_G) return "faceDown";
  return z > -FACE_DOWN_G ? "faceUp" : "tilted";
}

/**
 * Runs the sensor while a vault is open and a motion setting is on. It lives in the engine, so no
 * screen, sheet or dialog can keep it from locking.
 */
export function guardMotion(ports: Ports, state: StoreApi<EngineState>, react: Reactions) {
  const reading = createStore<MotionReading>(() => ({ pose: "off", progress: 0 }));
  let stream: MotionStream | undefined;

  function show(pose: MotionReading["pose"], progress = 0): void {
    const next = { pose, progress: Math.floor(progress * 10) / 10 };
    if (!shallow(next, reading.getState())) reading.setState(next);
  }

  function start(): MotionStream {
    const [dwell, shake] = [new Dwell(), new Shake()];
    const security = () => state.getState().security;
    show("waiting");
    return openStream(ports, {
      onSample(sample: MotionSample) {
        const [lain, shaken] = [dwell.add(sample), shake.add(sample)];
        if (Number.isFinite(sample.z)) show(poseOf(sample.z), dwell.progress);
        if (lain && security().faceDownLock) react.onFaceDown();
        else if (shaken && security().shakeAction !== "off") react.onShake();
      },
      onSilence() {
        show("silent");
        // Last seen face down, a second or more ago.
        if (dwell.isFaceDown && security().faceDownLock) react.onFaceDown();
      },
    });
  }

  state.subscribe(({ session, security, covered }, before) => {
    const wanted = session !== null && (security.faceDownLock || security.shakeAction !== "off");
    if (stream && (!wanted || session !== before.session)) {
      stream.stop();
      stream = undefined;
      show("off");
    }
    if (wanted) stream ??= start();
    if (before.covered && !covered) stream?.wake();
  });

  return reading;
}
