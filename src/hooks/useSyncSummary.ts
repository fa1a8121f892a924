import type { TFunction } from "i18next";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import type { Icon } from "@/components/ui";
import { selectSyncStatus, type SyncState, type SyncStatus } from "@/stores/sync";

import { useSongsStore, useSyncStore } from "./useStores";

const STATUS_ICONS: Record<SyncStatus, Icon> = {
  off: CloudOff,
  synced: CloudCheck,
  syncing: RefreshCw,
  notSignedIn: CloudAlert,
};

type SyncSummary = { status: SyncStatus; icon: Icon; label: string; detail: string };

function describeSync(state: SyncState, refusedCount: number, t: TFunction<"sync">): string {
  if (!state.isAvailable) return t("detail.unavailable");
  const status = selectSyncStatus(state);
  if (status !== "syncing") return t(`detail.${status}`);

  const { progress, lastRound, pendingCount, skippedCount } = state;
  if (progress) return t(`detail.${progress.direction}`, { count: progress.songCount });
  if (lastRound === "failed") return t("detail.failed");
  if (refusedCount > 0) return t("detail.refused", { count: refusedCount });
  if (skippedCount > 0) return t("detail.skipped", { count: skippedCount });
  return pendingCount > 0 ? t("detail.pending", { count: pendingCount }) : t("detail.checking");
}

/** The sync status with its icon, its label and one sentence that explains it. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation("sync");
  const refusedCount = useSongsStore((state) => state.refusedSongIds.length);
  const status = useSyncStore(selectSyncStatus);
  const detail = useSyncStore((state) => describeSync(state, refusedCount, t));
  return { status, icon: STATUS_ICONS[status], label: t(`status.${status}`), detail };
}
