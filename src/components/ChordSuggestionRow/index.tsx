import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordChip } from "@/components/ChordChip";
import { AppText, type TouchableProps } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import {
  type Chord,
  getSuggestionReason,
  isSameChord,
  type Key,
  type SuggestionReason,
  suggestNextChords,
  type Transposition,
} from "@/lib/theory";
import { fonts, spacing, useTheme } from "@/themes";

/** Every chord is at concert pitch. */
type ChordSuggestionRowProps = {
  previousChords: readonly Chord[];
  concertKey: Key;
  transposition: Transposition;
  selectedChord?: Chord | null;
  onSelect: (chord: Chord) => void;
  /** Further handlers for a chord's chip, such as a long press. */
  getChipProps?: (chord: Chord) => TouchableProps;
};

/** The five most probable next chords, best first, each over a short reason. */
export function ChordSuggestionRow({
  previousChords,
  concertKey,
  transposition,
  selectedChord,
  onSelect,
  getChipProps,
}: ChordSuggestionRowProps): ReactElement {
  const { t } = useTranslation("circle");
  const { colors } = useTheme();
  const notation = useNotation(concertKey, transposition);

  function formatReason(reason: SuggestionReason): string {
    if (reason.type !== "secondaryDominant") return t(`suggestions.reasons.${reason.type}`);
    const target = notation.describeChord(reason.target).symbol;
    return t("suggestions.reasons.secondaryDominant", { target });
  }

  return (
    <View role="group" aria-label={t("suggestions.name")} style={styles.row}>
      {suggestNextChords(previousChords, concertKey).map((chord, rank) => {
        const label = notation.describeChord(chord);
        const reason = formatReason(getSuggestionReason(chord, previousChords, concertKey));
        return (
          <View key={rank} style={styles.suggestion}>
            <View style={styles.row}>
              <ChordChip
                label={label}
                aria-label={`${label.spokenLabel}, ${notation.speakAccidentals(reason)}`}
                isActive={!!selectedChord && isSameChord(chord, selectedChord)}
                onPress={() => onSelect(chord)}
                {...getChipProps?.(chord)}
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
