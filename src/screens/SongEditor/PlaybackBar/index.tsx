import Play from "lucide-react-native/icons/play";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Square from "lucide-react-native/icons/square";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CapoSheet } from "@/components/CapoSheet";
import { IconButton } from "@/components/ui";
import { usePlaybackStore } from "@/hooks/useStores";
import { findSoundingEvent, findUpcomingEvent } from "@/lib/audio";
import { getNoteEvents, type Song } from "@/lib/song";
import { createThemedStyles, radii, sizes, spacing } from "@/themes";

import { LoopButton } from "./LoopButton";
import { PlaybackDiagram } from "./PlaybackDiagram";
import { PlaybackStatus } from "./PlaybackStatus";
import { PracticeSheet } from "./PracticeSheet";
import { useSongPlayback } from "./useSongPlayback";

const COMPACT_BELOW_HEIGHT = 680;
const PLAY_BUTTON_SIZE = 56;

/** The editor's bottom panel. Playback follows edits to `song`, and stops when the editor closes. */
export function PlaybackBar({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation("playback");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_BELOW_HEIGHT;
  const isActive = usePlaybackStore((state) => state.songId === song.id);
  const position = usePlaybackStore((state) => (state.songId === song.id ? state.position : null));
  const startPosition = usePlaybackStore((state) => (isActive ? state.startPosition : null));
  const loopSectionId = usePlaybackStore((state) => state.loopSectionId);
  const playSong = usePlaybackStore((state) => state.playSong);
  const stop = usePlaybackStore((state) => state.stop);
  const [openSheet, setOpenSheet] = useState<"practice" | "shapes" | null>(null);
  const closeSheet = useCallback(() => setOpenSheet(null), []);
  const events = useMemo(() => getNoteEvents(song), [song]);
  useSongPlayback(song);

  const event = position && findSoundingEvent(events, position);
  const loopStart = loopSectionId === null ? null : { sectionId: loopSectionId, barIndex: 0 };
  const shapeEvent =
    event ?? findUpcomingEvent(song, events, position ?? startPosition ?? loopStart);
  const section = song.sections.find(({ id }) => id === position?.sectionId) ?? song.sections[0];
  const gap = isCompact ? spacing.sm : spacing.md;

  return (
    <View
      style={[
        styles.panel,
        { gap, paddingTop: gap + spacing.xs, paddingBottom: Math.max(gap, insets.bottom) },
      ]}
    >
      <PlaybackDiagram
        song={song}
        event={event}
        shapeChord={shapeEvent?.chord}
        isCompact={isCompact}
        onPressShape={() => setOpenSheet("shapes")}
      />
      <View style={styles.controls}>
        <PlaybackStatus song={song} position={position} chord={event?.chord ?? null} />
        <IconButton
          icon={SlidersHorizontal}
          aria-label={t("practice.open")}
          onPress={() => setOpenSheet("practice")}
        />
        {section && song.sections.length > 1 && <LoopButton section={section} />}
        <IconButton
          icon={isActive ? Square : Play}
          aria-label={isActive ? t("stop") : t("play")}
          variant="primary"
          size={isCompact ? sizes.touchTarget : PLAY_BUTTON_SIZE}
          isFilled
          onPress={isActive ? stop : () => playSong(song)}
        />
      </View>
      {openSheet === "practice" && <PracticeSheet song={song} onClose={closeSheet} />}
      {openSheet === "shapes" && <CapoSheet song={song} onClose={closeSheet} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: "continuous",
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}, 0 -4px 20px ${colors.shadow}`,
  },
  controls: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
}));
