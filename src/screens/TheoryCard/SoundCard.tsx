import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MiniPiano } from "@/components/MiniPiano";
import { AppText, Card, IconButton } from "@/components/ui";
import type { Chord } from "@/lib/theory";
import { spacing, useTheme } from "@/themes";

import type { DiagramProps } from "./DiagramCard";
import { useDiagramPlayback } from "./useDiagramPlayback";

type SoundCardProps = DiagramProps & {
  title: string;
  description: string;
  /** Concert MIDI notes. */
  notes: readonly number[];
  /** Adds the chord's numeral to the title, and colours the keys. */
  chord?: Chord;
  playLabel: string;
  onPlay: () => void;
};

/** Names what a diagram has selected, shows it on the piano, and plays it. */
export function SoundCard({
  concertKey,
  transposition,
  notation,
  title,
  description,
  notes,
  chord,
  playLabel,
  onPlay,
}: SoundCardProps): ReactElement {
  const { t } = useTranslation("theory");
  const { harmony } = useTheme();
  const { stepIndex, stop } = useDiagramPlayback();
  const chordLabel = chord && notation.describeChord(chord);
  const buttonProps =
    stepIndex === null
      ? { icon: Play, "aria-label": playLabel, onPress: onPlay }
      : { icon: Square, "aria-label": t("stop"), onPress: stop };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <View
            accessible
            aria-label={chordLabel?.spokenLabel ?? notation.speakAccidentals(title)}
            role="heading"
            style={styles.titleRow}
          >
            <AppText variant="title">{title}</AppText>
            {chordLabel && (
              <AppText variant="control" color={harmony[chordLabel.harmonicFunction].text}>
                {chordLabel.numeral}
              </AppText>
            )}
          </View>
          <AppText variant="secondary">{description}</AppText>
        </View>
        <IconButton {...buttonProps} variant="primary" isFilled />
      </View>
      <MiniPiano notes={notes} concertKey={concertKey} chord={chord} height={62} />
      {transposition !== "concert" && <AppText variant="secondary">{t("concertPiano")}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
});
