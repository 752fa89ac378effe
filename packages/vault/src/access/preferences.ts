import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import { AppError } from "@photo-vault/core";

import type { KeyValue } from "../ports/index.ts";
import type { Session } from "../session.ts";

export const shakeActions = ["off", "lock", "decoy"] as const;
export const iconVariants = [
  "default",
  "calculator",
  "notes",
  "weather",
  "clock",
  "compass",
] as const;

// A value that cannot be read falls back to its default alone, and never stops a launch.
const schema = z.object({
  faceDownLock: z.boolean().catch(true),
  shakeAction: z.enum(shakeActions).catch("off"),
  stealth: z.boolean().catch(false),
  intruderPhoto: z.boolean().catch(false),
  iconVariant: z.enum(iconVariants).catch("default"),
  screenshotBlock: z.boolean().catch(true),
});

export type SecurityPreferences = z.output<typeof schema>;
export type IconVariant = SecurityPreferences["iconVariant"];

const KEY = "security";

export const defaultPreferences: SecurityPreferences = schema.parse({});

export async function loadPreferences(settings: KeyValue): Promise<SecurityPreferences> {
  const stored = await settings.get(KEY);
  try {
    return schema.parse(JSON.parse(stored ?? "{}"));
  } catch {
    return defaultPreferences;
  }
}

interface Published {
  security: SecurityPreferences;
  session: Session | null;
}

export function createPreferences(settings: KeyValue, state: StoreApi<Published>) {
  // The decoy has a stealth flag of its own that is never stored, so it neither shows nor changes the real one.
  let realStealth: boolean | undefined;
  state.subscribe(({ session, security }, before) => {
    if (session === before.session) return;
    const stealth = realStealth ?? security.stealth;
    realStealth = session?.kind === "decoy" ? stealth : undefined;
    state.setState({ security: { ...security, stealth: realStealth === undefined && stealth } });
  });

  return {
    /** Takes effect at once, and is taken back if it cannot be stored. */
    async setSecurity(change: Partial<SecurityPreferences>): Promise<void> {
      const { session, security: before } = state.getState();
      if (!session) throw new AppError("locked");
      const security = schema.parse({ ...before, ...change });
      if (session.kind === "decoy") {
        if (Object.keys(change).some((name) => name !== "stealth")) throw new AppError("forbidden");
        return state.setState({ security });
      }
      state.setState({ security });
      await settings.set(KEY, JSON.stringify(security)).catch((error: unknown) => {
        state.setState({ security: before });
        throw error;
      });
    },
  };
}
