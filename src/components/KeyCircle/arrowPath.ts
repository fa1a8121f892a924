import { type CirclePosition, type CircleRing, countCircleSteps } from "@/lib/theory";

import { formatPoint, getMiddleRadius, type Point, RINGS, STEP_DEGREES, toPoint } from "./geometry";

export type PositionPair = { from: CirclePosition; to: CirclePosition };
export type ArrowPaths = { shaft: string; head: string };

const HEAD_LENGTH = 6.5;
const HEAD_HALF_WIDTH = 3.6;
const CORNER_RADIUS = 10;
const HALF_STEP_DEGREES = STEP_DEGREES / 2;
/** An arrow ends this far to the side of a wedge's axis, clear of the label. */
const END_OFFSET_DEGREES = 10.5;
/** An arrow ends this far inside a wedge's edge. */
const END_DEPTH = 10;
/** Separates the two opposite arrows between neighbours on one ring. */
const DIRECTION_OFFSET = 6;
/** Radial offsets from a ring boundary, one for each track, which keep far arrows apart. */
const TRACK_OFFSETS = [0, -3.5, 3.5];
/** A far arrow joins its track this far from its wedge's axis. */
const JOIN_DEGREES = 17;
const MAX_TRACK_SEGMENT_DEGREES = 7.5;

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
  return distance === 1 ? getMiddleRadius(from) + stepCount * DIRECTION_OFFSET : null;
}

/** The two ends of a straight arrow, or null when it would cross a label. */
function findStraightRoute({ from, to }: PositionPair): Point[] | null {
  const stepCount = countCircleSteps(from.index, to.index);
  const radius = findStraightRadius(from.ring, to.ring, stepCount);
  if (radius === null) return null;
  const startRadius = clampToRing(radius, from.ring);
  const endRadius = clampToRing(radius, to.ring);
  // At one index, an inward arrow passes the labels on one side and an outward arrow on the other.
  const startSide = Math.sign(stepCount || startRadius - endRadius);
  const endSide = stepCount === 0 ? startSide : -startSide;
  return [
    toPoint(startRadius, from.index * STEP_DEGREES + startSide * END_OFFSET_DEGREES),
    toPoint(endRadius, to.index * STEP_DEGREES + endSide * END_OFFSET_DEGREES),
  ];
}

/** From inside a wedge to the track, on its clockwise (`side` 1) or anticlockwise (-1) edge. */
function listExitPoints({ ring, index }: CirclePosition, side: number, radius: number): Point[] {
  const toSidePoint = (pointRadius: number, degrees: number): Point =>
    toPoint(pointRadius, index * STEP_DEGREES + side * degrees);
  const end = toSidePoint(clampToRing(radius, ring), END_OFFSET_DEGREES);
  const crossesMinorRing = ring === "major" && radius < getMiddleRadius("minor");
  return crossesMinorRing
    ? [
        end,
        toSidePoint(RINGS.major.innerRadius - 4, HALF_STEP_DEGREES),
        toSidePoint(radius, HALF_STEP_DEGREES),
      ]
    : [end, toSidePoint(radius, JOIN_DEGREES)];
}

/** An arc along the boundary between two rings, where it crosses no label. */
function buildTrackRoute({ from, to }: PositionPair, trackOffset: number): Point[] {
  const hasDiminishedEnd = from.ring === "diminished" || to.ring === "diminished";
  const radius = RINGS[hasDiminishedEnd ? "diminished" : "minor"].outerRadius + trackOffset;
  const stepCount = countCircleSteps(from.index, to.index);
  const side = Math.sign(stepCount);
  const arcDegrees = Math.abs(stepCount) * STEP_DEGREES - 2 * JOIN_DEGREES;
  const segmentCount = Math.ceil(arcDegrees / MAX_TRACK_SEGMENT_DEGREES);
  const trackPoints = Array.from({ length: segmentCount - 1 }, (_, index) => {
    const degrees = JOIN_DEGREES + ((index + 1) * arcDegrees) / segmentCount;
    return toPoint(radius, from.index * STEP_DEGREES + side * degrees);
  });
  return [
    ...listExitPoints(from, side, radius),
    ...trackPoints,
    ...listExitPoints(to, -side, radius).reverse(),
  ];
}

function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function moveTowards(from: Point, to: Point, distance: number): Point {
  const ratio = distance / measureDistance(from, to);
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

/** A polyline through `points` with rounded corners. */
function formatShaft(points: readonly Point[]): string {
  return points
    .map((point, index) => {
      const previous = points[index - 1];
      const next = points[index + 1];
      if (!previous) return `M${formatPoint(point)}`;
      if (!next) return `L${formatPoint(point)}`;
      const formatTangentPoint = (neighbour: Point): string => {
        const distance = Math.min(CORNER_RADIUS, measureDistance(point, neighbour) / 2);
        return formatPoint(moveTowards(point, neighbour, distance));
      };
      return `L${formatTangentPoint(previous)}Q${formatPoint(point)} ${formatTangentPoint(next)}`;
    })
    .join("");
}

function formatArrow(route: readonly Point[]): ArrowPaths {
  const [tail, tip] = route.slice(-2);
  if (!tail || !tip) throw new RangeError(`route needs 2 points, got ${route.length}`);
  const base = moveTowards(tip, tail, HEAD_LENGTH);
  const normal = { x: base.x + (tip.y - base.y), y: base.y - (tip.x - base.x) };
  const corners = [1, -1].map((side) => moveTowards(base, normal, side * HEAD_HALF_WIDTH));
  return {
    shaft: formatShaft([...route.slice(0, -1), base]),
    head: `M${[tip, ...corners].map(formatPoint).join("L")}Z`,
  };
}

/**
 * Adds SVG paths to arrows between two different wedges: straight between near ones, and along a
 * ring boundary between far ones, each on the next track so that they stay apart.
 */
export function routeArrows<Arrow extends PositionPair>(
  arrows: readonly Arrow[],
): (Arrow & ArrowPaths)[] {
  const farArrows = arrows.filter((arrow) => !findStraightRoute(arrow));
  return arrows.map((arrow) => {
    const offset = TRACK_OFFSETS[farArrows.indexOf(arrow) % TRACK_OFFSETS.length] ?? 0;
    return { ...arrow, ...formatArrow(findStraightRoute(arrow) ?? buildTrackRoute(arrow, offset)) };
  });
}
