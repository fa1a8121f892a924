import { memo, type ReactElement } from "react";
import { View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui";
import { STRING_INSTRUMENTS, type StringInstrument } from "@/lib/instruments";
import { createThemedStyles, fonts } from "@/themes";

import type { FretboardGeometry } from "./geometry";

const GUITAR_INLAYS = [3, 5, 7, 9, 12, 15, 17, 19, 21];
/** Where teachers put the first-position tapes, and the octave. */
const FINGER_TAPES = [2, 4, 5, 7, 12];

const REFERENCE_FRETS: Record<StringInstrument, readonly number[]> = {
  guitar: GUITAR_INLAYS,
  bass: GUITAR_INLAYS,
  ukulele: [5, 7, 10, 12, 15],
  violin: FINGER_TAPES,
  viola: FINGER_TAPES,
  cello: FINGER_TAPES,
};

const NUT_WIDTH = 5;
const TAPE_WIDTH = 12;
const INLAY_SIZE = 10;

type NeckProps = {
  instrument: StringInstrument;
  strings: readonly number[];
  geometry: FretboardGeometry;
};

function centerBox(x: number, y: number, width: number, height: number): ViewStyle {
  return { position: "absolute", left: x - width / 2, top: y - height / 2, width, height };
}

/** From 3 points for a bass's low strings to 1 point from middle C upwards. */
function getStringStrokeWidth(openMidi: number): number {
  return Math.max(1, 1 + (60 - openMidi) / 16);
}

/** The board, frets, strings, nut and fret numbers, without any notes. */
export const Neck = memo(function Neck({ instrument, strings, geometry }: NeckProps): ReactElement {
  const styles = useStyles();
  const { boardHeight, fretWidth, stringSpacing, lastFret, getX, getY } = geometry;
  const { hasFrets } = STRING_INSTRUMENTS[instrument];
  const frets = Array.from({ length: lastFret }, (_, index) => index + 1);
  const referenceFrets = REFERENCE_FRETS[instrument].filter((fret) => fret <= lastFret);
  const boardX = getX((lastFret + 1) / 2);
  const boardWidth = lastFret * fretWidth;
  const middleY = boardHeight / 2;

  return (
    <View aria-hidden>
      <View style={[centerBox(boardX, middleY, boardWidth, boardHeight), styles.board]} />
      {frets.map((fret) =>
        hasFrets ? (
          <View
            key={fret}
            testID="fret"
            style={[centerBox(getX(fret + 0.5), middleY, 1.5, boardHeight), styles.fret]}
          />
        ) : (
          // Without frets the finger stops the string at the pitch itself, so the guide is under it.
          <View
            key={fret}
            style={[
              referenceFrets.includes(fret)
                ? centerBox(getX(fret), middleY, TAPE_WIDTH, boardHeight)
                : centerBox(getX(fret), middleY, 1, boardHeight - stringSpacing),
              styles.guide,
            ]}
          />
        ),
      )}
      {hasFrets &&
        referenceFrets.flatMap((fret) =>
          (fret === 12 ? [-stringSpacing, stringSpacing] : [0]).map((offset) => (
            <View
              key={`${fret} ${offset}`}
              style={[
                centerBox(getX(fret), middleY + offset, INLAY_SIZE, INLAY_SIZE),
                styles.inlay,
              ]}
            />
          )),
        )}
      {strings.map((openMidi, index) => (
        <View
          key={index}
          style={[
            centerBox(boardX, getY(index), boardWidth, getStringStrokeWidth(openMidi)),
            styles.string,
          ]}
        />
      ))}
      <View
        testID="nut"
        style={[centerBox(getX(0.5), middleY, NUT_WIDTH, boardHeight), styles.nut]}
      />
      {[0, ...frets].map((fret) => (
        <AppText
          key={fret}
          variant="secondary"
          allowFontScaling={false}
          isCentered
          style={[
            styles.fretNumber,
            { left: getX(fret) - fretWidth / 2, top: boardHeight + 2, width: fretWidth },
            referenceFrets.includes(fret) && styles.referenceNumber,
          ]}
        >
          {fret}
        </AppText>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  board: { backgroundColor: colors.fretboard },
  fret: { backgroundColor: colors.fret },
  guide: { backgroundColor: colors.fret, opacity: 0.3 },
  inlay: { borderRadius: INLAY_SIZE / 2, backgroundColor: colors.inlay },
  string: { backgroundColor: colors.string },
  nut: { borderRadius: NUT_WIDTH / 2, backgroundColor: colors.text },
  fretNumber: { position: "absolute", fontSize: 12 },
  referenceNumber: { fontFamily: fonts.bold },
}));
