import { type CirclePosition, countCircleSteps } from "@/lib/theory";

import { formatPoint, getMiddleRadius, type Point, RINGS, STEP_DEGREES, toPoint } from "./geometry";

const SEGMENT_COUNT = 32;
const HEAD_LENGTH = 6.5;
const HEAD_HALF_WIDTH = 3.8;
/** An arrow ends this far to the side of a wedge's axis, clear of the label. */
const END_OFFSET_DEGREES = 10.5;
/** An arrow ends this far inside a wedge's edge. */
const END_DEPTH = 9;

type Route = {
  startRadius: number;
  /** The radius at which the arrow travels around the circle. */
  travelRadius: number;
  endRadius: number;
  startDegrees: number;
  endDegrees: number;
};

/** The radius at which an arrow that travels at `travelRadius` ends in the wedge at `position`. */
function getEndRadius({ ring }: CirclePosition, travelRadius: number): number {
  const { innerRadius, outerRadius } = RINGS[ring];
  return Math.min(outerRadius - END_DEPTH, Math.max(innerRadius + END_DEPTH, travelRadius));
}

function getTravelRadius(from: CirclePosition, to: CirclePosition, stepCount: number): number {
  const distance = Math.abs(stepCount);
  // Opposite arrows between two wedges take different radii.
  const sideOffset = Math.sign(stepCount) * 6;
  const innerRing = getMiddleRadius(from.ring) < getMiddleRadius(to.ring) ? from.ring : to.ring;
  if (from.ring !== to.ring && distance <= 1) return RINGS[innerRing].outerRadius;
  if (distance === 1) return getMiddleRadius(innerRing) + sideOffset;
  if (distance === 2 && innerRing === "major") return RINGS.major.innerRadius + sideOffset / 3;
  return RINGS.minor.innerRadius - 3 * distance - 3 + sideOffset / 3;
}

function planRoute(from: CirclePosition, to: CirclePosition): Route {
  const stepCount = countCircleSteps(from.index, to.index);
  const travelRadius = getTravelRadius(from, to, stepCount);
  const startRadius = getEndRadius(from, travelRadius);
  const endRadius = getEndRadius(to, travelRadius);
  const startAxis = from.index * STEP_DEGREES;
  if (stepCount === 0) {
    // An inward arrow passes the labels on one side, and an outward arrow on the other.
    const degrees = startAxis + Math.sign(startRadius - endRadius) * END_OFFSET_DEGREES;
    return { startRadius, travelRadius, endRadius, startDegrees: degrees, endDegrees: degrees };
  }
  const offsetDegrees = Math.sign(stepCount) * END_OFFSET_DEGREES;
  return {
    startRadius,
    travelRadius,
    endRadius,
    startDegrees: startAxis + offsetDegrees,
    endDegrees: startAxis + stepCount * STEP_DEGREES - offsetDegrees,
  };
}

/** `progress` is in 0–1. The arrow leaves and arrives radially, and travels in between. */
function getRoutePoint(route: Route, progress: number): Point {
  const { startRadius, travelRadius, endRadius, startDegrees, endDegrees } = route;
  const radius =
    travelRadius +
    (startRadius - travelRadius) * (1 - progress) ** 5 +
    (endRadius - travelRadius) * progress ** 5;
  const easedProgress = progress * progress * (3 - 2 * progress);
  return toPoint(radius, startDegrees + (endDegrees - startDegrees) * easedProgress);
}

function measureDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The SVG paths of an arrow between two different wedges, routed around the labels. */
export function buildArrowPaths(
  from: CirclePosition,
  to: CirclePosition,
): { shaft: string; head: string } {
  const route = planRoute(from, to);
  const tip = getRoutePoint(route, 1);
  const shaftPoints = Array.from({ length: SEGMENT_COUNT }, (_, index) =>
    getRoutePoint(route, index / SEGMENT_COUNT),
  ).filter((point) => measureDistance(point, tip) >= HEAD_LENGTH);

  const shaftEnd = shaftPoints.at(-1) ?? getRoutePoint(route, 0);
  const length = measureDistance(shaftEnd, tip);
  const direction = { x: (tip.x - shaftEnd.x) / length, y: (tip.y - shaftEnd.y) / length };
  const getHeadBase = (side: number): Point => ({
    x: tip.x - direction.x * HEAD_LENGTH - side * direction.y * HEAD_HALF_WIDTH,
    y: tip.y - direction.y * HEAD_LENGTH + side * direction.x * HEAD_HALF_WIDTH,
  });
  return {
    shaft: `M${[...shaftPoints, getHeadBase(0)].map(formatPoint).join("L")}`,
    head: `M${[tip, getHeadBase(1), getHeadBase(-1)].map(formatPoint).join("L")}Z`,
  };
}
