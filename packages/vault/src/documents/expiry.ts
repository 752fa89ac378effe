import dayjs from "dayjs";

import { AppError } from "@photo-vault/core";

import type { Library } from "../library/library.ts";

export const DEFAULT_REMINDER_DAYS = 30;
const MAX_REMINDER_DAYS = 365;
const REMINDER_HOUR = 9;

export interface Expiry {
  /** As 2030-01-31. */
  expiresOn: string;
  reminderDays: number;
}

/** The calendar day in the device's time zone, as 2030-01-31. */
export const dayOf = (time: number | Date): string => dayjs(time).format("YYYY-MM-DD");

export const startOfDay = (day: string): Date => dayjs(day).toDate();

/** Negative once the day has passed. */
export const daysUntil = (day: string, now: number): number =>
  dayjs(day).diff(dayjs(now).startOf("day"), "day");

export const reminderDayOf = ({ expiresOn, reminderDays }: Expiry): string =>
  dayOf(dayjs(expiresOn).subtract(reminderDays, "day").valueOf());

/** 09:00 local time on that day or, once that has passed, the next 09:00. */
export function reminderTime(day: string, now: number): number {
  const [onTheDay, today] = [dayjs(day), dayjs(now).startOf("day")];
  const first = onTheDay.isAfter(today) ? onTheDay : today;
  const at = first.hour(REMINDER_HOUR).valueOf();
  return at > now ? at : first.add(1, "day").hour(REMINDER_HOUR).valueOf();
}

function isValid({ expiresOn, reminderDays }: Expiry): boolean {
  const isDay = /^(19|2\d)\d\d-/u.test(expiresOn) && dayOf(startOfDay(expiresOn)) === expiresOn;
  const inRange = reminderDays >= 0 && reminderDays <= MAX_REMINDER_DAYS;
  return isDay && inRange && Number.isInteger(reminderDays);
}

/** Null takes the date and its reminder away. */
export async function setExpiry(library: Library, itemId: string, expiry: Expiry | null) {
  if (expiry && !isValid(expiry)) throw new AppError("badDate");
  await library.items.change([itemId], expiry ?? { expiresOn: null, reminderDays: null });
}
