import { useTranslation } from "react-i18next";

import { type ChordLabel, useNotation } from "@/hooks/useNotation";
import type { ChordShape } from "@/lib/instruments";
import { getSongKey, type Song } from "@/lib/song";
import { type Chord, createKey, toPitchClass, transposeChord } from "@/lib/theory";

type ShapeLabels = {
  /** The chord at concert pitch, whatever the song's transposition: "E♭". */
  formatSoundingChord(chord: Chord): string;
  /** The chord that the shape would sound without the capo: "C" for E♭ at capo 3. */
  formatShapeChord(chord: Chord): string;
  /** "C major shape: muted, 3, 2, open, 1, open". */
  speakShape(chord: Chord, shape: ChordShape | null): string;
};

/** Names the shapes of concert chords under the song's capo. */
export function useShapeLabels(song: Song): ShapeLabels {
  const { t } = useTranslation("instruments");
  const key = getSongKey(song);
  const { capoFret } = song;
  const soundingNotation = useNotation(key);
  const shapeNotation = useNotation(
    capoFret === 0 ? key : createKey(toPitchClass(key.root - capoFret), key.mode),
  );

  function describeShapeChord(chord: Chord): ChordLabel {
    return shapeNotation.describeChord(transposeChord(chord, -capoFret));
  }

  function speakFret(fret: number | null): string {
    if (fret === null) return t("shapes.muted");
    return fret === 0 ? t("shapes.open") : String(fret);
  }

  return {
    formatSoundingChord: (chord) => soundingNotation.describeChord(chord).symbol,
    formatShapeChord: (chord) => describeShapeChord(chord).symbol,
    speakShape(chord, shape) {
      const { spokenSymbol } = describeShapeChord(chord);
      if (!shape) return `${spokenSymbol}, ${t("shapes.noneShort")}`;
      return t("shapes.label", {
        chord: spokenSymbol,
        frets: shape.frets.map(speakFret).join(", "),
      });
    },
  };
}
