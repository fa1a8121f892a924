import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CHORD_CHIP_HEIGHT, ChordChip, getMinChipWidth } from "@/components/ChordChip";
import { AppText, useContentWidth } from "@/components/ui";
import type { ChordLabel, Notation } from "@/hooks/useNotation";
import type { ChartSection } from "@/lib/import";
import { getChordPulseCount, getPulseCount, type TimeSignature } from "@/lib/song";
import { createThemedStyles, radii, spacing, useTheme } from "@/themes";

const COLUMN_COUNTS = [4, 2];
const BAR_GAP = spacing.sm;
const CHORD_GAP = 2;

/** Most chips are unchanged by a keystroke, and equal chords share one label object. */
const MemoChordChip = memo(ChordChip);

/** `share` is the chord's part of its bar, from 0 to 1. */
type PreviewChord = { label: ChordLabel; share: number };
type SectionPreviewProps = {
  section: ChartSection;
  timeSignature: TimeSignature;
  notation: Notation;
};

/** The bar width of the most columns in which every chord stays readable. */
function fitBarWidth(chords: readonly PreviewChord[], contentWidth: number): number {
  const minBarWidth = Math.max(...chords.map(({ label, share }) => getMinChipWidth(label) / share));
  const barWidths = COLUMN_COUNTS.map((count) =>
    Math.floor((contentWidth - BAR_GAP * (count - 1)) / count),
  );
  return barWidths.find((barWidth) => barWidth >= minBarWidth) ?? contentWidth;
}

export function SectionPreview({
  section,
  timeSignature,
  notation,
}: SectionPreviewProps): ReactElement {
  const { t } = useTranslation(["import", "music"]);
  const { colors } = useTheme();
  const styles = useStyles();
  const bars = section.bars.map((bar) =>
    bar.map(({ chord }, index) => ({
      label: notation.describeChord(chord),
      share: getChordPulseCount(bar, index, timeSignature) / getPulseCount(timeSignature),
    })),
  );
  const barWidth = fitBarWidth(bars.flat(), useContentWidth());

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.name}>
          {section.name}
        </AppText>
        <AppText variant="secondary">{t("music:barCount", { count: bars.length })}</AppText>
      </View>
      <View style={styles.bars}>
        {bars.map((chords, barIndex) => (
          <View key={barIndex} style={[styles.bar, { width: barWidth }]}>
            {chords.map(({ label, share }, index) => (
              <MemoChordChip
                key={index}
                label={label}
                width={share * (barWidth - CHORD_GAP * (chords.length - 1))}
                style={chords.length > 1 ? styles.splitChip : undefined}
              />
            ))}
            {chords.length === 0 && (
              <View accessible role="img" aria-label={t("silentBar")} style={styles.silentBar}>
                <AppText variant="control" color={colors.secondaryText}>
                  {t("music:noChord")}
                </AppText>
              </View>
            )}
          </View>
        ))}
      </View>
      {section.lyrics !== "" && <AppText color={colors.secondaryText}>{section.lyrics}</AppText>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm, marginBottom: spacing.xs },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  name: { flexShrink: 1 },
  bars: { flexDirection: "row", flexWrap: "wrap", gap: BAR_GAP },
  bar: {
    height: CHORD_CHIP_HEIGHT,
    flexDirection: "row",
    gap: CHORD_GAP,
    borderRadius: radii.chip,
    borderCurve: "continuous",
    overflow: "hidden",
  },
  splitChip: { borderRadius: 0 },
  silentBar: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.fill,
  },
}));
