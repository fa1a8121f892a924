import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  AppText,
  Card,
  Chip,
  ChipRow,
  IconButton,
  Touchable,
  useContentWidth,
} from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { usePlaybackStore } from "@/hooks/useStores";
import {
  addLowString,
  spellOpenStrings,
  STRING_INSTRUMENTS,
  type TuningDraft,
} from "@/lib/instruments";
import { createThemedStyles, radii, sizes, spacing, useTheme } from "@/themes";

type StringSteppersProps = { draft: TuningDraft; onChange: (strings: readonly number[]) => void };

/** Raises or lowers each open string by a semitone, and plays its new pitch. */
export function StringSteppers({ draft, onChange }: StringSteppersProps): ReactElement {
  const { t } = useTranslation("instruments");
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatNote, speakNote } = useNoteNames();
  const playNote = usePlaybackStore((state) => state.playNote);
  const { instrument, strings } = draft;
  const { stringCount, openStringMidi } = STRING_INSTRUMENTS[instrument];
  const fitsOneRow = strings.length * sizes.touchTarget <= useContentWidth() - 2 * spacing.sm;

  function retuneString(stringIndex: number, midi: number): void {
    onChange(strings.map((openMidi, index) => (index === stringIndex ? midi : openMidi)));
    playNote(midi, instrument);
  }

  return (
    <>
      <Card style={styles.steppers}>
        {spellOpenStrings(strings).map(({ midi, name, octave }, index) => {
          const stringNumber = strings.length - index;
          return (
            <View key={stringNumber} style={[styles.stepper, !fitsOneRow && styles.wrappedStepper]}>
              <IconButton
                icon={ChevronUp}
                variant="plain"
                aria-label={t("tunings.raiseString", { stringNumber })}
                disabled={midi >= openStringMidi.max}
                onPress={() => retuneString(index, midi + 1)}
              />
              <Touchable
                aria-label={t("tunings.hearString", {
                  stringNumber,
                  note: `${speakNote(name)} ${octave}`,
                })}
                onPress={() => playNote(midi, instrument)}
                style={styles.note}
              >
                <AppText variant="chord">{formatNote(name)}</AppText>
                <AppText variant="caption" color={colors.secondaryText}>
                  {octave}
                </AppText>
              </Touchable>
              <IconButton
                icon={ChevronDown}
                variant="plain"
                aria-label={t("tunings.lowerString", { stringNumber })}
                disabled={midi <= openStringMidi.min}
                onPress={() => retuneString(index, midi - 1)}
              />
            </View>
          );
        })}
      </Card>
      {stringCount.max > stringCount.min && (
        <ChipRow wraps>
          <Chip
            icon={Plus}
            label={t("tunings.addString")}
            disabled={strings.length >= stringCount.max}
            onPress={() => onChange(addLowString(draft))}
          />
          <Chip
            icon={Minus}
            label={t("tunings.removeString")}
            disabled={strings.length <= stringCount.min}
            onPress={() => onChange(strings.slice(1))}
          />
        </ChipRow>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steppers: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
  },
  stepper: { alignItems: "center" },
  wrappedStepper: { width: "25%" },
  note: {
    minWidth: sizes.touchTarget,
    alignItems: "center",
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.fill,
  },
}));
