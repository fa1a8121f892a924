import type { ReactElement } from "react";
import Svg, { G, Path } from "react-native-svg";

import { type Theme, useTheme } from "@/themes";

import { type ArrowPaths, type PositionPair, routeArrows } from "./arrowPath";
import { buildWedgePath, VIEW_BOX_SIZE, WEDGE_CORNER_RADIUS } from "./geometry";
import type { Wedge } from "./wedges";

type PositionArrow = PositionPair & { isEmphasized: boolean };

type ArrowLayerProps = { arrows: ArrowPaths[]; color: string; width: number };
type CircleDrawingProps = { size: number; wedges: Wedge[]; arrows: PositionArrow[] };

const ARROW_OUTLINE_WIDTH = 1.5;
const VIEW_BOX = `${-VIEW_BOX_SIZE / 2} ${-VIEW_BOX_SIZE / 2} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;

function getWedgeFill({ marking, isActive }: Wedge, { colors, harmony }: Theme): string {
  if (!marking) return colors.fill;
  return harmony[marking.harmonicFunction][isActive ? "solid" : "tint"];
}

function WedgeShape({ wedge }: { wedge: Wedge }): ReactElement {
  const fill = getWedgeFill(wedge, useTheme());
  return (
    <Path
      testID={`wedge-shape-${wedge.id}`}
      d={buildWedgePath(wedge.position, wedge.spanDegrees)}
      fill={fill}
      stroke={fill}
      strokeWidth={2 * WEDGE_CORNER_RADIUS}
      strokeLinejoin="round"
    />
  );
}

/** The outlines separate the arrows from a solid wedge. They come first, so that none covers a head. */
function ArrowLayer({ arrows, color, width }: ArrowLayerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {arrows.map(({ shaft, head }, index) => (
        <Path
          key={index}
          d={shaft + head}
          stroke={colors.background}
          strokeWidth={width + ARROW_OUTLINE_WIDTH}
        />
      ))}
      {arrows.map(({ shaft, head }, index) => (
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
  const routedArrows = routeArrows(arrows);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      {wedges.map((wedge) => (
        <WedgeShape key={wedge.id} wedge={wedge} />
      ))}
      <ArrowLayer
        arrows={routedArrows.filter(({ isEmphasized }) => !isEmphasized)}
        color={colors.secondaryText}
        width={1.1}
      />
      <ArrowLayer
        arrows={routedArrows.filter(({ isEmphasized }) => isEmphasized)}
        color={colors.text}
        width={2.2}
      />
    </Svg>
  );
}
