import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { ChordTagRow } from "@/components/ChordTag";
import type { ChordLabel } from "@/hooks/useNotation";
import { estimateTextWidth, spacing, useTheme } from "@/themes";

const UNMEASURED_WIDTH = 160;
const TAG_FONT_SIZE = 13;
const TAG_MAX_FONT_SCALE = 1.3;
const TAG_PADDING = 20;
const TAG_SHAPE_WIDTH = 13;

/** As many of the last `labels` as fit on one line. */
export function LastChords({ labels }: { labels: readonly ChordLabel[] }): ReactElement {
  const [width, setWidth] = useState(UNMEASURED_WIDTH);
  const fontSize = TAG_FONT_SIZE * Math.min(useWindowDimensions().fontScale, TAG_MAX_FONT_SCALE);
  const padding = TAG_PADDING + (useTheme().usesShapes ? TAG_SHAPE_WIDTH : 0);

  const fittingLabels: ChordLabel[] = [];
  let usedWidth = 0;
  for (const label of [...labels].reverse()) {
    usedWidth += estimateTextWidth(label.symbol) * fontSize + padding;
    if (usedWidth > width && fittingLabels.length > 0) break;
    fittingLabels.unshift(label);
    usedWidth += spacing.xs;
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ChordTagRow labels={fittingLabels} />
    </View>
  );
}
