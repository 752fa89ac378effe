const WRITTEN_TIME = /^\s*(\d{4})[:/-](\d\d)[:/-](\d\d)[ T](\d\d):(\d\d)(?::(\d\d))?/u;

/** The clock's reading as it was written, with any zone left off. Null unless it is a real time. */
export function wallTime(text: unknown): string | null {
  const [, year, month, day, hour, minute, second = "00"] = WRITTEN_TIME.exec(String(text)) ?? [];
  const time = `${year}-${month}-${day}T${hour}:${minute}:${second}`;
  const parsed = new Date(`${time}Z`);
  // Parsing would take 31 February for a day in March.
  return !Number.isNaN(parsed.getTime()) && parsed.toISOString().startsWith(time) ? time : null;
}

/** For a file that gives only UTC. Without an offset (as +0200), this device's zone stands in. */
export function wallTimeAt(instant: Date, offset: unknown): string | null {
  // A clock that was never set.
  if (!(instant.getUTCFullYear() > 1970)) return null;
  const [, sign, hours, minutes] = /^([+-])(\d\d):?(\d\d)$/u.exec(String(offset)) ?? [];
  const ahead = sign
    ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes))
    : -instant.getTimezoneOffset();
  return wallTime(new Date(instant.getTime() + ahead * 60_000).toISOString());
}
