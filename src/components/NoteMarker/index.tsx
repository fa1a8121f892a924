import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/ui";
import type { ScaleNote } from "@/lib/scales";
import { fonts, type Theme, useTheme, withOpacity } from "@/themes";

import { getDegreeShapePath } from "../DegreeShape";

/** A sounding note is enlarged inside a halo. A muted one is outside the highlighted chord. */
export type MarkerEmphasis = "normal" | "sounding" | "muted";

type NoteMarkerProps = {
  note: ScaleNote;
  label: string;
  /** The diameter, in points. A colour-blind shape's corners extend beyond it. */
  size: number;
  emphasis?: MarkerEmphasis;
  /** Swaps black and white, for a piano key in the colour of the theme's text. */
  isInverted?: boolean;
};

type MarkerPaint = { fill: string; stroke: string; strokeWidth: number; text: string };

const SHAPE_CANVAS_SCALE = 1.6;
const HALO_SCALE = 1.4;
/** Moves the two triangles, by a share of the size, so that their tips stay inside their cells. */
const SHAPE_OFFSETS: Partial<Record<ScaleNote["degree"], number>> = { 3: 0.1, 6: -0.1 };

function getMarkerPaint(
  note: ScaleNote,
  emphasis: MarkerEmphasis,
  isInverted: boolean,
  { colors, degrees, usesShapes }: Theme,
): MarkerPaint {
  if (emphasis === "muted") {
    const { fill, strongBorder, secondaryText } = colors;
    return isInverted
      ? { fill: colors.text, stroke: secondaryText, strokeWidth: 1, text: colors.background }
      : { fill, stroke: strongBorder, strokeWidth: 1, text: secondaryText };
  }
  const foreground = isInverted ? colors.background : colors.text;
  const background = isInverted ? colors.text : colors.background;
  const { fill, onFill } =
    isInverted && note.degree === 1
      ? { fill: foreground, onFill: background }
      : degrees[note.degree];
  // The pale colour-blind fills need an outline to stand out from the board.
  const stroke = usesShapes ? foreground : fill;
  return usesShapes && note.isAlternate
    ? { fill: background, stroke, strokeWidth: 2.5, text: foreground }
    : { fill, stroke, strokeWidth: 1, text: onFill };
}

/** One note of a scale, in its degree's colour. The root is square; with shapes, every degree differs. */
export const NoteMarker = memo(function NoteMarker({
  note,
  label,
  size,
  emphasis = "normal",
  isInverted = false,
}: NoteMarkerProps): ReactElement {
  const theme = useTheme();
  const { fill, stroke, strokeWidth, text } = getMarkerPaint(note, emphasis, isInverted, theme);
  const isRoot = note.degree === 1;
  const canvasSize = size * SHAPE_CANVAS_SCALE;
  const haloSize = size * HALO_SCALE;
  const top = theme.usesShapes ? size * (SHAPE_OFFSETS[note.degree] ?? 0) : 0;
  const fontSize = Math.max(9, Math.round(size * 0.4));

  return (
    <View
      style={[
        styles.marker,
        { top, width: size, height: size },
        emphasis === "sounding" && styles.sounding,
      ]}
    >
      {emphasis === "sounding" && (
        <View
          style={{
            position: "absolute",
            width: haloSize,
            height: haloSize,
            borderRadius: haloSize * (isRoot ? 0.34 : 0.5),
            backgroundColor: withOpacity(stroke, 0.3),
          }}
        />
      )}
      {theme.usesShapes ? (
        <Svg width={canvasSize} height={canvasSize} style={styles.shape}>
          <Path
            testID="degree-shape"
            d={getDegreeShapePath(note.degree, canvasSize / 2, canvasSize / 2, size / 2 - 0.5)}
            fill={fill}
            stroke={stroke}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <View
          style={[
            StyleSheet.absoluteFill,
            {
              borderRadius: size * (isRoot ? 0.26 : 0.5),
              borderWidth: strokeWidth,
              borderColor: stroke,
              backgroundColor: fill,
            },
          ]}
        />
      )}
      <AppText
        allowFontScaling={false}
        color={text}
        isCentered
        style={[styles.label, { fontSize, lineHeight: size }]}
      >
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  marker: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  sounding: { transform: [{ scale: 1.15 }] },
  shape: { position: "absolute" },
  label: { fontFamily: fonts.bold },
});
