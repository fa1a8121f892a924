import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SaveErrorNotice } from "@/components/SaveErrorNotice";
import { SyncProgressNotice } from "@/components/SyncProgressNotice";
import { Notice } from "@/components/ui";
import { useSongsStore } from "@/hooks/useStores";

/** The state of reading, writing and downloading the songs. */
export function LibraryNotices(): ReactElement {
  const { t } = useTranslation(["songs", "common"]);
  const hasLoadError = useSongsStore((state) => state.loadStatus === "failed");
  const unreadableCount = useSongsStore((state) => state.unreadableCount);
  const load = useSongsStore((state) => state.load);
  return (
    <>
      <SaveErrorNotice />
      <SyncProgressNotice />
      {hasLoadError && (
        <Notice
          tone="error"
          message={t("loadFailed")}
          action={{ label: t("common:retry"), onPress: load }}
        />
      )}
      {unreadableCount > 0 && <Notice message={t("unreadable", { count: unreadableCount })} />}
    </>
  );
}
