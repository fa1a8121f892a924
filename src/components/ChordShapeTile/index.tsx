import type { ReactElement } from "react";

import { AppText, Touchable } from "@/components/ui";
import { usePlaybackStore } from "@/hooks/useStores";
import { useTuning } from "@/hooks/useTuning";
import { type ChordShape, getShapeNotes } from "@/lib/instruments";
import { createThemedStyles, radii, spacing } from "@/themes";

import { ChordShapeDiagram } from "../ChordShapeDiagram";

const DIAGRAM_HEIGHT = 84;

type ChordShapeTileProps = {
  "aria-label": string;
  shape: ChordShape | null;
  capoFret: number;
  title?: string;
  caption?: string;
};

/** A chord box with finger numbers. A tap plays the shape in the user's tuning. */
export function ChordShapeTile({
  "aria-label": accessibilityLabel,
  shape,
  capoFret,
  title,
  caption,
}: ChordShapeTileProps): ReactElement {
  const styles = useStyles();
  const tuning = useTuning();
  const playNotes = usePlaybackStore((state) => state.playNotes);

  function playShape(): void {
    if (shape) playNotes(getShapeNotes(shape, tuning, capoFret), tuning.instrument);
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={!shape}
      onPress={playShape}
      style={styles.tile}
    >
      {title && (
        <AppText variant="control" isCentered>
          {title}
        </AppText>
      )}
      <ChordShapeDiagram shape={shape} height={DIAGRAM_HEIGHT} />
      {caption && (
        <AppText variant="secondary" isCentered>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radii.chip,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
}));
