import { daysUntil, startOfDay } from "@photo-vault/vault";

import { formatDate, i18n } from "../../kit";

const t = i18n.getFixedT(null, "documents");
const COUNTED_DAYS = 60;

export const formatDay = (day: string): string => formatDate(startOfDay(day).getTime());

export function expiryText(day: string, now: number): string {
  const count = daysUntil(day, now);
  if (count < 0) return t("expiry.past", { date: formatDay(day) });
  if (count === 0) return t("expiry.today");
  return count <= COUNTED_DAYS
    ? t("expiry.inDays", { count })
    : t("expiry.on", { date: formatDay(day) });
}
