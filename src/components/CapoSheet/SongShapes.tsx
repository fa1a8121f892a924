import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui";
import { countChordUsage, findEasiestShape, type Tuning } from "@/lib/instruments";
import type { Song } from "@/lib/song";
import type { Chord } from "@/lib/theory";
import { spacing } from "@/themes";

import { ChordShapeDiagram } from "../ChordShapeDiagram";
import { useShapeLabels } from "../ChordShapeDiagram/useShapeLabels";

const DIAGRAM_HEIGHT = 64;

type SongShapesProps = { song: Song; chords: readonly Chord[]; tuning: Tuning };

/** The easiest shape of each distinct chord, under the song's capo. */
export function SongShapes({ song, chords, tuning }: SongShapesProps): ReactElement {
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

  return (
    <View style={styles.grid}>
      {entries.map(({ chord, shape }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={
            shape
              ? speakShape(chord, shape)
              : `${formatShapeChord(chord)}, ${t("shapes.noneShort")}`
          }
          style={styles.cell}
        >
          <AppText variant="control">{formatShapeChord(chord)}</AppText>
          <View style={styles.diagram}>
            {shape ? (
              <ChordShapeDiagram shape={shape} height={DIAGRAM_HEIGHT} />
            ) : (
              <AppText variant="secondary">{t("shapes.noneShort")}</AppText>
            )}
          </View>
          {capoFret > 0 && (
            <AppText variant="secondary">
              {t("capo.sounds", { chord: formatSoundingChord(chord) })}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.gutter },
  cell: { minWidth: "25%", alignItems: "center", gap: 2 },
  diagram: { height: DIAGRAM_HEIGHT, justifyContent: "center" },
});
