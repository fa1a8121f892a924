import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, IconButton } from "@/components/ui";
import type { ChordLabel } from "@/hooks/useNotation";
import { spacing, useTheme } from "@/themes";

type ChordSheetHeaderProps = {
  label: ChordLabel | undefined;
  details: string;
  onPrevious: (() => void) | undefined;
  /** Undefined at the song's last chord, where the button adds a bar instead. */
  onNext: (() => void) | undefined;
  onAddBar: () => void;
};

export function ChordSheetHeader({
  label,
  details,
  onPrevious,
  onNext,
  onAddBar,
}: ChordSheetHeaderProps): ReactElement {
  const { t } = useTranslation("editor");
  const { colors, harmony } = useTheme();
  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          aria-label={t("chord.previous")}
          disabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
        <View style={styles.titles}>
          <View
            accessible
            role="heading"
            aria-live="polite"
            aria-label={label?.spokenLabel ?? t("chord.choose")}
            style={styles.chord}
          >
            <AppText
              variant="title"
              isCentered
              color={label ? colors.text : colors.secondaryText}
              style={styles.symbol}
            >
              {label?.symbol ?? t("chord.choose")}
            </AppText>
            {label && (
              <AppText variant="control" color={harmony[label.harmonicFunction].text}>
                {label.numeral}
              </AppText>
            )}
          </View>
        </View>
        <IconButton
          icon={onNext ? ChevronRight : Plus}
          aria-label={t(onNext ? "chord.next" : "chord.addBar")}
          onPress={onNext ?? onAddBar}
        />
      </View>
      {/* One line, so that the chords below stay under the thumb from bar to bar. */}
      <AppText
        variant="secondary"
        isCentered
        numberOfLines={1}
        ellipsizeMode="head"
        maxFontSizeMultiplier={1.3}
        style={styles.details}
      >
        {details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
  chord: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: 6,
  },
  details: { marginTop: -2 },
  symbol: { fontSize: 24, lineHeight: 30 },
});
