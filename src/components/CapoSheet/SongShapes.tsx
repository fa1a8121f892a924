import { memo, type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { countChordUsage, findEasiestShape, type Tuning } from "@/lib/instruments";
import type { Song } from "@/lib/song";
import type { Chord } from "@/lib/theory";
import { spacing } from "@/themes";

import { useShapeLabels } from "../ChordShapeDiagram/useShapeLabels";
import { ChordShapeTile } from "../ChordShapeTile";

const MIN_WIDTH_FOR_THREE_COLUMNS = 360;
const MAX_STRINGS_FOR_THREE_COLUMNS = 6;

type SongShapesProps = { song: Song; chords: readonly Chord[]; tuning: Tuning };

/** The easiest shape of each distinct chord, under the song's capo. A tap plays it. */
export const SongShapes = memo(function SongShapes({
  song,
  chords,
  tuning,
}: SongShapesProps): ReactElement {
  const { t } = useTranslation("instruments");
  const { formatSoundingChord, formatShapeChord, speakShape } = useShapeLabels(song);
  const { capoFret } = song;
  const entries = useMemo(
    () =>
      countChordUsage(chords).map(({ chord }) => ({
        chord,
        shape: findEasiestShape(chord, tuning, capoFret),
      })),
    [chords, tuning, capoFret],
  );

  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_THREE_COLUMNS;
  const columnCount = isNarrow || tuning.strings.length > MAX_STRINGS_FOR_THREE_COLUMNS ? 2 : 3;

  return (
    <View style={styles.grid}>
      {entries.map(({ chord, shape }, index) => (
        <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <ChordShapeTile
            aria-label={speakShape(chord, shape)}
            shape={shape}
            capoFret={capoFret}
            title={formatShapeChord(chord)}
            caption={
              capoFret > 0 ? t("capo.sounds", { chord: formatSoundingChord(chord) }) : undefined
            }
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
