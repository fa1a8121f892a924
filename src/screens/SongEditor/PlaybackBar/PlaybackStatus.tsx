import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { usePlaybackStore } from "@/hooks/useStores";
import { getBarSeconds, getPracticePulseSeconds, listLoopSections } from "@/lib/audio";
import { type ChordPosition, getSongKey, type Song } from "@/lib/song";
import type { Chord } from "@/lib/theory";
import { useTheme } from "@/themes";

const MAX_FONT_SCALE = 1.3;
const EN_SPACE = "\u2002";

type PlaybackStatusProps = { song: Song; position: ChordPosition | null; chord: Chord | null };

type StatusText = { title: string; numeral?: string; spokenTitle?: string; subtitle: string };

/** @example formatDuration(95) // "1:35" */
function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}

function useStatusText({ song, position, chord }: PlaybackStatusProps): StatusText {
  const { t } = useTranslation(["playback", "music"]);
  const { describeChord } = useNotation(getSongKey(song), song.transposition);
  const isPreparing = usePlaybackStore((state) => state.status === "preparing");
  const countInNumber = usePlaybackStore((state) => state.countInNumber);
  const loopSectionId = usePlaybackStore((state) => state.loopSectionId);
  const speedPercent = usePlaybackStore((state) => state.speedPercent);

  if (countInNumber !== null) return { title: String(countInNumber), subtitle: t("countIn") };

  const section = song.sections.find(({ id }) => id === position?.sectionId);
  if (section && position) {
    const label = chord && describeChord(chord);
    return {
      title: label?.symbol ?? t("music:noChord"),
      numeral: label?.numeral,
      spokenTitle: label?.spokenLabel ?? t("spokenNoChord"),
      subtitle: t("barPosition", {
        section: section.name,
        barNumber: position.barIndex + 1,
        barCount: section.barCount,
      }),
    };
  }

  const loopSections = listLoopSections(song, loopSectionId);
  const barCount = loopSections.reduce((sum, loopSection) => sum + loopSection.barCount, 0);
  const pulseSeconds = getPracticePulseSeconds(song, speedPercent);
  const barSeconds = getBarSeconds({ timeSignature: song.timeSignature, pulseSeconds });
  const summary = {
    bars: t("music:barCount", { count: barCount }),
    duration: formatDuration(barCount * barSeconds),
    percent: speedPercent,
  };
  const title = loopSections.find(({ id }) => id === loopSectionId)?.name ?? t("wholeSong");
  if (isPreparing) return { title, subtitle: t("preparing") };
  return { title, subtitle: t(speedPercent === 100 ? "summary" : "summaryAtSpeed", summary) };
}

/** The sounding chord and its bar. While stopped, what Play will loop. */
export function PlaybackStatus(props: PlaybackStatusProps): ReactElement {
  const { colors } = useTheme();
  const { title, numeral, spokenTitle = title, subtitle } = useStatusText(props);
  return (
    <View accessible role="group" aria-label={`${spokenTitle}. ${subtitle}`} style={styles.status}>
      <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
        {numeral && (
          <AppText
            variant="control"
            color={colors.secondaryText}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {EN_SPACE + numeral}
          </AppText>
        )}
      </AppText>
      <AppText
        variant="secondary"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });
