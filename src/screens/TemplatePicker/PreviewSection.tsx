import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordChip } from "@/components/ChordChip";
import { AppText, useContentWidth } from "@/components/ui";
import type { Notation } from "@/hooks/useNotation";
import { usePlaybackStore } from "@/hooks/useStores";
import { getSectionBars, type Section } from "@/lib/song";
import { BAR_GAP, type BarCell, CHORD_GAP, layoutBars } from "@/screens/SongEditor/layoutBars";
import { spacing } from "@/themes";

const INNER_RADIUS = 3;

type PreviewSectionProps = { section: Section; describeChord: Notation["describeChord"] };

/** A section's bars as the editor lays them out, read-only, with the sounding chord highlighted. */
export function PreviewSection({ section, describeChord }: PreviewSectionProps): ReactElement {
  const { t } = useTranslation("music");
  const position = usePlaybackStore((state) =>
    state.songId === section.songId && state.position?.sectionId === section.id
      ? state.position
      : null,
  );
  const labelsByBar = getSectionBars(section).map((bar) =>
    bar.map(({ chord }) => describeChord(chord)),
  );
  const rows = layoutBars(labelsByBar, section.barCount, useContentWidth());

  function renderBar({ barIndex, chordWidths }: BarCell): ReactElement {
    return (
      <View key={barIndex} style={styles.bar}>
        {labelsByBar[barIndex]?.map((label, chordIndex) => (
          <ChordChip
            key={chordIndex}
            label={label}
            width={chordWidths[chordIndex]}
            isActive={position?.barIndex === barIndex && position.chordIndex === chordIndex}
            style={[
              chordIndex > 0 && styles.joinsPrevious,
              chordIndex < chordWidths.length - 1 && styles.joinsNext,
            ]}
          />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="heading" role="heading">
          {section.name}
        </AppText>
        <AppText variant="secondary">{t("barCount", { count: section.barCount })}</AppText>
      </View>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map(renderBar)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: BAR_GAP },
  heading: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  row: { flexDirection: "row", gap: BAR_GAP },
  bar: { flexDirection: "row", gap: CHORD_GAP },
  joinsPrevious: { borderTopLeftRadius: INNER_RADIUS, borderBottomLeftRadius: INNER_RADIUS },
  joinsNext: { borderTopRightRadius: INNER_RADIUS, borderBottomRightRadius: INNER_RADIUS },
});
