import { useTranslation } from "react-i18next";

import type { Notation } from "@/hooks/useNotation";
import { formatNumeral, getParallelKey, getRelativeKey, type Key } from "@/lib/theory";
import { getKeyFacts, getTonicThirdId } from "@/lib/theoryCards";

/** The values that the cards' text interpolates, at written pitch and in the user's note names. */
export function useCardTextValues(concertKey: Key, notation: Notation): Record<string, string> {
  const { t } = useTranslation(["theory", "music"]);
  const { writtenKey, formatKey, formatNote, describeChord } = notation;
  const { notes } = getKeyFacts(writtenKey);
  const { chords } = getKeyFacts(concertKey);

  return {
    ...Object.fromEntries(Object.entries(notes).map(([name, note]) => [name, formatNote(note)])),
    ...Object.fromEntries(
      Object.entries(chords).map(([name, chord]) => [name, describeChord(chord).symbol]),
    ),
    key: formatKey(writtenKey),
    relativeKey: formatKey(getRelativeKey(writtenKey)),
    parallelKey: formatKey(getParallelKey(writtenKey)),
    mode: t(`music:modes.${writtenKey.mode}`),
    thirdName: t(`intervals.names.${getTonicThirdId(writtenKey)}`),
    roman5: formatNumeral(chords.chord5, concertKey, "roman"),
    nashville5: formatNumeral(chords.chord5, concertKey, "nashville"),
    roman6: formatNumeral(chords.chord6, concertKey, "roman"),
    nashville6: formatNumeral(chords.chord6, concertKey, "nashville"),
  };
}
