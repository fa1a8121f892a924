import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CHORD_CHIP_HEIGHT, ChordChip } from "@/components/ChordChip";
import { AppText, useContentWidth } from "@/components/ui";
import type { Notation } from "@/hooks/useNotation";
import type { ChartSection } from "@/lib/import";
import { BAR_GAP, type BarCell, CHORD_GAP, layoutBars } from "@/screens/SongEditor/layoutBars";
import { createThemedStyles, radii, spacing, useTheme } from "@/themes";

/** Most chips are unchanged by a keystroke, and equal chords share one label object. */
const MemoChordChip = memo(ChordChip);

type SectionPreviewProps = { section: ChartSection; notation: Notation };

export function SectionPreview({ section, notation }: SectionPreviewProps): ReactElement {
  const { t } = useTranslation(["import", "music"]);
  const { colors } = useTheme();
  const styles = useStyles();
  const labelsByBar = section.bars.map((bar) =>
    bar.map(({ chord }) => notation.describeChord(chord)),
  );
  const rows = layoutBars(labelsByBar, labelsByBar.length, useContentWidth());

  function renderBar({ barIndex, width, chordWidths }: BarCell): ReactElement {
    const labels = labelsByBar[barIndex] ?? [];
    return (
      <View key={barIndex} style={[styles.bar, { width }]}>
        {labels.map((label, index) => (
          <MemoChordChip key={index} label={label} width={chordWidths[index]} style={styles.chip} />
        ))}
        {labels.length === 0 && (
          <View accessible role="img" aria-label={t("silentBar")} style={styles.silentBar}>
            <AppText variant="control" color={colors.secondaryText}>
              {t("music:noChord")}
            </AppText>
          </View>
        )}
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.name}>
          {section.name}
        </AppText>
        <AppText variant="secondary">{t("music:barCount", { count: section.bars.length })}</AppText>
      </View>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map(renderBar)}
        </View>
      ))}
      {section.lyrics !== "" && <AppText color={colors.secondaryText}>{section.lyrics}</AppText>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: BAR_GAP, marginBottom: spacing.xs },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  name: { flexShrink: 1 },
  row: { flexDirection: "row", gap: BAR_GAP },
  bar: {
    height: CHORD_CHIP_HEIGHT,
    flexDirection: "row",
    gap: CHORD_GAP,
    borderRadius: radii.chip,
    borderCurve: "continuous",
    overflow: "hidden",
  },
  // The bar rounds the corners, so that a split bar reads as one.
  chip: { borderRadius: 0 },
  silentBar: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.fill,
  },
}));
