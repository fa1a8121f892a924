import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { TouchableProps } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import {
  type Chord,
  type ChordPair,
  getDiatonicChords,
  getKeyPosition,
  isSamePosition,
  type Key,
  rotateKeyToIndex,
  spellTonic,
  toConcertKey,
  type Transposition,
} from "@/lib/theory";

import { CircleCenter } from "./CircleCenter";
import { CircleDrawing } from "./CircleDrawing";
import { CircleItem } from "./CircleItem";
import { getMiddleRadius, RINGS, VIEW_BOX_SIZE } from "./geometry";
import { KeySignatures } from "./KeySignatures";
import { useCircleRotation } from "./useCircleRotation";
import { WedgeLabel } from "./WedgeLabel";
import { type CircleMark, getWrittenPosition, listWedges, type Wedge } from "./wedges";

export { buildPathMarks } from "./pathMarks";
export type { CircleMark, Wedge } from "./wedges";
export type CircleArrow = ChordPair & { isEmphasized: boolean };

/** Every key and chord that the circle takes or reports is at concert pitch. */
type KeyCircleProps = {
  /** The side of the square, in points. */
  size: number;
  /** The key at the top. */
  concertKey: Key;
  transposition?: Transposition;
  /** The default is the key's seven triads. */
  marks?: readonly CircleMark[];
  /** The chord whose wedge is inverted. The default is the first mark's. */
  activeChord?: Chord | null;
  arrows?: readonly CircleArrow[];
  /** Leaves out the key signatures and the centre label, which are illegible on a small circle. */
  isIllustration?: boolean;
  /** Makes each wedge a button. Without it the circle is one labelled picture. */
  getWedgeProps?: (wedge: Wedge) => TouchableProps;
  onPressCenter?: () => void;
  /** Enables the rotation gestures. Called for each key that passes the top. */
  onRotate?: (concertKey: Key) => void;
};

/** The circle of fifths: major keys outside, relative minors inside, and `concertKey` at the top. */
export function KeyCircle({
  size,
  concertKey,
  transposition = "concert",
  marks = getDiatonicChords(concertKey, "triad").map((chord) => ({ chord })),
  activeChord = marks[0]?.chord ?? null,
  arrows = [],
  isIllustration = false,
  getWedgeProps,
  onPressCenter,
  onRotate,
}: KeyCircleProps): ReactElement {
  const { t } = useTranslation("circle");
  const notation = useNotation(concertKey, transposition);
  const { writtenKey } = notation;
  const topIndex = getKeyPosition(writtenKey).index;
  const scale = size / VIEW_BOX_SIZE;
  const wedges = listWedges({ notation, transposition, marks, activeChord });
  const positionArrows = arrows
    .map(({ from, to, isEmphasized }) => ({
      from: getWrittenPosition(from, transposition),
      to: getWrittenPosition(to, transposition),
      isEmphasized,
    }))
    .filter(({ from, to }) => !isSamePosition(from, to));

  function rotateToIndex(index: number): void {
    onRotate?.(toConcertKey(rotateKeyToIndex(writtenKey, index), transposition));
  }

  function rotateAndAnnounce(stepCount: number): void {
    const index = topIndex + stepCount;
    rotateToIndex(index);
    AccessibilityInfo.announceForAccessibility(
      notation.speakKey(rotateKeyToIndex(writtenKey, index)),
    );
  }

  const { rotation, gesture } = useCircleRotation({
    index: topIndex,
    size,
    onRotate: onRotate && rotateToIndex,
  });
  const turningStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-rotation.get()}deg` }],
  }));

  const subtitle =
    transposition === "concert"
      ? notation.formatKeySignature(writtenKey)
      : t("circle.sounds", { tonic: notation.formatNote(spellTonic(concertKey)) });
  const spokenKey = `${notation.speakKey(writtenKey)}, ${notation.speakAccidentals(subtitle)}`;
  const isPicture = !getWedgeProps;
  const hasSideCell = wedges.some(
    ({ position }) => position.ring === "diminished" && position.index !== topIndex,
  );

  return (
    <GestureDetector gesture={gesture} touchAction={onRotate ? "none" : "auto"}>
      <View
        collapsable={false}
        // A second finger ends the press on a wedge, so a slow start to a turn is no long press.
        onStartShouldSetResponderCapture={({ nativeEvent }) => nativeEvent.touches.length > 1}
        accessible={isPicture}
        role={isPicture ? "img" : "group"}
        aria-label={isPicture ? t("circle.picture", { key: spokenKey }) : t("circle.name")}
        style={{ width: size, height: size, alignSelf: "center", overflow: "hidden" }}
      >
        <Animated.View style={turningStyle}>
          <CircleDrawing size={size} wedges={wedges} arrows={positionArrows} />
          {!isIllustration && (
            <KeySignatures wedges={wedges} scale={scale} uprightStyle={uprightStyle} />
          )}
          {wedges.map((wedge) => {
            const { ring, index } = wedge.position;
            return (
              <CircleItem
                key={wedge.id}
                testID={`wedge-label-${wedge.id}`}
                index={index}
                radius={getMiddleRadius(ring)}
                width={(getMiddleRadius(ring) * wedge.spanDegrees * Math.PI) / 180}
                height={RINGS[ring].outerRadius - RINGS[ring].innerRadius}
                scale={scale}
                uprightStyle={uprightStyle}
                touchableProps={
                  getWedgeProps && { "aria-label": wedge.spokenLabel, ...getWedgeProps(wedge) }
                }
              >
                <WedgeLabel wedge={wedge} scale={scale} />
              </CircleItem>
            );
          })}
        </Animated.View>
        {!isIllustration && (
          <CircleCenter
            title={notation.keyLabel}
            subtitle={subtitle}
            spokenLabel={spokenKey}
            scale={scale}
            isNarrow={hasSideCell}
            onPress={onPressCenter}
            onRotate={rotateAndAnnounce}
          />
        )}
      </View>
    </GestureDetector>
  );
}
