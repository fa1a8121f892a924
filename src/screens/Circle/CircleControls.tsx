import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { AppText, haptics, IconButton } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import {
  getKeyPosition,
  type Key,
  rotateKeyToIndex,
  toConcertKey,
  type Transposition,
} from "@/lib/theory";
import { createThemedStyles, radii, spacing } from "@/themes";

type CircleControlsProps = {
  concertKey: Key;
  transposition: Transposition;
  onRotate: (concertKey: Key) => void;
  onOpenOptions: () => void;
  /** The circle. */
  children: ReactNode;
};

/** The controls in the corners around the circle. */
export function CircleControls({
  concertKey,
  transposition,
  onRotate,
  onOpenOptions,
  children,
}: CircleControlsProps): ReactElement {
  const { t } = useTranslation("circle");
  const styles = useStyles();
  const notation = useNotation(concertKey, transposition);

  function rotateByFifths(stepCount: number): void {
    const { writtenKey } = notation;
    const rotatedKey = rotateKeyToIndex(writtenKey, getKeyPosition(writtenKey).index + stepCount);
    haptics.playTick();
    AccessibilityInfo.announceForAccessibility(notation.speakKey(rotatedKey));
    onRotate(toConcertKey(rotatedKey, transposition));
  }

  return (
    <View>
      {children}
      {transposition !== "concert" && (
        <View
          accessible
          role="img"
          aria-label={t("circle.spokenTransposition", {
            instrument: notation.speakAccidentals(notation.formatTransposition(transposition)),
          })}
          style={styles.badge}
        >
          <AppText variant="caption">
            {t("circle.transposition", { note: notation.formatNote(transposition) })}
          </AppText>
        </View>
      )}
      <View style={[styles.corner, styles.topRight]}>
        <IconButton
          icon={SlidersHorizontal}
          aria-label={t("options.title")}
          onPress={onOpenOptions}
        />
      </View>
      <View style={[styles.corner, styles.bottomLeft]}>
        <IconButton
          icon={RotateCw}
          variant="plain"
          aria-label={t("circle.rotateDown")}
          onPress={() => rotateByFifths(-1)}
        />
      </View>
      <View style={[styles.corner, styles.bottomRight]}>
        <IconButton
          icon={RotateCcw}
          variant="plain"
          aria-label={t("circle.rotateUp")}
          onPress={() => rotateByFifths(1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  corner: { position: "absolute" },
  topRight: { top: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
  bottomRight: { bottom: 0, right: 0 },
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
