import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordChip } from "@/components/ChordChip";
import { AppText } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import {
  type Chord,
  getSuggestionReason,
  isSameChord,
  type Key,
  suggestNextChords,
  type Transposition,
} from "@/lib/theory";
import { fonts, spacing, useTheme } from "@/themes";

import { formatSuggestionReason } from "./formatSuggestionReason";

export { formatSuggestionReason };

/** Every chord is at concert pitch. */
type ChordSuggestionRowProps = {
  previousChords: readonly Chord[];
  concertKey: Key;
  transposition: Transposition;
  selectedChord?: Chord | null;
  onSelect: (chord: Chord) => void;
};

/** The five most probable next chords, best first, each over a short reason. */
export function ChordSuggestionRow({
  previousChords,
  concertKey,
  transposition,
  selectedChord,
  onSelect,
}: ChordSuggestionRowProps): ReactElement {
  const { t } = useTranslation("circle");
  const { colors } = useTheme();
  const notation = useNotation(concertKey, transposition);

  return (
    <View role="group" aria-label={t("suggestions.name")} style={styles.row}>
      {suggestNextChords(previousChords, concertKey).map((chord, rank) => {
        const label = notation.describeChord(chord);
        const reason = formatSuggestionReason(
          getSuggestionReason(chord, previousChords, concertKey),
          notation,
          t,
        );
        return (
          <View key={rank} style={styles.suggestion}>
            <View style={styles.row}>
              <ChordChip
                label={label}
                aria-label={`${label.spokenLabel}, ${notation.speakAccidentals(reason)}`}
                isActive={!!selectedChord && isSameChord(chord, selectedChord)}
                onPress={() => onSelect(chord)}
              />
            </View>
            <AppText
              aria-hidden
              variant="caption"
              color={colors.secondaryText}
              isCentered
              style={styles.reason}
            >
              {reason}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  suggestion: { flex: 1, gap: spacing.xs },
  reason: { fontFamily: fonts.medium },
});
