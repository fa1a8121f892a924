import { buildArrowPaths } from "../arrowPath";
import { RINGS, STEP_DEGREES } from "../geometry";
import { CIRCLE_INDEXES } from "../wedges";

const RING_NAMES = ["major", "minor", "diminished"] as const;

const pairs = RING_NAMES.flatMap((fromRing) =>
  RING_NAMES.flatMap((ring) =>
    CIRCLE_INDEXES.filter((index) => ring !== fromRing || index !== 0).map((index) => ({
      from: { ring: fromRing, index: 0 },
      to: { ring, index },
    })),
  ),
);

/** The wedge that holds the first point of an SVG path. */
function findStartPosition(path: string) {
  const [x = NaN, y = NaN] = path.slice(1).split(/[ LC]/).map(Number);
  const radius = Math.hypot(x, y);
  const degrees = (Math.atan2(x, -y) * 180) / Math.PI + 360;
  return {
    ring: RING_NAMES.find(
      (ring) => radius > RINGS[ring].innerRadius && radius < RINGS[ring].outerRadius,
    ),
    index: Math.round(degrees / STEP_DEGREES) % 12,
  };
}

it("starts every arrow in its first wedge", () => {
  for (const { from, to } of pairs) {
    expect(findStartPosition(buildArrowPaths(from, to).shaft)).toEqual(from);
  }
});

it("puts the tip of every arrow in its second wedge", () => {
  for (const { from, to } of pairs) {
    expect(findStartPosition(buildArrowPaths(from, to).head)).toEqual(to);
  }
});
