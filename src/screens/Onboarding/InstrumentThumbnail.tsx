import type { ReactElement } from "react";
import Svg, { Circle, Line, Rect } from "react-native-svg";

import {
  getDefaultTuning,
  type Instrument,
  STRING_INSTRUMENTS,
  type StringInstrument,
} from "@/lib/instruments";
import { toPitchClass } from "@/lib/theory";
import { useTheme } from "@/themes";

const WIDTH = 140;
const HEIGHT = 56;
const NECK_INSET = 6;
const NUT_WIDTH = 4;
const FRETS = [1, 2, 3, 4, 5];
const FRET_WIDTH = (WIDTH - NUT_WIDTH) / FRETS.length;

const WHITE_KEY_COUNT = 8;
const WHITE_KEY_WIDTH = (WIDTH - 2) / WHITE_KEY_COUNT;
/** The index of the white key that follows each black key. */
const BLACK_KEY_INDEXES = [1, 2, 4, 5, 6];
const C_MAJOR_KEY_INDEXES = [0, 2, 4];

/** Marks each C and G on the first five frets. */
function NeckDrawing({ instrument }: { instrument: StringInstrument }): ReactElement {
  const { colors, harmony } = useTheme();
  const { strings } = getDefaultTuning(instrument);
  const stringGap = (HEIGHT - 2 * NECK_INSET) / (strings.length - 1);
  const getStringY = (stringIndex: number): number => HEIGHT - NECK_INSET - stringIndex * stringGap;
  const markerColors: Partial<Record<number, string>> = {
    0: harmony.tonic.solid,
    7: harmony.dominant.solid,
  };

  return (
    <>
      {STRING_INSTRUMENTS[instrument].hasFrets &&
        FRETS.slice(0, -1).map((fret) => {
          const x = NUT_WIDTH + fret * FRET_WIDTH;
          return (
            <Line
              key={fret}
              x1={x}
              x2={x}
              y1={NECK_INSET}
              y2={HEIGHT - NECK_INSET}
              stroke={colors.fret}
              strokeWidth={1.5}
            />
          );
        })}
      {strings.map((openMidi, stringIndex) => {
        const y = getStringY(stringIndex);
        const strokeWidth = Math.max(0.7, (82 - openMidi) / 24);
        return (
          <Line
            key={stringIndex}
            x1={0}
            x2={WIDTH}
            y1={y}
            y2={y}
            stroke={colors.string}
            strokeWidth={strokeWidth}
          />
        );
      })}
      <Rect
        y={NECK_INSET - 2}
        width={NUT_WIDTH}
        height={HEIGHT - 2 * NECK_INSET + 4}
        rx={1.5}
        fill={colors.text}
      />
      {strings.flatMap((openMidi, stringIndex) =>
        FRETS.map((fret) => {
          const fill = markerColors[toPitchClass(openMidi + fret)];
          const x = NUT_WIDTH + (fret - 0.5) * FRET_WIDTH;
          return (
            fill && (
              <Circle
                key={`${stringIndex}-${fret}`}
                cx={x}
                cy={getStringY(stringIndex)}
                r={4.2}
                fill={fill}
              />
            )
          );
        }),
      )}
    </>
  );
}

function KeyboardDrawing(): ReactElement {
  const { colors, harmony } = useTheme();
  return (
    <>
      {Array.from({ length: WHITE_KEY_COUNT }, (_, index) => (
        <Rect
          key={index}
          x={1 + index * WHITE_KEY_WIDTH}
          y={4}
          width={WHITE_KEY_WIDTH}
          height={HEIGHT - 8}
          rx={3}
          fill={C_MAJOR_KEY_INDEXES.includes(index) ? harmony.tonic.solid : colors.whiteKey}
          stroke={colors.keyBorder}
        />
      ))}
      {BLACK_KEY_INDEXES.map((index) => (
        <Rect
          key={index}
          x={index * WHITE_KEY_WIDTH - 4.5}
          y={3.5}
          width={11}
          height={28}
          rx={2}
          fill={colors.blackKey}
        />
      ))}
    </>
  );
}

export function InstrumentThumbnail({
  instrument,
  width,
}: {
  instrument: Instrument;
  width: number;
}): ReactElement {
  return (
    <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      {instrument === "piano" ? <KeyboardDrawing /> : <NeckDrawing instrument={instrument} />}
    </Svg>
  );
}
