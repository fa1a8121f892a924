import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui";
import { useTuning } from "@/hooks/useTuning";
import { findEasiestShape, hasChordShapes } from "@/lib/instruments";
import type { Song } from "@/lib/song";
import type { Chord } from "@/lib/theory";
import { useTheme } from "@/themes";

import { ChordShapeDiagram } from "../ChordShapeDiagram";
import { useShapeLabels } from "../ChordShapeDiagram/useShapeLabels";

const HEIGHT = 68;
const CAPTION_HEIGHT = 14;

/** The easiest shape of a concert chord under the song's capo. Null for instruments without shapes. */
export function ChordShapePreview({
  chord,
  song,
}: {
  chord: Chord;
  song: Song;
}): ReactElement | null {
  const { t } = useTranslation("instruments");
  const { colors } = useTheme();
  const tuning = useTuning();
  const { formatShapeChord, speakShape } = useShapeLabels(song);
  const { capoFret } = song;
  const shape = useMemo(() => findEasiestShape(chord, tuning, capoFret), [chord, tuning, capoFret]);
  if (!hasChordShapes(tuning.instrument)) return null;

  const caption = shape
    ? capoFret > 0 && t("shapes.shapeName", { shape: formatShapeChord(chord) })
    : t("shapes.noneShort");
  return (
    <View
      accessible
      role="img"
      aria-label={shape ? speakShape(chord, shape) : t("shapes.noneShort")}
      style={styles.preview}
    >
      {shape && (
        <ChordShapeDiagram shape={shape} height={caption ? HEIGHT - CAPTION_HEIGHT : HEIGHT} />
      )}
      {caption && (
        <AppText
          variant="caption"
          color={colors.secondaryText}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: HEIGHT, minWidth: 88, alignItems: "center", justifyContent: "center" },
});
