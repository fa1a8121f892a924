import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText, ChipRow, Notice, SectionLabel } from "@/components/ui";
import { useTuning } from "@/hooks/useTuning";
import { findChordShapes, hasChordShapes } from "@/lib/instruments";
import type { Song } from "@/lib/song";
import type { Chord } from "@/lib/theory";
import { spacing } from "@/themes";

import { useShapeLabels } from "../ChordShapeDiagram/useShapeLabels";
import { ChordShapeTile } from "../ChordShapeTile";

/**
 * The shapes of a concert chord under the song's capo, easiest first, with a heading. A tap plays a
 * shape. Null for instruments without shapes.
 */
export function ChordShapeRow({ chord, song }: { chord: Chord; song: Song }): ReactElement | null {
  const { t } = useTranslation("instruments");
  const tuning = useTuning();
  const { formatSoundingChord, formatShapeChord, speakShape } = useShapeLabels(song);
  const { capoFret } = song;
  const shapes = useMemo(() => findChordShapes(chord, tuning, capoFret), [chord, tuning, capoFret]);
  if (!hasChordShapes(tuning.instrument)) return null;

  const symbol = formatSoundingChord(chord);
  return (
    <>
      <SectionLabel>
        {t("shapes.title", { instrument: t(`names.${tuning.instrument}`) })}
      </SectionLabel>
      {capoFret > 0 && (
        <AppText variant="control" style={styles.caption}>
          {t("shapes.underCapo", { chord: symbol, capoFret, shape: formatShapeChord(chord) })}
        </AppText>
      )}
      {capoFret === 0 && song.transposition !== "concert" && (
        <AppText variant="control" style={styles.caption}>
          {t("shapes.concertPitch", { chord: symbol })}
        </AppText>
      )}
      {shapes.length === 0 ? (
        <Notice message={t("shapes.none", { chord: symbol })} />
      ) : (
        <ChipRow>
          {shapes.map((shape) => (
            <ChordShapeTile
              key={shape.frets.join()}
              aria-label={speakShape(chord, shape)}
              shape={shape}
              capoFret={capoFret}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginHorizontal: spacing.xs },
});
