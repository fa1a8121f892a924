import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Line, Text } from "react-native-svg";

import { AppText } from "@/components/ui";
import { useSettingsStore } from "@/hooks/useStores";
import { type ChordShape, layoutChordShape } from "@/lib/instruments";
import { fonts, useTheme } from "@/themes";

type ChordShapeDiagramProps = {
  /** Null when the chord has no playable shape, which the diagram then says. */
  shape: ChordShape | null;
  /** In points. The width follows from the number of strings. */
  height: number;
};

const FINGER_FONT_SIZE = 8;
const FRET_FONT_SIZE = 10;
/** Below this height, finger numbers would be too small to read. */
const MIN_HEIGHT_WITH_FINGERS = 84;
/** Moves a digit's baseline so that the digit is centred on its point, in ems. */
const BASELINE_OFFSET = 0.36;

/** A chord box, mirrored for a left-handed user. The caller provides the accessibility label. */
export function ChordShapeDiagram({ shape, height }: ChordShapeDiagramProps): ReactElement {
  const { t } = useTranslation("instruments");
  const { colors } = useTheme();
  const isLeftHanded = useSettingsStore((state) => state.leftHanded);
  if (!shape) {
    return (
      <View style={{ height, justifyContent: "center" }}>
        <AppText variant="secondary" allowFontScaling={false}>
          {t("shapes.noneShort")}
        </AppText>
      </View>
    );
  }
  const layout = layoutChordShape(shape, isLeftHanded);
  const { fretLabel } = layout;

  return (
    <Svg
      width={(layout.width * height) / layout.height}
      height={height}
      viewBox={`0 0 ${layout.width} ${layout.height}`}
    >
      {layout.gridLines.map((line, index) => (
        <Line key={index} {...line} stroke={colors.string} strokeLinecap="square" />
      ))}
      {layout.strokes.map((line, index) => (
        <Line key={index} {...line} stroke={colors.text} strokeLinecap="round" />
      ))}
      {layout.openStrings.map(({ x, y, radius }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={radius}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.2}
        />
      ))}
      {layout.dots.map(({ x, y, radius, finger }) => (
        <G key={x}>
          <Circle cx={x} cy={y} r={radius} fill={colors.text} />
          {height >= MIN_HEIGHT_WITH_FINGERS && (
            <Text
              x={x}
              y={y + FINGER_FONT_SIZE * BASELINE_OFFSET}
              fontFamily={fonts.bold}
              fontSize={FINGER_FONT_SIZE}
              textAnchor="middle"
              fill={colors.background}
            >
              {finger}
            </Text>
          )}
        </G>
      ))}
      {fretLabel && (
        <Text
          x={fretLabel.x}
          y={fretLabel.y + FRET_FONT_SIZE * BASELINE_OFFSET}
          fontFamily={fonts.semibold}
          fontSize={FRET_FONT_SIZE}
          textAnchor="middle"
          fill={colors.text}
        >
          {fretLabel.fret}
        </Text>
      )}
    </Svg>
  );
}
