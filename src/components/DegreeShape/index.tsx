import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import type { HarmonicFunction } from "@/lib/theory";
import type { ScaleDegree } from "@/themes";

/** Each function takes the shape of its defining degree; chromatic chords take the circle. */
const FUNCTION_DEGREES: Record<HarmonicFunction, ScaleDegree> = {
  tonic: 1,
  subdominant: 4,
  dominant: 5,
  chromatic: 7,
};

// `scale` gives the polygons about the area of the circle of the same radius.
const POLYGONS = {
  1: { sideCount: 4, startDegrees: 45, scale: 1.3 },
  2: { sideCount: 6, startDegrees: 0, scale: 1.12 },
  3: { sideCount: 3, startDegrees: -90, scale: 1.45 },
  4: { sideCount: 4, startDegrees: 0, scale: 1.28 },
  5: { sideCount: 5, startDegrees: -90, scale: 1.16 },
  6: { sideCount: 3, startDegrees: 90, scale: 1.45 },
};

/** The SVG path of a degree's colour-blind shape, centred on (`x`, `y`), within 1.45 × `radius`. */
export function getDegreeShapePath(
  degree: ScaleDegree,
  x: number,
  y: number,
  radius: number,
): string {
  if (degree === 7) {
    const halfCircle = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
  }
  const { sideCount, startDegrees, scale } = POLYGONS[degree];
  const corners = Array.from({ length: sideCount }, (_, index) => {
    const angle = ((startDegrees + (360 * index) / sideCount) * Math.PI) / 180;
    const cornerX = x + radius * scale * Math.cos(angle);
    const cornerY = y + radius * scale * Math.sin(angle);
    return `${cornerX.toFixed(2)} ${cornerY.toFixed(2)}`;
  });
  return `M${corners.join("L")}Z`;
}

type FunctionShapeProps = { harmonicFunction: HarmonicFunction; color: string; size?: number };

/** The small mark that tells harmonic functions apart without colour. Chromatic is hollow. */
export function FunctionShape({
  harmonicFunction,
  color,
  size = 9,
}: FunctionShapeProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-7 -7 14 14">
      <Path
        d={getDegreeShapePath(FUNCTION_DEGREES[harmonicFunction], 0, 0, 4.6)}
        fill={harmonicFunction === "chromatic" ? "none" : color}
        stroke={color}
        strokeWidth={harmonicFunction === "chromatic" ? 2.2 : 0.8}
      />
    </Svg>
  );
}
