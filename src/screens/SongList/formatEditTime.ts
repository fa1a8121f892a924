import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import type { TFunction } from "i18next";

const MAX_RELATIVE_DAYS = 6;

/** "2 minutes ago", "yesterday", "2 Jan". A time after `now`, from another device's clock, is "just now". */
export function formatEditTime(updatedAt: string, now: number, t: TFunction<"songs">): string {
  const minutes = differenceInMinutes(now, updatedAt);
  const days = differenceInCalendarDays(now, updatedAt);
  if (minutes < 1) return t("edited.now");
  if (minutes < 60) return t("edited.minutes", { count: minutes });
  if (days === 0) return t("edited.hours", { count: differenceInHours(now, updatedAt) });
  if (days <= MAX_RELATIVE_DAYS) return t("edited.days", { count: days });
  return format(updatedAt, isSameYear(now, updatedAt) ? "d MMM" : "d MMM yyyy");
}
