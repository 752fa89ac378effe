import { useStore } from "zustand";

import { AppError } from "@photo-vault/core";
import { createEngine } from "@photo-vault/vault";
import type { Engine, EngineState, OpenVault, Session } from "@photo-vault/vault";

import { mediaUrls } from "../device/media-url";
import { openPorts } from "../device/ports";

let starting: Promise<Engine> | undefined;
let engine: Engine | undefined;

async function launch(): Promise<Engine> {
  const ports = await openPorts();
  const serverUrl =
    ports.device.platform === "web" ? location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? "");
  engine = await createEngine(ports, { serverUrl, development: __DEV__ });
  engine.state.subscribe(({ lock }, before) => {
    if (lock !== before.lock) mediaUrls.releaseAll();
  });
  return engine;
}

/** The shell awaits this before it draws any screen. After a failure it can be called again. */
export function startEngine(): Promise<Engine> {
  starting ??= launch().catch((error: unknown) => {
    starting = undefined;
    throw error;
  });
  return starting;
}

export function getEngine(): Engine {
  if (!engine) throw new Error("The engine has not started.");
  return engine;
}

export function useEngine<Selected>(select: (state: EngineState) => Selected): Selected {
  return useStore(getEngine().state, select);
}

function whileOpen<Value>(value: Value | null): Value {
  if (value === null) throw new AppError("locked");
  return value;
}

/** Only for screens behind the gate, which a lock unmounts before they can render again. */
export function useVault(): OpenVault {
  return whileOpen(useEngine((state) => state.vault));
}

export function useSession(): Session {
  return whileOpen(useEngine((state) => state.session));
}

/**
 * Wrap every permission request, picker, delete question and share sheet in this. Android sends
 * the app to the background behind them, which would otherwise lock the vault.
 */
export function withSystemDialog<Result>(open: () => Promise<Result>): Promise<Result> {
  return getEngine().withSystemDialog(open);
}

/**
 * Wrap slow work that a lock does not end, such as a request, before asking or reporting anything
 * after it. It throws `locked` if a lock came meanwhile, when the screen may be the decoy's.
 */
export function unlessLocked<Result>(work: Promise<Result>): Promise<Result> {
  const { state } = getEngine();
  const { lock } = state.getState();
  return work.finally(() => {
    if (state.getState().lock !== lock) throw new AppError("locked");
  });
}
