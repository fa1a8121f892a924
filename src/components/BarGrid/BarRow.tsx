import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ChordLabel } from "@/hooks/useNotation";

import type { BarSlot } from "./BarChip";
import { BAR_GAP, type BarCell } from "./layoutBars";

type BarRowProps = {
  cells: readonly BarCell[];
  labelsByBar: readonly (readonly ChordLabel[])[];
  renderSlot: (slot: BarSlot) => ReactNode;
  /** Renders the cell after the section's last bar, if `cells` has one. */
  renderExtraCell?: (width: number) => ReactNode;
};

export function BarRow({
  cells,
  labelsByBar,
  renderSlot,
  renderExtraCell,
}: BarRowProps): ReactElement {
  function renderCell({ barIndex, width, chordWidths }: BarCell): ReactNode {
    const labels = labelsByBar[barIndex];
    if (!labels) return renderExtraCell?.(width);
    return (labels.length > 0 ? chordWidths : [width]).map((slotWidth, chordIndex) => (
      <Fragment key={chordIndex}>
        {renderSlot({
          barIndex,
          chordIndex,
          chordCount: labels.length,
          label: labels[chordIndex],
          width: slotWidth,
        })}
      </Fragment>
    ));
  }

  return (
    <View style={styles.row}>
      {cells.map((cell) => (
        <Fragment key={cell.barIndex}>{renderCell(cell)}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: BAR_GAP, paddingBottom: BAR_GAP },
});
