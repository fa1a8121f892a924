import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { AppText, ChipRow, Notice, SectionLabel, Touchable } from "@/components/ui";
import { usePlaybackStore } from "@/hooks/useStores";
import { useTuning } from "@/hooks/useTuning";
import { findChordShapes, getShapeNotes, hasChordShapes } from "@/lib/instruments";
import type { Song } from "@/lib/song";
import type { Chord } from "@/lib/theory";
import { createThemedStyles, radii, spacing } from "@/themes";

import { ChordShapeDiagram } from "../ChordShapeDiagram";
import { useShapeLabels } from "../ChordShapeDiagram/useShapeLabels";

const DIAGRAM_HEIGHT = 88;

/**
 * The shapes of a concert chord under the song's capo, easiest first, with a heading. A tap plays a
 * shape. Null for instruments without shapes.
 */
export function ChordShapeRow({ chord, song }: { chord: Chord; song: Song }): ReactElement | null {
  const { t } = useTranslation("instruments");
  const styles = useStyles();
  const tuning = useTuning();
  const playNotes = usePlaybackStore((state) => state.playNotes);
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
            <Touchable
              key={shape.frets.join()}
              aria-label={speakShape(chord, shape)}
              onPress={() => playNotes(getShapeNotes(shape, tuning, capoFret), tuning.instrument)}
              style={styles.tile}
            >
              <ChordShapeDiagram shape={shape} height={DIAGRAM_HEIGHT} />
            </Touchable>
          ))}
        </ChipRow>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  caption: { marginHorizontal: spacing.xs },
  tile: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.chip,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
}));
