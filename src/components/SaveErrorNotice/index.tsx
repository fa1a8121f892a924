import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Notice, showToast } from "@/components/ui";
import { useSettingsStore, useSongsStore } from "@/hooks/useStores";

/** Shown while a song edit exists in memory only. */
export function SaveErrorNotice(): ReactElement | null {
  const { t } = useTranslation();
  const hasSaveError = useSongsStore((state) => state.hasSaveError);
  const retrySave = useSongsStore((state) => state.retrySave);
  if (!hasSaveError) return null;
  return (
    <Notice
      tone="error"
      message={t("saveFailed")}
      action={{ label: t("retry"), onPress: retrySave }}
    />
  );
}

/** Reports a failed write on whichever screen the user is. Mounted once, at the root. */
export function SaveErrorToast(): null {
  const { t } = useTranslation();
  const hasSongError = useSongsStore((state) => state.hasSaveError);
  const hasSettingsError = useSettingsStore((state) => state.hasSaveError);
  const hasSaveError = hasSongError || hasSettingsError;
  useEffect(() => {
    if (hasSaveError) showToast(t("saveFailedBriefly"));
  }, [hasSaveError, t]);
  return null;
}
