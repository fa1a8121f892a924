import { type CirclePosition, type CircleRing, countCircleSteps } from "@/lib/theory";

import { formatPoint, getMiddleRadius, type Point, RINGS, STEP_DEGREES, toPoint } from "./geometry";

const HEAD_LENGTH = 6.5;
const HEAD_HALF_WIDTH = 3.6;
/** An arrow ends this far to the side of a wedge's axis, clear of the label. */
const END_OFFSET_DEGREES = 10.5;
/** An arrow ends this far inside a wedge's edge. */
const END_DEPTH = 10;
/** A curved arrow starts nearer the edge, so that it cannot cover the head of one that arrives. */
const CURVE_START_DEPTH = 2;
/** Separates the two opposite arrows between neighbours on one ring. */
const DIRECTION_OFFSET = 6;
/** The radius of a curved arrow's control points, inside the rings and outside the centre label. */
const CONTROL_RADIUS = 60;

/** The radius within `ring` that is nearest to `radius`. */
function clampToRing(radius: number, ring: CircleRing): number {
  const { innerRadius, outerRadius } = RINGS[ring];
  return Math.min(outerRadius - END_DEPTH, Math.max(innerRadius + END_DEPTH, radius));
}

/** The radius that a straight arrow runs along, or null when it would cross a label. */
function findStraightRadius(from: CircleRing, to: CircleRing, stepCount: number): number | null {
  const distance = Math.abs(stepCount);
  if (from !== to) {
    return distance <= 1 ? Math.min(RINGS[from].outerRadius, RINGS[to].outerRadius) : null;
  }
  if (distance === 1) return getMiddleRadius(from) + stepCount * DIRECTION_OFFSET;
  return distance === 2 && from === "major" ? RINGS.major.innerRadius : null;
}

/** `tail` is a point behind `tip` on the arrow's final direction. */
function buildHead(tail: Point, tip: Point): { base: Point; path: string } {
  const length = Math.hypot(tip.x - tail.x, tip.y - tail.y);
  const direction = { x: (tip.x - tail.x) / length, y: (tip.y - tail.y) / length };
  const getBasePoint = (side: number): Point => ({
    x: tip.x - direction.x * HEAD_LENGTH - side * direction.y * HEAD_HALF_WIDTH,
    y: tip.y - direction.y * HEAD_LENGTH + side * direction.x * HEAD_HALF_WIDTH,
  });
  const corners = [tip, getBasePoint(1), getBasePoint(-1)];
  return { base: getBasePoint(0), path: `M${corners.map(formatPoint).join("L")}Z` };
}

/**
 * The SVG paths of an arrow between two different wedges: straight between near ones, and curved
 * through the middle of the circle between far ones.
 */
export function buildArrowPaths(
  from: CirclePosition,
  to: CirclePosition,
): { shaft: string; head: string } {
  const stepCount = countCircleSteps(from.index, to.index);
  const straightRadius = findStraightRadius(from.ring, to.ring, stepCount);
  const startRadius =
    straightRadius === null
      ? RINGS[from.ring].innerRadius + CURVE_START_DEPTH
      : clampToRing(straightRadius, from.ring);
  const endRadius = clampToRing(straightRadius ?? CONTROL_RADIUS, to.ring);
  // At one index, an inward arrow passes the labels on one side and an outward arrow on the other.
  const startSide = Math.sign(stepCount || startRadius - endRadius);
  const endSide = stepCount === 0 ? startSide : -startSide;
  const startDegrees = from.index * STEP_DEGREES + startSide * END_OFFSET_DEGREES;
  const endDegrees = to.index * STEP_DEGREES + endSide * END_OFFSET_DEGREES;
  const start = toPoint(startRadius, startDegrees);
  const tip = toPoint(endRadius, endDegrees);

  if (straightRadius !== null) {
    const { base, path } = buildHead(start, tip);
    return { shaft: `M${formatPoint(start)}L${formatPoint(base)}`, head: path };
  }
  // A diminished cell reaches inside `CONTROL_RADIUS`, so its control point moves further in.
  const getControlPoint = (radius: number, degrees: number): Point =>
    toPoint(Math.min(CONTROL_RADIUS, radius - 2 * END_DEPTH), degrees);
  const endControl = getControlPoint(endRadius, endDegrees);
  const { base, path } = buildHead(endControl, tip);
  const curvePoints = [getControlPoint(startRadius, startDegrees), endControl, base];
  return { shaft: `M${formatPoint(start)}C${curvePoints.map(formatPoint).join(" ")}`, head: path };
}
