import type { CirclePosition, CircleRing } from "@/lib/theory";

/** Lengths here are in the units of a square of this side, with the origin at its centre. */
export const VIEW_BOX_SIZE = 360;
export const STEP_DEGREES = 30;
export const SIGNATURE_RADIUS = 171;
export const WEDGE_CORNER_RADIUS = 3;
const WEDGE_GAP = 2.5;

export const RINGS: Record<CircleRing, { innerRadius: number; outerRadius: number }> = {
  major: { innerRadius: 116, outerRadius: 161 },
  minor: { innerRadius: 72, outerRadius: 116 },
  diminished: { innerRadius: 38, outerRadius: 72 },
};

export type Point = { x: number; y: number };

/** `degrees` runs clockwise from the top. */
export function toPoint(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function getMiddleRadius(ring: CircleRing): number {
  return (RINGS[ring].innerRadius + RINGS[ring].outerRadius) / 2;
}

/**
 * The SVG path of a wedge, inset so that a round stroke of twice `WEDGE_CORNER_RADIUS` rounds its
 * corners and leaves a gap of constant width to its neighbours.
 */
export function buildWedgePath({ ring, index }: CirclePosition, spanDegrees: number): string {
  const inset = WEDGE_GAP / 2 + WEDGE_CORNER_RADIUS;
  const outerRadius = RINGS[ring].outerRadius - inset;
  const innerRadius = RINGS[ring].innerRadius + inset;
  const formatCorner = (radius: number, side: -1 | 1): string => {
    const insetDegrees = (Math.asin(inset / radius) * 180) / Math.PI;
    return formatPoint(
      toPoint(radius, index * STEP_DEGREES + side * (spanDegrees / 2 - insetDegrees)),
    );
  };
  return [
    `M${formatCorner(outerRadius, -1)}`,
    `A${outerRadius} ${outerRadius} 0 0 1 ${formatCorner(outerRadius, 1)}`,
    `L${formatCorner(innerRadius, 1)}`,
    `A${innerRadius} ${innerRadius} 0 0 0 ${formatCorner(innerRadius, -1)}Z`,
  ].join("");
}
