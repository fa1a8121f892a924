import type { ReactElement } from "react";
import { StyleSheet, type TextStyle, View } from "react-native";

import { FunctionShape } from "@/components/DegreeShape";
import { AppText } from "@/components/ui";
import type { CircleRing } from "@/lib/theory";
import { fonts, radii, useTheme } from "@/themes";

import { STEP_DEGREES } from "./geometry";
import type { Wedge } from "./wedges";

/** In view-box units. The circle is a diagram, so its text scales with it and not with the system. */
const FONT_SIZES: Record<CircleRing, { title: number; caption: number }> = {
  major: { title: 17, caption: 11 },
  minor: { title: 13, caption: 10.5 },
  diminished: { title: 12, caption: 10 },
};
const SMALL_CAPTION_FONT_SIZE = 9.5;
const SHAPE_SIZE = 7;
/** A longer caption, such as "IVmaj7", is smaller and leaves the shape to the title's line. */
const MAX_SHORT_CAPTION_LENGTH = 5;

export function getScaledFont(fontSize: number, scale: number): TextStyle {
  return { fontSize: fontSize * scale, lineHeight: 1.16 * fontSize * scale, letterSpacing: 0 };
}

export function WedgeLabel({ wedge, scale }: { wedge: Wedge; scale: number }): ReactElement {
  const { colors, harmony, usesShapes } = useTheme();
  const { position, spanDegrees, title, marking, isActive } = wedge;
  const fontSizes = FONT_SIZES[position.ring];
  const titleFont = getScaledFont(fontSizes.title, scale);
  const captionFont = getScaledFont(fontSizes.caption, scale);
  const smallFont = { fontSize: SMALL_CAPTION_FONT_SIZE * scale };

  if (!marking) {
    return (
      <AppText
        allowFontScaling={false}
        color={colors.secondaryText}
        style={[styles.semibold, titleFont]}
      >
        {title}
      </AppText>
    );
  }

  const { text, solid, onSolid } = harmony[marking.harmonicFunction];
  const titleColor = isActive ? onSolid : colors.text;
  const captionColor = isActive ? onSolid : text;
  const isCaptionLong = (marking.badge ?? marking.caption).length > MAX_SHORT_CAPTION_LENGTH;
  const titleText = (
    <AppText allowFontScaling={false} color={titleColor} style={[styles.bold, titleFont]}>
      {title}
    </AppText>
  );
  // A diminished cell that has a neighbour has room for one line only.
  if (position.ring === "diminished" && spanDegrees === STEP_DEGREES) return titleText;

  const shape = usesShapes && (
    <FunctionShape
      harmonicFunction={marking.harmonicFunction}
      color={captionColor}
      size={SHAPE_SIZE * scale}
    />
  );
  return (
    <>
      <View style={[styles.line, { gap: 2 * scale }]}>
        {isCaptionLong && shape}
        {titleText}
      </View>
      <View style={[styles.line, { gap: scale }]}>
        {!isCaptionLong && shape}
        {marking.badge === undefined ? (
          <AppText
            allowFontScaling={false}
            color={captionColor}
            style={[styles.semibold, captionFont, isCaptionLong && smallFont]}
          >
            {marking.caption}
          </AppText>
        ) : (
          <View
            style={[styles.badge, { backgroundColor: titleColor, paddingHorizontal: 3 * scale }]}
          >
            <AppText
              allowFontScaling={false}
              color={isActive ? solid : colors.background}
              style={[styles.bold, captionFont, smallFont]}
            >
              {marking.badge}
            </AppText>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bold },
  semibold: { fontFamily: fonts.semibold },
  line: { flexDirection: "row", alignItems: "center" },
  badge: { borderRadius: radii.pill },
});
