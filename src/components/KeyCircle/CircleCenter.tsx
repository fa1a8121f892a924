import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Touchable } from "@/components/ui";
import { useTheme } from "@/themes";

import { RINGS, VIEW_BOX_SIZE } from "./geometry";
import { getScaledFont } from "./WedgeLabel";

type CircleCenterProps = {
  title: string;
  subtitle: string;
  spokenLabel: string;
  scale: number;
  /** Leaves room for a diminished cell beside the title. */
  isNarrow: boolean;
  onPress?: () => void;
  /** The screen reader's alternative to the rotation gestures: 1 is a fifth up, -1 a fifth down. */
  onRotate: (stepCount: number) => void;
};

const TITLE_WIDTH = 110;
const SUBTITLE_WIDTH = 66;

export function CircleCenter({
  title,
  subtitle,
  spokenLabel,
  scale,
  isNarrow,
  onPress,
  onRotate,
}: CircleCenterProps): ReactElement {
  const { t } = useTranslation("circle");
  const { colors } = useTheme();
  const diameter = 2 * RINGS.diminished.innerRadius * scale;
  const offset = (VIEW_BOX_SIZE * scale - diameter) / 2;
  const frame = [styles.center, { left: offset, top: offset, width: diameter, height: diameter }];
  const content = (
    <View style={[styles.content, { width: TITLE_WIDTH * scale }]}>
      <AppText
        variant="title"
        allowFontScaling={false}
        style={getScaledFont(isNarrow ? 14.5 : 19, scale)}
      >
        {title}
      </AppText>
      <AppText
        variant="secondary"
        allowFontScaling={false}
        isCentered
        style={[
          getScaledFont(11.5, scale),
          { maxWidth: SUBTITLE_WIDTH * scale, marginTop: 2 * scale },
        ]}
      >
        {subtitle}
      </AppText>
      {onPress && <ChevronDown color={colors.secondaryText} size={14 * scale} />}
    </View>
  );

  if (!onPress) return <View style={frame}>{content}</View>;
  return (
    <Touchable
      aria-label={t("circle.keyButton", { key: spokenLabel })}
      onPress={onPress}
      accessibilityActions={[
        { name: "rotateUp", label: t("circle.rotateUp") },
        { name: "rotateDown", label: t("circle.rotateDown") },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onRotate(nativeEvent.actionName === "rotateUp" ? 1 : -1)
      }
      style={[frame, { paddingTop: 10 * scale }]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  center: { position: "absolute", alignItems: "center", justifyContent: "center" },
  content: { alignItems: "center", pointerEvents: "none" },
});
