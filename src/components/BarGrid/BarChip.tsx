import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChordChip, useChipHeight } from "@/components/ChordChip";
import { AppText, Touchable, type TouchableProps } from "@/components/ui";
import type { ChordLabel } from "@/hooks/useNotation";
import { createThemedStyles, radii, useTheme } from "@/themes";

import { BAR_GAP, CHORD_GAP } from "./layoutBars";

const INNER_RADIUS = 3;

/** One chord of a bar. A silent bar has one slot, without a label. */
export type BarSlot = {
  barIndex: number;
  chordIndex: number;
  chordCount: number;
  label: ChordLabel | undefined;
  width: number;
};

type BarChipProps = Omit<BarSlot, "barIndex"> & TouchableProps & { isActive?: boolean };

export const BarChip = memo(function BarChip({
  chordIndex,
  chordCount,
  label,
  width,
  isActive = false,
  children,
  ...touchableProps
}: BarChipProps): ReactElement {
  const { t } = useTranslation("music");
  const { colors } = useTheme();
  const styles = useStyles();
  const height = useChipHeight();

  if (!label) {
    return (
      <Touchable
        aria-label={t("spoken.noChord")}
        role={touchableProps.onPress ? "button" : "img"}
        {...touchableProps}
        style={[styles.silentBar, isActive && styles.sounding, { width, height }]}
      >
        <AppText variant="numeral" color={isActive ? colors.onPrimary : colors.secondaryText}>
          {t("noChord")}
        </AppText>
        {children}
      </Touchable>
    );
  }
  return (
    <ChordChip
      {...touchableProps}
      label={label}
      width={width}
      isActive={isActive}
      style={[
        chordIndex > 0 && styles.joinsPrevious,
        chordIndex < chordCount - 1 && styles.joinsNext,
      ]}
    >
      {children}
    </ChordChip>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  silentBar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.chip,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
  sounding: { backgroundColor: colors.primary },
  joinsPrevious: {
    marginLeft: CHORD_GAP - BAR_GAP,
    borderTopLeftRadius: INNER_RADIUS,
    borderBottomLeftRadius: INNER_RADIUS,
  },
  joinsNext: { borderTopRightRadius: INNER_RADIUS, borderBottomRightRadius: INNER_RADIUS },
}));
