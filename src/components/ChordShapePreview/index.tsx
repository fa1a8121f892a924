import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText, Touchable } from "@/components/ui";
import { useTuning } from "@/hooks/useTuning";
import { findEasiestShape } from "@/lib/instruments";
import type { Song } from "@/lib/song";
import type { Chord } from "@/lib/theory";
import { useTheme } from "@/themes";

import { ChordShapeDiagram } from "../ChordShapeDiagram";
import { useShapeLabels } from "../ChordShapeDiagram/useShapeLabels";

const DIAGRAM_HEIGHT = 62;

type ChordShapePreviewProps = { chord: Chord; song: Song; onPress: () => void };

/** The easiest shape of a concert chord under the song's capo, above its name. */
export function ChordShapePreview({ chord, song, onPress }: ChordShapePreviewProps): ReactElement {
  const { t } = useTranslation("instruments");
  const { colors } = useTheme();
  const tuning = useTuning();
  const { formatShapeChord, speakShape } = useShapeLabels(song);
  const { capoFret } = song;
  const shape = useMemo(() => findEasiestShape(chord, tuning, capoFret), [chord, tuning, capoFret]);
  const symbol = formatShapeChord(chord);

  return (
    <Touchable
      aria-label={speakShape(chord, shape)}
      accessibilityHint={t("shapes.showAll")}
      onPress={onPress}
      style={styles.preview}
    >
      <ChordShapeDiagram shape={shape} height={DIAGRAM_HEIGHT} />
      <AppText
        variant="caption"
        color={colors.secondaryText}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {capoFret > 0 ? t("shapes.shapeName", { shape: symbol }) : symbol}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: "center" } });
