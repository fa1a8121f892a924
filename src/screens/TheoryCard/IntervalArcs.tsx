import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/ui";
import type { IntervalId } from "@/lib/theoryCards";
import { fonts, useTheme } from "@/themes";

const LABEL_WIDTH = 100;
const LABEL_HEIGHT = 38;
const ARC_HEIGHT = 22;

type IntervalArc = { id: IntervalId; semitones: number; fromX: number; toX: number };
type IntervalArcsProps = { arcs: readonly IntervalArc[]; width: number; color: string };

/** Arcs over a row of notes, each under its interval's name and size. */
export function IntervalArcs({ arcs, width, color }: IntervalArcsProps): ReactElement {
  const { t } = useTranslation("theory");
  const { colors } = useTheme();
  const baseY = ARC_HEIGHT - 2;
  const path = arcs
    .map(
      ({ fromX, toX }) =>
        `M${fromX + 2} ${baseY}Q${(fromX + toX) / 2} ${6 - baseY} ${toX - 2} ${baseY}`,
    )
    .join("");

  return (
    <View style={styles.container}>
      {arcs.map(({ id, semitones, fromX, toX }) => (
        <View
          key={fromX}
          accessible
          style={[styles.label, { left: Math.max(-4, (fromX + toX - LABEL_WIDTH) / 2) }]}
        >
          <AppText variant="numeral" maxFontSizeMultiplier={1.1}>
            {t(`intervals.names.${id}`)}
          </AppText>
          <AppText
            variant="caption"
            color={colors.secondaryText}
            maxFontSizeMultiplier={1.1}
            style={styles.size}
          >
            {t("semitones", { count: semitones })}
          </AppText>
        </View>
      ))}
      <Svg width={width} height={ARC_HEIGHT}>
        <Path d={path} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: LABEL_HEIGHT },
  label: { position: "absolute", top: 4, width: LABEL_WIDTH, alignItems: "center" },
  size: { fontFamily: fonts.regular },
});
