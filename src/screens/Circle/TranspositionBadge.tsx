import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import type { Notation } from "@/hooks/useNotation";
import type { Transposition } from "@/lib/theory";
import { createThemedStyles, radii, spacing } from "@/themes";

type TranspositionBadgeProps = {
  transposition: Exclude<Transposition, "concert">;
  notation: Notation;
};

/** Marks the circle's names as written pitch, from the top left corner of its parent. */
export function TranspositionBadge({
  transposition,
  notation,
}: TranspositionBadgeProps): ReactElement {
  const { t } = useTranslation("circle");
  const styles = useStyles();
  const instrument = notation.speakAccidentals(notation.formatTransposition(transposition));
  return (
    <View
      accessible
      role="img"
      aria-label={t("circle.spokenTransposition", { instrument })}
      style={styles.badge}
    >
      <AppText variant="caption">
        {t("circle.transposition", { note: notation.formatNote(transposition) })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: "absolute",
    top: spacing.sm,
    left: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.strongBorder,
  },
}));
