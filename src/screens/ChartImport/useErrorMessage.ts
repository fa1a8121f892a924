import { useTranslation } from "react-i18next";

import { type ChartError, MAX_CHART_BYTES } from "@/lib/import";
import { SONG_LIMITS } from "@/lib/song";

export function useErrorMessage(): (error: ChartError) => string {
  const { t } = useTranslation("import");
  return (error) => t(`errors.${error}`, { ...SONG_LIMITS, maxKilobytes: MAX_CHART_BYTES / 1000 });
}
