import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, SegmentedControl } from "@/components/ui";
import { spellTonic } from "@/lib/theory";
import {
  getTonicInterval,
  getTonicMidi,
  getTonicThirdId,
  listTonicIntervals,
  type TonicInterval,
} from "@/lib/theoryCards";
import { createThemedStyles, radii, spacing, useTheme } from "@/themes";

import { DiagramCard, type DiagramProps, useDiagramWidth } from "./DiagramCard";
import { IntervalArcs } from "./IntervalArcs";
import { NoteTile } from "./NoteTile";
import { SoundCard } from "./SoundCard";
import { useDiagramPlayback } from "./useDiagramPlayback";

const RULER_CELL_COUNT = 13;
const COLUMN_COUNT = 4;
const TILE_GAP = 6;

type PlayStyle = "melodic" | "harmonic";
type SemitoneRulerProps = { interval: TonicInterval; tonicLabel: string; noteLabel: string };

/** One cell for each semitone of the octave, with the interval's two notes named. */
function SemitoneRuler({ interval, tonicLabel, noteLabel }: SemitoneRulerProps): ReactElement {
  const { harmony } = useTheme();
  const styles = useStyles();
  const width = useDiagramWidth();
  const cellWidth = width / RULER_CELL_COUNT;
  const arc = { ...interval, fromX: cellWidth / 2, toX: (interval.semitones + 0.5) * cellWidth };
  const labels: Partial<Record<number, string>> = {
    0: tonicLabel,
    [interval.semitones]: noteLabel,
  };

  return (
    <View>
      <IntervalArcs arcs={[arc]} width={width} color={harmony.tonic.solid} />
      <View aria-hidden style={styles.ruler}>
        {Array.from({ length: RULER_CELL_COUNT }, (_, semitones) => (
          <View key={semitones} style={[styles.cell, { width: cellWidth }]}>
            {labels[semitones] ? (
              <AppText
                variant="control"
                color={harmony.tonic.text}
                allowFontScaling={false}
                isCentered
                style={styles.cellLabel}
              >
                {labels[semitones]}
              </AppText>
            ) : (
              <View style={[styles.dot, semitones < interval.semitones && styles.spannedDot]} />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

export function IntervalsDiagram(props: DiagramProps): ReactElement {
  const { concertKey, notation } = props;
  const { writtenKey, formatNote, speakNote } = notation;
  const { t } = useTranslation("theory");
  const styles = useStyles();
  const { playSteps } = useDiagramPlayback();
  const [intervalId, setIntervalId] = useState(getTonicThirdId(concertKey));
  const [playStyle, setPlayStyle] = useState<PlayStyle>("melodic");
  const tileWidth = Math.floor((useDiagramWidth() - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT);
  const interval = getTonicInterval(intervalId, writtenKey);
  const tonicLabel = formatNote(spellTonic(writtenKey));
  const noteLabel = formatNote(interval.noteName);
  const tonicMidi = getTonicMidi(concertKey);

  function playInterval({ id, semitones }: TonicInterval, style: PlayStyle): void {
    setIntervalId(id);
    setPlayStyle(style);
    const notes = [tonicMidi, tonicMidi + semitones];
    playSteps(style === "melodic" ? notes.map((midi) => [midi]) : [notes]);
  }

  return (
    <>
      <DiagramCard>
        <SemitoneRuler interval={interval} tonicLabel={tonicLabel} noteLabel={noteLabel} />
        <View role="radiogroup" aria-label={t("intervals.title")} style={styles.grid}>
          {listTonicIntervals(writtenKey).map((tileInterval) => {
            const { id, noteName, isInKey } = tileInterval;
            const restingEmphasis = isInKey ? "tint" : "none";
            return (
              <NoteTile
                key={id}
                role="radio"
                aria-checked={id === intervalId}
                aria-label={t("intervals.noteButton", {
                  note: speakNote(noteName),
                  interval: t(`intervals.names.${id}`),
                })}
                label={formatNote(noteName)}
                caption={t(`intervals.shortNames.${id}`)}
                emphasis={id === intervalId ? "solid" : restingEmphasis}
                onPress={() => playInterval(tileInterval, playStyle)}
                style={{ width: tileWidth }}
              />
            );
          })}
        </View>
        <SegmentedControl
          aria-label={t("intervals.playStyle.label")}
          choices={[
            { value: "melodic", label: t("intervals.playStyle.melodic") },
            { value: "harmonic", label: t("intervals.playStyle.harmonic") },
          ]}
          value={playStyle}
          onChange={(style) => playInterval(interval, style)}
        />
      </DiagramCard>
      <SoundCard
        {...props}
        title={t("intervals.span", { from: tonicLabel, to: noteLabel })}
        description={t(`intervals.characters.${intervalId}`)}
        notes={[tonicMidi, tonicMidi + interval.semitones]}
        playLabel={t("intervals.play")}
        onPlay={() => playInterval(interval, playStyle)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, harmony }) => ({
  ruler: { flexDirection: "row", marginBottom: spacing.xs },
  cell: { height: 22, alignItems: "center", justifyContent: "center" },
  cellLabel: { position: "absolute", width: 36 },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  spannedDot: { backgroundColor: harmony.tonic.solid },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: TILE_GAP },
}));
