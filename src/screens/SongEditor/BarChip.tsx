import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CHORD_CHIP_HEIGHT, ChordChip } from "@/components/ChordChip";
import { ChordProgress } from "@/components/ChordProgress";
import { AppText, Touchable } from "@/components/ui";
import type { ChordLabel } from "@/hooks/useNotation";
import { usePlaybackStore } from "@/hooks/useStores";
import type { Section } from "@/lib/song";
import { createThemedStyles, radii, useTheme } from "@/themes";

import type { OpenEditorSheet } from "./editorSheet";
import { BAR_GAP, CHIP_HIT_SLOP, CHORD_GAP } from "./layoutBars";

const INNER_RADIUS = 3;

type BarChipProps = {
  section: Section;
  barIndex: number;
  chordIndex: number;
  chordCount: number;
  /** Undefined for a silent bar. */
  label: ChordLabel | undefined;
  width: number;
  onOpenSheet: OpenEditorSheet;
};

/** One chord of a bar. It subscribes to playback itself, so a passing bar re-renders two chips. */
export function BarChip({
  section,
  barIndex,
  chordIndex,
  chordCount,
  label,
  width,
  onOpenSheet,
}: BarChipProps): ReactElement {
  const { t } = useTranslation(["editor", "music"]);
  const { colors, harmony } = useTheme();
  const styles = useStyles();
  const isSounding = usePlaybackStore(
    ({ songId, position }) =>
      songId === section.songId &&
      position?.sectionId === section.id &&
      position.barIndex === barIndex &&
      position.chordIndex === chordIndex,
  );

  const position = { sectionId: section.id, barIndex, chordIndex };
  const openBarMenu = (): void => onOpenSheet({ type: "barMenu", position });
  const buttonProps = {
    "aria-label": t("bar.chordLabel", {
      section: section.name,
      number: barIndex + 1,
      chord: label?.spokenLabel ?? t("bar.empty"),
    }),
    onPress: () => onOpenSheet({ type: "chord", position }),
    onLongPress: openBarMenu,
    hitSlop: CHIP_HIT_SLOP,
    accessibilityActions: [{ name: "longpress", label: t("bar.actions") }],
    onAccessibilityAction: openBarMenu,
  };

  if (!label) {
    return (
      <Touchable
        {...buttonProps}
        style={[styles.silentBar, isSounding && styles.sounding, { width }]}
      >
        <AppText variant="numeral" color={isSounding ? colors.onPrimary : colors.secondaryText}>
          {t("music:noChord")}
        </AppText>
        {isSounding && <ChordProgress color={colors.onPrimary} />}
      </Touchable>
    );
  }
  return (
    <ChordChip
      {...buttonProps}
      label={label}
      width={width}
      isActive={isSounding}
      style={[
        chordIndex > 0 && styles.joinsPrevious,
        chordIndex < chordCount - 1 && styles.joinsNext,
      ]}
    >
      {isSounding && <ChordProgress color={harmony[label.harmonicFunction].onSolid} />}
    </ChordChip>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  silentBar: {
    height: CHORD_CHIP_HEIGHT,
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
