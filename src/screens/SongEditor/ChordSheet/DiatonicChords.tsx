import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordChipRow } from "@/components/ChordChip/ChordChipRow";
import { AppText, Touchable } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { getSongKey, listSongChords, type Song } from "@/lib/song";
import {
  type Chord,
  type ChordSize,
  getChordIntervals,
  getDiatonicChords,
  isSameChord,
} from "@/lib/theory";
import { sizes, spacing } from "@/themes";

type DiatonicChordsProps = {
  song: Song;
  chord: Chord | undefined;
  onSelect: (chord: Chord) => void;
};

function getPrevailingSize(song: Song): ChordSize {
  const chords = listSongChords(song);
  const seventhCount = chords.filter(({ quality }) => getChordIntervals(quality).length > 3).length;
  return seventhCount > chords.length / 2 ? "seventh" : "triad";
}

/** The key's seven chords, each one tap away. */
export function DiatonicChords({ song, chord, onSelect }: DiatonicChordsProps): ReactElement {
  const { t } = useTranslation("editor");
  const key = getSongKey(song);
  const notation = useNotation(key, song.transposition);
  const [size, setSize] = useState(() => getPrevailingSize(song));
  const toggleLabel = t(size === "triad" ? "chord.showSevenths" : "chord.showTriads");

  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="label" role="heading" style={styles.label}>
          {t("chord.inKey", { key: notation.fullKeyLabel })}
        </AppText>
        <Touchable
          aria-label={toggleLabel}
          onPress={() => setSize(size === "triad" ? "seventh" : "triad")}
          style={styles.toggle}
        >
          <AppText variant="control" style={styles.toggleLabel}>
            {toggleLabel}
          </AppText>
        </Touchable>
      </View>
      <ChordChipRow
        items={getDiatonicChords(key, size).map((diatonicChord) => ({
          label: notation.describeChord(diatonicChord),
          isActive: chord !== undefined && isSameChord(chord, diatonicChord),
          onPress: () => onSelect(diatonicChord),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -spacing.md,
    marginBottom: -spacing.xs,
  },
  label: { flex: 1, marginLeft: spacing.xs },
  toggle: { minHeight: sizes.touchTarget, justifyContent: "center", paddingHorizontal: spacing.xs },
  toggleLabel: { fontSize: 13 },
});
