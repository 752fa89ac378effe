import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { StoreApi } from "zustand/vanilla";

import type { EngineState } from "../access/state.ts";
import type { OpenVault } from "../open-vault.ts";
import type { Ports } from "../ports/index.ts";
import { DEFAULT_REMINDER_DAYS, reminderDayOf, reminderTime } from "./expiry.ts";

export type AlarmAccess = "granted" | "notAsked" | "denied" | "unavailable";

/** The system's local notifications. They all say the same, so nothing about a document goes here. */
export interface Alarms {
  access(): Promise<AlarmAccess>;
  /** Takes the place of all that are still to come. */
  replace(times: readonly number[]): Promise<void>;
}

/** Kept outside the vault's key, so that a new time zone is followed while locked. */
interface Reminder {
  /** Stands for one item with one date and lead time, and means nothing without the key. */
  id: string;
  day: string;
  /** When the system is to show it, or has. Null while it is not with the system. */
  at: number | null;
}

const STORAGE_KEY = "reminders";
/** iOS drops what goes past 64, and later ones follow as these pass. */
const MAX_ALARMS = 48;

async function remindersIn(vault: OpenVault, known: readonly Reminder[]): Promise<Reminder[]> {
  const times = new Map(known.map(({ id, at }) => [id, at]));
  return (await vault.items.expiring()).flatMap(({ id: itemId, expiresOn, reminderDays }) => {
    if (!expiresOn) return [];
    const day = reminderDayOf({ expiresOn, reminderDays: reminderDays ?? DEFAULT_REMINDER_DAYS });
    const id = vault.localKey.blind(`reminder/${itemId}/${expiresOn}/${day}`);
    return [{ id, day, at: times.get(id) ?? null }];
  });
}

/** Gives a time to each reminder that has not been shown. Documents due together share one alarm. */
function plan(reminders: readonly Reminder[], now: number, silent: boolean) {
  const wasShown = ({ at }: Reminder) => at !== null && at <= now;
  const waiting = silent ? [] : reminders.filter((reminder) => !wasShown(reminder));
  const times = [...new Set(waiting.map(({ day }) => reminderTime(day, now)))]
    .sort((a, b) => a - b)
    .slice(0, MAX_ALARMS);
  const planned = reminders.map((reminder) => {
    const at = reminderTime(reminder.day, now);
    return wasShown(reminder) ? reminder : { ...reminder, at: times.includes(at) ? at : null };
  });
  return { planned, times };
}

/** Keeps the system's alarms in step with the real vault's expiry dates. None rings in the decoy. */
export class Reminders {
  /** As last seen while there was anything to remind of. */
  readonly status = createStore<{ access: AlarmAccess }>(() => ({ access: "granted" }));
  readonly #ports: Ports;
  readonly #state: StoreApi<EngineState>;
  readonly #alarms: Alarms;
  readonly #inTurn = pLimit(1);
  #waiting: Promise<void> | undefined;
  #scheduled: string | undefined;

  constructor(engine: { ports: Ports; state: StoreApi<EngineState> }, alarms: Alarms) {
    this.#ports = engine.ports;
    this.#state = engine.state;
    this.#alarms = alarms;
    // What fails here, through a lock for one, is tried again at the next change or return to the app.
    const refresh = () => void this.refresh().catch(() => {});
    let stopWatching = engine.state.getState().vault?.records.changes.subscribe(refresh);
    engine.state.subscribe(({ vault, phase, covered }, before) => {
      if (vault !== before.vault) {
        stopWatching?.();
        stopWatching = vault?.records.changes.subscribe(refresh);
      }
      if (vault !== before.vault || phase !== before.phase || covered !== before.covered) refresh();
    });
    refresh();
  }

  /** Call it after the permission has changed. */
  refresh(): Promise<void> {
    this.#waiting ??= this.#inTurn(() => {
      this.#waiting = undefined;
      return this.#update();
    });
    return this.#waiting;
  }

  async #update(): Promise<void> {
    const { clock, settings } = this.#ports;
    const stored = (await settings.get(STORAGE_KEY)) ?? "[]";
    const { phase, vault } = this.#state.getState();
    const inDecoy = vault?.kind === "decoy";
    const known = phase === "welcome" ? [] : (JSON.parse(stored) as Reminder[]);
    const reminders = vault && !inDecoy ? await remindersIn(vault, known) : known;
    if (reminders.length > 0) this.status.setState({ access: await this.#alarms.access() });
    const silent = inDecoy || this.status.getState().access !== "granted";
    const { planned, times } = plan(reminders, clock.now(), silent);

    if (times.join() !== this.#scheduled) {
      this.#scheduled = undefined;
      await this.#alarms.replace(times);
      this.#scheduled = times.join();
    }
    const text = JSON.stringify(planned);
    if (text === stored) return;
    await (planned.length === 0 ? settings.remove(STORAGE_KEY) : settings.set(STORAGE_KEY, text));
  }
}
