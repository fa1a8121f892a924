import { memo, type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText, Touchable } from "@/components/ui";
import { usePlaybackStore } from "@/hooks/useStores";
import { countChordUsage, findEasiestShape, getShapeNotes, type Tuning } from "@/lib/instruments";
import type { Song } from "@/lib/song";
import type { Chord } from "@/lib/theory";
import { createThemedStyles, radii, spacing } from "@/themes";

import { ChordShapeDiagram } from "../ChordShapeDiagram";
import { useShapeLabels } from "../ChordShapeDiagram/useShapeLabels";

const DIAGRAM_HEIGHT = 84;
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
  const styles = useStyles();
  const playNotes = usePlaybackStore((state) => state.playNotes);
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
          <Touchable
            aria-label={speakShape(chord, shape)}
            disabled={!shape}
            onPress={() =>
              shape && playNotes(getShapeNotes(shape, tuning, capoFret), tuning.instrument)
            }
            style={styles.tile}
          >
            <AppText variant="control" isCentered>
              {formatShapeChord(chord)}
            </AppText>
            <ChordShapeDiagram shape={shape} height={DIAGRAM_HEIGHT} />
            {capoFret > 0 && (
              <AppText variant="secondary" isCentered>
                {t("capo.sounds", { chord: formatSoundingChord(chord) })}
              </AppText>
            )}
          </Touchable>
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.chip,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
}));
