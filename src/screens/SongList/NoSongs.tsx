import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordChip } from "@/components/ChordChip";
import { EmptySlot } from "@/components/EmptySlot";
import { EmptyState } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { type Chord, createKey } from "@/lib/theory";

const CHIP_WIDTH = 66;
const EXAMPLE_KEY = createKey(0, "major");
const EXAMPLE_CHORDS: Chord[] = [
  { root: 0, quality: "maj", bass: null },
  { root: 7, quality: "maj", bass: null },
  { root: 9, quality: "min", bass: null },
];

export function NoSongs({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation("songs");
  const { describeChord } = useNotation(EXAMPLE_KEY);
  return (
    <EmptyState
      title={t("empty.title")}
      message={t("empty.message")}
      action={{ label: t("empty.action"), onPress: onCreate }}
      illustration={
        <View aria-hidden style={styles.chords}>
          {EXAMPLE_CHORDS.map((chord) => (
            <ChordChip key={chord.root} label={describeChord(chord)} width={CHIP_WIDTH} />
          ))}
          <EmptySlot style={{ width: CHIP_WIDTH }} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ chords: { flexDirection: "row", gap: 6 } });
