import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Card } from "@/components/ui";
import type { Notation } from "@/hooks/useNotation";
import {
  type Chord,
  type ChordConnection,
  getChordPitchClasses,
  type NoteName,
  spellChordTones,
  spellPitchClass,
  toPitchClass,
  toWrittenChord,
  type Transposition,
} from "@/lib/theory";
import { fonts, spacing, useTheme } from "@/themes";

import { usePatternTexts } from "./usePatternTexts";
import { VoiceMoves } from "./VoiceMoves";

type ConnectionCardProps = {
  connection: ChordConnection;
  notation: Notation;
  transposition: Transposition;
};

function Fact({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <AppText variant="secondary" style={styles.factName}>
        {name}
      </AppText>
      <AppText variant="control" style={styles.factValue}>
        {value}
      </AppText>
    </View>
  );
}

/** One chord change in full: its root motion, shared notes, voice leading and cadence. */
export function ConnectionCard({
  connection,
  notation,
  transposition,
}: ConnectionCardProps): ReactElement {
  const { t } = useTranslation("connections");
  const { colors } = useTheme();
  const patterns = usePatternTexts()(connection);
  const { from, to, rootSemitones, sharedNotes, voiceMoves } = connection;

  /** The written name of a concert note of `chord`. */
  function spellTone(note: number, chord: Chord): NoteName {
    const toneIndex = getChordPitchClasses(chord).indexOf(toPitchClass(note));
    const toneNames = spellChordTones(toWrittenChord(chord, transposition), notation.writtenKey);
    return toneNames[toneIndex] ?? spellPitchClass(note, notation.writtenKey);
  }

  const sharedNames = sharedNotes.map((note) => notation.formatNote(spellTone(note, to.chord)));
  const fromLabel = notation.describeChord(from.chord);
  const toLabel = notation.describeChord(to.chord);

  return (
    <Card style={styles.card}>
      <AppText
        variant="heading"
        role="heading"
        aria-label={t("change", { from: fromLabel.spokenSymbol, to: toLabel.spokenSymbol })}
      >
        {t("change", { from: fromLabel.symbol, to: toLabel.symbol })}
      </AppText>
      {patterns.map(({ name, meaning }) => (
        <AppText key={name} variant="secondary">
          <AppText variant="secondary" color={colors.text} style={styles.patternName}>
            {name}
          </AppText>
          {`  ${meaning}`}
        </AppText>
      ))}
      <Fact name={t("root")} value={t(`rootMotions.${rootSemitones}`)} />
      <Fact
        name={t("shared")}
        value={sharedNames.length > 0 ? sharedNames.join(", ") : t("noSharedNotes")}
      />
      <VoiceMoves
        moves={voiceMoves.map((move) => ({
          ...move,
          fromName: spellTone(move.fromNote, from.chord),
          toName: spellTone(move.toNote, to.chord),
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing.md },
  patternName: { fontFamily: fonts.semibold },
  fact: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  factName: { minWidth: 48 },
  factValue: { flex: 1, fontFamily: fonts.medium },
});
