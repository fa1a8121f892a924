import { useKeepAwake } from "expo-keep-awake";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { usePlaybackStore } from "@/hooks/useStores";

function KeepAwake(): null {
  // Releasing the lock rejects on Android once the activity has been destroyed.
  useKeepAwake("playback", { suppressDeactivateWarnings: true });
  return null;
}

/** Shows the playback store's notices, and keeps the screen on while a song plays. Mount it once. */
export function PlaybackEffects(): ReactElement | null {
  const { t } = useTranslation("playback");
  const notice = usePlaybackStore((state) => state.notice);
  const dismissNotice = usePlaybackStore((state) => state.dismissNotice);
  const isPlaying = usePlaybackStore((state) => state.status === "playing");

  useEffect(() => {
    if (notice === null) return;
    showToast(t(`notices.${notice}`));
    dismissNotice();
  }, [notice, dismissNotice, t]);

  return isPlaying ? <KeepAwake /> : null;
}
