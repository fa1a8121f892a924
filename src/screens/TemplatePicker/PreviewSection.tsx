import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordChip } from "@/components/ChordChip";
import { AppText, useContentWidth } from "@/components/ui";
import type { Notation } from "@/hooks/useNotation";
import { usePlaybackStore } from "@/hooks/useStores";
import { getSectionBars, type Section } from "@/lib/song";
import { spacing } from "@/themes";

const BARS_PER_ROW = 4;
const BAR_GAP = 6;
const CHORD_GAP = 2;

type PreviewSectionProps = { section: Section; describeChord: Notation["describeChord"] };

/** A section's bars, read-only, with the sounding chord highlighted. */
export function PreviewSection({ section, describeChord }: PreviewSectionProps): ReactElement {
  const { t } = useTranslation("music");
  const position = usePlaybackStore((state) =>
    state.songId === section.songId && state.position?.sectionId === section.id
      ? state.position
      : null,
  );
  const barWidth = Math.floor((useContentWidth() - (BARS_PER_ROW - 1) * BAR_GAP) / BARS_PER_ROW);

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="heading" role="heading">
          {section.name}
        </AppText>
        <AppText variant="secondary">{t("barCount", { count: section.barCount })}</AppText>
      </View>
      <View style={styles.bars}>
        {getSectionBars(section).map((bar, barIndex) => (
          <View key={barIndex} style={styles.bar}>
            {bar.map(({ chord }, chordIndex) => (
              <ChordChip
                key={chordIndex}
                label={describeChord(chord)}
                width={(barWidth - (bar.length - 1) * CHORD_GAP) / bar.length}
                isActive={position?.barIndex === barIndex && position.chordIndex === chordIndex}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  bars: { flexDirection: "row", flexWrap: "wrap", gap: BAR_GAP },
  bar: { flexDirection: "row", gap: CHORD_GAP },
});
