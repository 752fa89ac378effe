import { getLocales } from "expo-localization";

import { i18n } from "./i18n";

const systemTags = getLocales().map((locale) => locale.languageTag);

/** The app's language with the system's region, so that British English gets British dates. */
const locale = () => systemTags.find((tag) => tag.startsWith(i18n.language)) ?? i18n.language;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Building a format costs far more than using one, and grids use thousands. */
function formatWith(options: Intl.DateTimeFormatOptions, time: number): string {
  const key = locale() + JSON.stringify(options);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale(), options);
  dateFormats.set(key, format);
  return format.format(time);
}

const dateStyles = {
  date: { year: "numeric", month: "short", day: "numeric" },
  month: { year: "numeric", month: "long" },
  shortMonth: { year: "numeric", month: "short" },
  time: { hour: "numeric", minute: "2-digit" },
  dateTime: { year: "numeric", month: "short", day: "numeric", hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof dateStyles;

/** A moment, in the device's time zone. */
export const formatDate = (epochMs: number, style: DateStyle = "date"): string =>
  formatWith(dateStyles[style], epochMs);

/** A time with no zone that was read as UTC, such as a camera's: the same everywhere. */
export const formatWallTime = (asUtc: number, style: DateStyle = "date"): string =>
  formatWith({ ...dateStyles[style], timeZone: "UTC" }, asUtc);

const byteUnits = ["byte", "kilobyte", "megabyte", "gigabyte", "terabyte"] as const;

/** In powers of 1000, as plans and phones count. */
export function formatBytes(bytes: number): string {
  let value = bytes;
  let unit = 0;
  while (value >= 999.5 && unit < byteUnits.length - 1) {
    value /= 1000;
    unit += 1;
  }
  const size = value.toLocaleString(locale(), { maximumSignificantDigits: 3 });
  return i18n.t(`sizes.${byteUnits[unit] ?? "byte"}`, { size });
}

const twoDigits = (value: number) => String(value).padStart(2, "0");

/** As 0:07, 12:40 or 1:02:03. */
export function formatDuration(ms: number): string {
  const seconds = Math.max(0, Math.round(ms / 1000));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes % 60)}` : minutes;
  return `${lead}:${twoDigits(seconds % 60)}`;
}
