import { useEffect, useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  type SharedValue,
  useSharedValue,
  withSpring,
  type WithSpringConfig,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { haptics } from "@/components/ui";
import { countCircleSteps } from "@/lib/theory";

import { type Point, RINGS, STEP_DEGREES, VIEW_BOX_SIZE } from "./geometry";

type CircleRotationOptions = {
  /** The circle index at the top. */
  index: number;
  /** The circle's side, in points. */
  size: number;
  /** Called each time another index passes the top. Without it the gestures are disabled. */
  onRotate?: (index: number) => void;
};

type CircleRotation = {
  /** Clockwise, in degrees. */
  rotation: SharedValue<number>;
  gesture: ComposedGesture;
};

const SNAP_SPRING: WithSpringConfig = { duration: 320, dampingRatio: 0.85 };
/** In points. It is below the distance at which a scroll view takes the touch: 8 on Android. */
const DRAG_THRESHOLD = 6;

/** The index at the top for `rotation`, not wrapped to 0–11. */
function getTopIndex(rotation: number): number {
  "worklet";
  return Math.round(-rotation / STEP_DEGREES);
}

/** The clockwise angle from `from` to `to`, around the centre of a square of side `size`. */
function measureDegrees(from: Point, to: Point, size: number): number {
  "worklet";
  const start = { x: from.x - size / 2, y: from.y - size / 2 };
  const end = { x: to.x - size / 2, y: to.y - size / 2 };
  const radians = Math.atan2(start.x * end.y - start.y * end.x, start.x * end.x + start.y * end.y);
  return (radians * 180) / Math.PI;
}

/** True when a drag starts on the rings and runs more along them than across them. */
export function isDragAlongRing(from: Point, to: Point, size: number): boolean {
  "worklet";
  const startRadius = Math.hypot(from.x - size / 2, from.y - size / 2);
  const endRadius = Math.hypot(to.x - size / 2, to.y - size / 2);
  const arcLength = (Math.abs(measureDegrees(from, to, size)) * Math.PI * startRadius) / 180;
  const minRadius = (RINGS.minor.innerRadius * size) / VIEW_BOX_SIZE;
  const isOnRings = startRadius >= minRadius && startRadius <= size / 2;
  return isOnRings && arcLength >= Math.abs(endRadius - startRadius);
}

/** Turns the circle under one or two fingers on the UI thread, and springs it to `index`. */
export function useCircleRotation({
  index,
  size,
  onRotate,
}: CircleRotationOptions): CircleRotation {
  const rotation = useSharedValue(-index * STEP_DEGREES);
  const dragStart = useSharedValue<Point | null>(null);
  // React state, so that it is ordered with the `onRotate` calls that change `index`.
  const [isTurning, setIsTurning] = useState(false);

  useEffect(() => {
    if (isTurning) return;
    const topIndex = getTopIndex(rotation.get());
    const targetIndex = topIndex + countCircleSteps(topIndex, index);
    rotation.set(withSpring(-targetIndex * STEP_DEGREES, SNAP_SPRING));
  }, [index, isTurning, rotation]);

  const reportIndex = (topIndex: number): void => {
    haptics.playTick();
    onRotate?.(topIndex);
  };

  const startTurn = (): void => {
    "worklet";
    scheduleOnRN(setIsTurning, true);
  };

  const turnByDegrees = (degrees: number): void => {
    "worklet";
    const previousIndex = getTopIndex(rotation.get());
    rotation.set(rotation.get() + degrees);
    const topIndex = getTopIndex(rotation.get());
    if (topIndex !== previousIndex) scheduleOnRN(reportIndex, topIndex);
  };

  const endTurn = (): void => {
    "worklet";
    rotation.set(withSpring(-getTopIndex(rotation.get()) * STEP_DEGREES, SNAP_SPRING));
    scheduleOnRN(setIsTurning, false);
  };

  const twoFingerRotation = Gesture.Rotation()
    .withTestId("circle-rotation")
    .enabled(onRotate !== undefined)
    .onStart(startTurn)
    .onChange(({ rotationChange }) => {
      "worklet";
      turnByDegrees((rotationChange * 180) / Math.PI);
    })
    .onEnd(endTurn);

  // Activated by hand, so that a drag across the rings scrolls the screen instead.
  const ringDrag = Gesture.Pan()
    .withTestId("circle-drag")
    .enabled(onRotate !== undefined)
    .manualActivation(true)
    .maxPointers(1)
    .onTouchesDown(({ allTouches }, stateManager) => {
      "worklet";
      const touch = allTouches[0];
      if (touch && allTouches.length === 1) dragStart.set({ x: touch.x, y: touch.y });
      else stateManager.fail();
    })
    .onTouchesMove(({ allTouches }, stateManager) => {
      "worklet";
      const touch = allTouches[0];
      const start = dragStart.get();
      if (!touch || !start) return;
      if (Math.hypot(touch.x - start.x, touch.y - start.y) < DRAG_THRESHOLD) return;
      dragStart.set(null);
      if (isDragAlongRing(start, touch, size)) stateManager.activate();
      else stateManager.fail();
    })
    .onStart(startTurn)
    .onChange(({ x, y, changeX, changeY }) => {
      "worklet";
      turnByDegrees(measureDegrees({ x: x - changeX, y: y - changeY }, { x, y }, size));
    })
    .onEnd(endTurn);

  return { rotation, gesture: Gesture.Race(twoFingerRotation, ringDrag) };
}
