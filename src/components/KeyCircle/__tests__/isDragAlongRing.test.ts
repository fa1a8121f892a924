import { isDragAlongRing } from "../useCircleRotation";

const SIZE = 360;

it.each([
  ["sideways at the top", { x: 180, y: 40 }, { x: 188, y: 41 }, true],
  ["downward at the side", { x: 320, y: 180 }, { x: 319, y: 188 }, true],
  ["downward at the top", { x: 180, y: 40 }, { x: 181, y: 48 }, false],
  ["sideways in the centre", { x: 180, y: 160 }, { x: 188, y: 160 }, false],
  ["around a corner of the square", { x: 20, y: 20 }, { x: 26, y: 14 }, false],
])("a drag %s", (_description, from, to, expected) => {
  expect(isDragAlongRing(from, to, SIZE)).toBe(expected);
});
