import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, SectionLabel, Touchable } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useSettingsStore } from "@/hooks/useStores";
import { type ChordFamily, listScaleChords, type ScaleChord, type ScaleNote } from "@/lib/scales";
import { type Chord, formatQuality, isSameChord } from "@/lib/theory";
import type { Level } from "@/stores/settings";
import { createThemedStyles, radii, sizes, spacing, useTheme } from "@/themes";

const FAMILY_ORDER: Record<Level, readonly ChordFamily[]> = {
  beginner: ["triads", "suspendedAndSixths", "sevenths"],
  intermediate: ["triads", "sevenths", "suspendedAndSixths"],
  advanced: ["sevenths", "triads", "suspendedAndSixths"],
};

type ScaleChordsProps = {
  notes: readonly ScaleNote[];
  selectedChord: Chord | null;
  onPressChord: (chord: Chord) => void;
};

/** The chords that use only the scale's notes, by family. */
export function ScaleChords({
  notes,
  selectedChord,
  onPressChord,
}: ScaleChordsProps): ReactElement {
  const { t } = useTranslation(["scales", "music"]);
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatNote, speakNote } = useNoteNames();
  const level = useSettingsStore((state) => state.level);

  function renderChord({ chord, rootName }: ScaleChord): ReactElement {
    const isSelected = selectedChord !== null && isSameChord(chord, selectedChord);
    return (
      <Touchable
        key={`${chord.root} ${chord.quality}`}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${speakNote(rootName)} ${t(`music:qualities.${chord.quality}`)}`}
        onPress={() => onPressChord(chord)}
        style={[styles.chord, isSelected && styles.selectedChord]}
      >
        <AppText variant="control" color={isSelected ? colors.onPrimary : colors.text}>
          {formatNote(rootName) + formatQuality(chord.quality)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      {FAMILY_ORDER[level].map((family) => {
        const chords = listScaleChords(notes, family);
        if (chords.length === 0) return null;
        return (
          <Fragment key={family}>
            <SectionLabel>{t(`chordFamilies.${family}`)}</SectionLabel>
            <View style={styles.chords}>{chords.map(renderChord)}</View>
          </Fragment>
        );
      })}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chords: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  chord: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: radii.chip - 2,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
  selectedChord: { backgroundColor: colors.primary },
}));
