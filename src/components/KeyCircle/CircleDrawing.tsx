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

type ArrowLayerProps = { arrows: PositionArrow[]; color: string; width: number };
type CircleDrawingProps = { size: number; wedges: Wedge[]; arrows: PositionArrow[] };

const ARROW_OUTLINE_WIDTH = 1.5;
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

/** The outlines separate the arrows from a solid wedge. They come first, so that none covers a head. */
function ArrowLayer({ arrows, color, width }: ArrowLayerProps): ReactElement {
  const { colors } = useTheme();
  const paths = arrows.map(({ from, to }) => buildArrowPaths(from, to));
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {paths.map(({ shaft, head }, index) => (
        <Path
          key={index}
          d={shaft + head}
          stroke={colors.background}
          strokeWidth={width + ARROW_OUTLINE_WIDTH}
        />
      ))}
      {paths.map(({ shaft, head }, index) => (
        <G key={index} testID="circle-arrow" stroke={color} strokeWidth={width}>
          <Path d={shaft} />
          <Path d={head} fill={color} />
        </G>
      ))}
    </G>
  );
}

/** The wedges and arrows, unrotated: index 0 is at the top. */
export function CircleDrawing({ size, wedges, arrows }: CircleDrawingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      {wedges.map((wedge) => (
        <WedgeShape key={wedge.id} wedge={wedge} />
      ))}
      <ArrowLayer
        arrows={arrows.filter(({ isEmphasized }) => !isEmphasized)}
        color={colors.secondaryText}
        width={1.1}
      />
      <ArrowLayer
        arrows={arrows.filter(({ isEmphasized }) => isEmphasized)}
        color={colors.text}
        width={2.2}
      />
    </Svg>
  );
}
