import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";

import { buildWedgePath } from "@/components/KeyCircle/geometry";
import { type Notation, useNotation } from "@/hooks/useNotation";
import { useCurrentTransposition } from "@/hooks/useOpenSong";
import { useSelectionStore } from "@/hooks/useStores";
import {
  formatNumeral,
  getChordPosition,
  getDiatonicChords,
  getHarmonicFunction,
  createKey,
  isSamePosition,
  type Key,
} from "@/lib/theory";
import {
  DIATONIC_FUNCTIONS,
  getDiatonicChord,
  getKeyFacts,
  PRIMARY_DEGREE_INDEXES,
  type TheoryCardId,
} from "@/lib/theoryCards";
import { fonts, useTheme } from "@/themes";

const WIDTH = 140;
const HEIGHT = 88;

type DrawingProps = { concertKey: Key; notation: Notation };
type TileProps = {
  x: number;
  y: number;
  width?: number;
  height?: number;
  label: string;
  fill: string;
  color: string;
};

/** A labelled rounded rectangle centred on (`x`, `y`). */
function Tile({ x, y, width = 38, height = 32, label, fill, color }: TileProps): ReactElement {
  return (
    <>
      <Rect x={x - width / 2} y={y - height / 2} width={width} height={height} rx={9} fill={fill} />
      <Text
        x={x}
        y={y + 4.7}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={13}
        fill={color}
      >
        {label}
      </Text>
    </>
  );
}

function Stroke({ path, color }: { path: string; color: string }): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function IntervalsDrawing({ notation }: DrawingProps): ReactElement {
  const { solid, onSolid, tint, text } = useTheme().harmony.tonic;
  const { tonic, fifth } = getKeyFacts(notation.writtenKey).notes;
  return (
    <>
      <Stroke path="M22 38Q70 -10 118 38" color={solid} />
      {[47.5, 56.5, 65.5, 74.5, 83.5, 92.5].map((x) => (
        <Circle key={x} cx={x} cy={60} r={2} fill={solid} />
      ))}
      <Tile x={20} y={60} label={notation.formatNote(tonic)} fill={solid} color={onSolid} />
      <Tile x={120} y={60} label={notation.formatNote(fifth)} fill={tint} color={text} />
    </>
  );
}

function ChordsDrawing({ notation }: DrawingProps): ReactElement {
  const { solid, onSolid, tint, text } = useTheme().harmony.tonic;
  const { tonic, third, fifth } = getKeyFacts(notation.writtenKey).notes;
  return (
    <>
      {[tonic, third, fifth].map((note, index) => (
        <Tile
          key={note}
          x={66}
          y={73 - 29 * index}
          width={64}
          height={25}
          label={notation.formatNote(note)}
          fill={index === 0 ? solid : tint}
          color={index === 0 ? onSolid : text}
        />
      ))}
      <Stroke path="M103 71q16 -12.5 0 -25M103 42q16 -12.5 0 -25" color={solid} />
    </>
  );
}

const HARMONY_CENTERS = {
  tonic: { x: 70, y: 17 },
  subdominant: { x: 115, y: 70 },
  dominant: { x: 25, y: 70 },
};
const HARMONY_ARROWS =
  "M99 20q15 7 17 27m-4 -4l4 4l3.4 -4.5M85 72H55m4 -4l-4 4l4 4M24 47q2 -20 17 -27m-5.5 -1.5l5.5 1.5l-2 5.3";

function HarmonyDrawing({ concertKey, notation }: DrawingProps): ReactElement {
  const { colors, harmony } = useTheme();
  return (
    <>
      <Stroke path={HARMONY_ARROWS} color={colors.strongBorder} />
      {DIATONIC_FUNCTIONS.map((name) => (
        <Tile
          key={name}
          {...HARMONY_CENTERS[name]}
          width={48}
          label={
            notation.describeChord(
              getDiatonicChord(concertKey, PRIMARY_DEGREE_INDEXES[name], "triad"),
            ).symbol
          }
          fill={harmony[name].tint}
          color={harmony[name].text}
        />
      ))}
    </>
  );
}

function NumbersDrawing({ concertKey }: DrawingProps): ReactElement {
  const { colors, harmony } = useTheme();
  return (
    <>
      {DIATONIC_FUNCTIONS.map((name, index) => {
        const chord = getDiatonicChord(concertKey, PRIMARY_DEGREE_INDEXES[name], "triad");
        const x = 26 + 44 * index;
        return (
          <G key={name}>
            <Tile
              x={x}
              y={25}
              label={formatNumeral(chord, concertKey, "roman")}
              fill={harmony[name].tint}
              color={harmony[name].text}
            />
            <Tile
              x={x}
              y={63}
              label={formatNumeral(chord, concertKey, "nashville")}
              fill={colors.fill}
              color={colors.text}
            />
          </G>
        );
      })}
    </>
  );
}

/** The circle shows the current key at the top, which is where C major is without rotation. */
function CircleDrawing({ concertKey }: DrawingProps): ReactElement {
  const { colors, harmony } = useTheme();
  const topKey = createKey(concertKey.mode === "major" ? 0 : 9, concertKey.mode);
  const chords = getDiatonicChords(topKey, "triad");
  const positions = (["major", "minor"] as const).flatMap((ring) =>
    Array.from({ length: 12 }, (_, index) => ({ ring, index })),
  );
  return (
    <G transform={`translate(${WIDTH / 2} ${HEIGHT / 2}) scale(0.275)`}>
      {positions.map((position) => {
        const chord = chords.find((candidate) =>
          isSamePosition(getChordPosition(candidate), position),
        );
        return (
          <Path
            key={`${position.ring}-${position.index}`}
            d={buildWedgePath(position, 30)}
            fill={chord ? harmony[getHarmonicFunction(chord, topKey)].solid : colors.border}
            opacity={chord && chord !== chords[0] ? 0.45 : 1}
          />
        );
      })}
    </G>
  );
}

const DRAWINGS: Record<TheoryCardId, (props: DrawingProps) => ReactElement> = {
  intervals: IntervalsDrawing,
  chords: ChordsDrawing,
  harmony: HarmonyDrawing,
  numbers: NumbersDrawing,
  circle: CircleDrawing,
};

/** A small drawing of a card's subject, in the selected key. */
export function CardDrawing({ cardId }: { cardId: TheoryCardId }): ReactElement {
  const concertKey = useSelectionStore((state) => state.key);
  const notation = useNotation(concertKey, useCurrentTransposition());
  const Drawing = DRAWINGS[cardId];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Drawing concertKey={concertKey} notation={notation} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    maxWidth: 1.5 * WIDTH,
    aspectRatio: WIDTH / HEIGHT,
    alignSelf: "center",
  },
});
