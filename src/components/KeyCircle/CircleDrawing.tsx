import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import type { CirclePosition } from "@/lib/theory";
import { type Theme, useTheme } from "@/themes";

import { buildArrowPaths } from "./arrowPath";
import {
  buildWedgePath,
  RINGS,
  STEP_DEGREES,
  toPoint,
  VIEW_BOX_SIZE,
  WEDGE_CORNER_RADIUS,
} from "./geometry";
import type { Wedge } from "./wedges";

type PositionArrow = { from: CirclePosition; to: CirclePosition; isEmphasized: boolean };

type CircleDrawingProps = { size: number; wedges: Wedge[]; arrows: PositionArrow[] };

const VIEW_BOX = `${-VIEW_BOX_SIZE / 2} ${-VIEW_BOX_SIZE / 2} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;
const SUGGESTION_DOT_RADIUS = 2.75;
const SUGGESTION_DOT_INSET = 8;

function getWedgeFill({ marking, isActive }: Wedge, { colors, harmony }: Theme): string {
  if (!marking) return colors.fill;
  return harmony[marking.harmonicFunction][isActive ? "solid" : "tint"];
}

function WedgeShape({ wedge }: { wedge: Wedge }): ReactElement {
  const theme = useTheme();
  const { position, spanDegrees, marking } = wedge;
  const fill = getWedgeFill(wedge, theme);
  const dotRadius = RINGS[position.ring].outerRadius - SUGGESTION_DOT_INSET;
  const dotInsetDegrees = (SUGGESTION_DOT_INSET / dotRadius) * (180 / Math.PI);
  const dot = toPoint(dotRadius, position.index * STEP_DEGREES + spanDegrees / 2 - dotInsetDegrees);
  const dotColor =
    marking && wedge.isActive ? theme.harmony[marking.harmonicFunction].onSolid : theme.colors.text;
  return (
    <G>
      <Path
        testID={`wedge-shape-${wedge.id}`}
        d={buildWedgePath(position, spanDegrees)}
        fill={fill}
        stroke={fill}
        strokeWidth={2 * WEDGE_CORNER_RADIUS}
        strokeLinejoin="round"
      />
      {wedge.isSuggested && (
        <Circle cx={dot.x} cy={dot.y} r={SUGGESTION_DOT_RADIUS} fill={dotColor} />
      )}
    </G>
  );
}

function ArrowShape({ from, to, isEmphasized }: PositionArrow): ReactElement {
  const { colors } = useTheme();
  const { shaft, head } = buildArrowPaths(from, to);
  const color = isEmphasized ? colors.text : colors.secondaryText;
  return (
    <G testID="circle-arrow" strokeLinecap="round" strokeLinejoin="round">
      {/* The outline separates the arrow from a solid wedge and from the arrows beneath it. */}
      <Path
        d={shaft + head}
        fill="none"
        stroke={colors.background}
        strokeWidth={isEmphasized ? 4.5 : 2.6}
      />
      <Path d={shaft} fill="none" stroke={color} strokeWidth={isEmphasized ? 2.25 : 1.1} />
      <Path d={head} fill={color} stroke={color} strokeWidth={isEmphasized ? 1.5 : 0} />
    </G>
  );
}

/** The wedges and arrows, unrotated: index 0 is at the top. */
export function CircleDrawing({ size, wedges, arrows }: CircleDrawingProps): ReactElement {
  const layeredArrows = [...arrows].sort((a, b) => Number(a.isEmphasized) - Number(b.isEmphasized));
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      {wedges.map((wedge) => (
        <WedgeShape key={wedge.id} wedge={wedge} />
      ))}
      {layeredArrows.map((arrow, index) => (
        <ArrowShape key={index} {...arrow} />
      ))}
    </Svg>
  );
}
