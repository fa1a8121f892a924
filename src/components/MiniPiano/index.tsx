import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";

import { AppText, useContentWidth } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { isBlackKey } from "@/lib/instruments";
import {
  type Chord,
  getHarmonicFunction,
  getNotePitchClass,
  type Key,
  type NoteName,
  spellChordBass,
  spellChordTones,
  spellPitchClass,
  toPitchClass,
} from "@/lib/theory";
import { createThemedStyles, fonts, useTheme } from "@/themes";

const BLACK_KEY_WIDTH = 0.66;
/** Keeps the keys in proportion on a tablet. */
const MIN_KEY_ASPECT_RATIO = 1.9;
/** The labels grow with keys wider than this, up to `MAX_LABEL_SCALE`. */
const PHONE_KEY_WIDTH = 24;
const MAX_LABEL_SCALE = 1.5;
const HIGHEST_MIDI = 72;

type MiniPianoProps = {
  /** The sounding MIDI notes. Empty while nothing sounds. */
  notes: readonly number[];
  /** The concert key, which spells the notes. */
  concertKey: Key;
  /** The sounding concert chord, which colours and spells the notes. */
  chord?: Chord | null;
  /** 48 shows two octaves; 36 adds the bass octave. */
  lowestMidi?: 36 | 48;
  height?: number;
};

function spellNote(midi: number, key: Key, chord: Chord | null): NoteName {
  const pitchClass = toPitchClass(midi);
  const chordNotes = chord ? [...spellChordTones(chord, key), spellChordBass(chord, key)] : [];
  const chordNote = chordNotes.find((note) => note && getNotePitchClass(note) === pitchClass);
  return chordNote ?? spellPitchClass(pitchClass, key);
}

/** A small keyboard that lights and names the sounding notes, at concert pitch. */
export function MiniPiano({
  notes,
  concertKey,
  chord = null,
  lowestMidi = 48,
  height = 54,
}: MiniPianoProps): ReactElement {
  const { t } = useTranslation("music");
  const { harmony } = useTheme();
  const styles = useStyles();
  const { formatNote, speakNote } = useNotation(concertKey);
  const { solid, onSolid } = harmony[chord ? getHarmonicFunction(chord, concertKey) : "tonic"];
  const allKeys = Array.from(
    { length: HIGHEST_MIDI - lowestMidi + 1 },
    (_, index) => lowestMidi + index,
  );
  const whiteKeys = allKeys.filter((midi) => !isBlackKey(midi));
  const keyWidth = useContentWidth() / whiteKeys.length;
  const labelScale = Math.min(MAX_LABEL_SCALE, Math.max(1, keyWidth / PHONE_KEY_WIDTH));
  const toPercent = (keyCount: number): DimensionValue => `${(100 * keyCount) / whiteKeys.length}%`;
  const spokenNotes = notes.map((midi) => speakNote(spellNote(midi, concertKey, chord)));

  function renderKey(midi: number): ReactElement {
    const isBlack = isBlackKey(midi);
    const isSounding = notes.includes(midi);
    const noteLabel = isSounding ? formatNote(spellNote(midi, concertKey, chord)) : "";
    const blackKeyFrame = isBlack && {
      left: toPercent(whiteKeys.indexOf(midi + 1) - BLACK_KEY_WIDTH / 2),
      width: toPercent(BLACK_KEY_WIDTH),
    };
    // A black key is too narrow for a letter and its accidental side by side.
    const labelLines = isBlack || lowestMidi === 36 ? Array.from(noteLabel) : [noteLabel];
    const fontSize = (isBlack ? 8.5 : 10) * labelScale;
    return (
      <View
        key={midi}
        style={[
          isBlack ? styles.blackKey : styles.whiteKey,
          blackKeyFrame,
          isSounding && { backgroundColor: solid },
          isSounding && isBlack && styles.soundingBlackKey,
        ]}
      >
        {isSounding &&
          labelLines.map((line) => (
            <AppText
              key={line}
              color={onSolid}
              allowFontScaling={false}
              style={[styles.label, { fontSize, lineHeight: 1.15 * fontSize }]}
            >
              {line}
            </AppText>
          ))}
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={
        notes.length > 0
          ? t("piano.sounding", { notes: spokenNotes.join(", ") })
          : t("piano.silent")
      }
      style={[styles.keyboard, { height: Math.max(height, keyWidth * MIN_KEY_ASPECT_RATIO) }]}
    >
      {whiteKeys.map(renderKey)}
      {allKeys.filter(isBlackKey).map(renderKey)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keyboard: { flexDirection: "row" },
  whiteKey: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: 2,
    borderWidth: 0.75,
    borderColor: colors.keyBorder,
    borderRadius: 4,
    backgroundColor: colors.whiteKey,
  },
  blackKey: {
    position: "absolute",
    top: 0,
    height: "58%",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: 2,
    borderRadius: 3,
    backgroundColor: colors.blackKey,
  },
  // Separates it from a sounding white key beneath.
  soundingBlackKey: { boxShadow: `0 0 0 1px ${colors.whiteKey}` },
  label: { fontFamily: fonts.bold },
}));
