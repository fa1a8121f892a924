import Repeat from "lucide-react-native/icons/repeat";
import Repeat1 from "lucide-react-native/icons/repeat-1";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, showToast } from "@/components/ui";
import { usePlaybackStore } from "@/hooks/useStores";
import type { Song } from "@/lib/song";

/** Switches between looping the whole song and looping `section`. */
export function LoopButton({ section }: { section: Song["sections"][number] }): ReactElement {
  const { t } = useTranslation("playback");
  const isLoopingSection = usePlaybackStore((state) => state.loopSectionId !== null);
  const setPracticeOptions = usePlaybackStore((state) => state.setPracticeOptions);

  function toggleLoopRange(): void {
    setPracticeOptions({ loopSectionId: isLoopingSection ? null : section.id });
    showToast(isLoopingSection ? t("loopingSong") : t("loopingSection", { section: section.name }));
  }

  return (
    <IconButton
      icon={isLoopingSection ? Repeat1 : Repeat}
      variant={isLoopingSection ? "primary" : "glass"}
      aria-label={isLoopingSection ? t("loopSong") : t("loopSection")}
      onPress={toggleLoopRange}
    />
  );
}
