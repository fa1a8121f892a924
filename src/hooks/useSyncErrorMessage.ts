import { useTranslation } from "react-i18next";

import { SyncError } from "@/lib/sync";

const MAX_MINUTES_SHOWN = 90;

/** Returns a function that words a rejection of a sync store action for the user. */
export function useSyncErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation("sync");

  function describeRateLimit(retryAfterSeconds: number | null): string {
    if (retryAfterSeconds === null) return t("errors.rateLimited");
    const minutes = Math.ceil(retryAfterSeconds / 60);
    return minutes <= MAX_MINUTES_SHOWN
      ? t("errors.rateLimitedMinutes", { count: minutes })
      : t("errors.rateLimitedHours", { count: Math.ceil(minutes / 60) });
  }

  return (error) => {
    // The client rejects with SyncError only, so any other error comes from storage.
    if (!(error instanceof SyncError)) return t("errors.storage");
    if (error.code === "rateLimited") return describeRateLimit(error.retryAfterSeconds);
    return t(error.code === "unreachable" ? "errors.unreachable" : "errors.serverFailure");
  };
}
