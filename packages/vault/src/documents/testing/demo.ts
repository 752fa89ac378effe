import { onTestFinished } from "vitest";

import { sourceOf } from "@photo-vault/core";
import { Phone } from "@photo-vault/test-kit";

import { createEngine } from "../../engine.ts";

export const [pin, decoyPin] = ["2580", "1397"];

export const fileOf = (name: string, bytes: Uint8Array) => ({
  name,
  open: async () => sourceOf(bytes),
});

export async function launch(phone = new Phone()) {
  const engine = await createEngine(phone.ports, { serverUrl: "" });
  onTestFinished(() => engine.lock());
  return {
    phone,
    engine,
    vault: () => engine.state.getState().vault!,
    async setUp() {
      engine.startDemo();
      await engine.setPin(pin, { decoyPin });
    },
  };
}
