import { routeArrows } from "../arrowPath";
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
  const [x = NaN, y = NaN] = path.slice(1).split(/[ L]/).map(Number);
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
  for (const { from, shaft } of routeArrows(pairs)) {
    expect(findStartPosition(shaft)).toEqual(from);
  }
});

it("puts the tip of every arrow in its second wedge", () => {
  for (const { to, head } of routeArrows(pairs)) {
    expect(findStartPosition(head)).toEqual(to);
  }
});

it("keeps every arrow between keys clear of the diminished cells and the centre label", () => {
  const keyPairs = pairs.filter(({ from, to }) => ![from.ring, to.ring].includes("diminished"));

  const radii = routeArrows(keyPairs).flatMap(({ shaft }) =>
    [...shaft.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) =>
      Math.hypot(Number(x), Number(y)),
    ),
  );

  expect(Math.min(...radii)).toBeGreaterThan(RINGS.diminished.outerRadius);
});
