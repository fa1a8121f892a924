import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";

import { AppText, useContentWidth } from "@/components/ui";
import { type ChordSize, spellKeyScale, voiceChord } from "@/lib/theory";
import { getDiatonicChord, listStackedThirds, rotateKeyScale } from "@/lib/theoryCards";
import { sizes, spacing, useTheme } from "@/themes";

import { ChordSizeControl, useInitialChordSize } from "./ChordSizeControl";
import { ChordSoundCard } from "./ChordSoundCard";
import { DiagramCard, type DiagramProps, useDiagramWidth } from "./DiagramCard";
import { IntervalArcs } from "./IntervalArcs";
import { NoteTile } from "./NoteTile";
import { useDiagramPlayback } from "./useDiagramPlayback";

const NOTE_COUNT = 7;
const MIN_ROW_WIDTH = NOTE_COUNT * sizes.touchTarget;
const TILE_MARGIN = 1.5;
const CHORD_TONES = ["root", "third", "fifth", "seventh"] as const;

/** The row starts at the chord's root, so its tones are always every other tile. */
export function ChordBuildingDiagram(props: DiagramProps): ReactElement {
  const { concertKey, notation } = props;
  const { t } = useTranslation("theory");
  const { harmony } = useTheme();
  const { playChord } = useDiagramPlayback();
  const [degreeIndex, setDegreeIndex] = useState(0);
  const [size, setSize] = useState(useInitialChordSize());
  const cardWidth = useDiagramWidth();
  const contentWidth = useContentWidth();
  // On a narrow phone, seven touch targets need the card's padding and part of the gutters.
  const fitsInCard = cardWidth >= MIN_ROW_WIDTH;
  const width = fitsInCard ? cardWidth : Math.max(contentWidth, MIN_ROW_WIDTH);
  const Frame = fitsInCard ? DiagramCard : Fragment;
  const cellWidth = width / NOTE_COUNT;
  const chord = getDiatonicChord(concertKey, degreeIndex, size);
  const harmonyColors = harmony[notation.describeChord(chord).harmonicFunction];
  const scale = spellKeyScale(notation.writtenKey);
  const arcs = listStackedThirds(chord).map((third, index) => ({
    ...third,
    fromX: (2 * index + 0.5) * cellWidth,
    toX: (2 * index + 2.5) * cellWidth,
  }));
  const tones = CHORD_TONES.slice(0, arcs.length + 1);

  function buildChord(nextDegreeIndex: number, nextSize: ChordSize): void {
    setDegreeIndex(nextDegreeIndex);
    setSize(nextSize);
    playChord(getDiatonicChord(concertKey, nextDegreeIndex, nextSize));
  }

  return (
    <>
      <Frame>
        <View style={[styles.stack, { width }]}>
          <IntervalArcs arcs={arcs} width={width} color={harmonyColors.text} />
          <View style={styles.row}>
            {rotateKeyScale(notation.writtenKey, degreeIndex).map((noteName, index) => {
              const tone = index % 2 === 0 ? tones[index / 2] : undefined;
              return (
                <Animated.View key={noteName} layout={LinearTransition} style={styles.cell}>
                  <NoteTile
                    aria-label={t("chords.noteButton", { note: notation.speakNote(noteName) })}
                    label={notation.formatNote(noteName)}
                    emphasis={tone ? "solid" : "none"}
                    harmonyColors={harmonyColors}
                    hitSlop={TILE_MARGIN}
                    onPress={() => buildChord(scale.indexOf(noteName), size)}
                  />
                  {tone && (
                    <AppText variant="caption" color={harmonyColors.text} isCentered>
                      {t(`chords.tones.${tone}`)}
                    </AppText>
                  )}
                </Animated.View>
              );
            })}
          </View>
        </View>
        <ChordSizeControl value={size} onChange={(nextSize) => buildChord(degreeIndex, nextSize)} />
      </Frame>
      <ChordSoundCard
        {...props}
        chord={chord}
        notes={voiceChord(chord, null).notes}
        playLabel={t("chords.play")}
        onPlay={() => playChord(chord)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: "center", gap: spacing.xs },
  row: { flexDirection: "row" },
  cell: { flex: 1, gap: spacing.sm, paddingHorizontal: TILE_MARGIN },
});
