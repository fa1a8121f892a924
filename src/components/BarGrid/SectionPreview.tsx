import type { ReactElement } from "react";
import { View } from "react-native";

import { useChipScale } from "@/components/ChordChip";
import { AppText, useContentWidth } from "@/components/ui";
import type { Notation } from "@/hooks/useNotation";
import type { ChordPosition, SectionDraft } from "@/lib/song";
import { useTheme } from "@/themes";

import { BarChip } from "./BarChip";
import { BarRow } from "./BarRow";
import { layoutBars } from "./layoutBars";
import { SectionTitle } from "./SectionTitle";

type SectionPreviewProps = {
  section: SectionDraft;
  describeChord: Notation["describeChord"];
  soundingPosition?: ChordPosition | null;
};

/** A section as the editor lays it out, read-only. */
export function SectionPreview({
  section,
  describeChord,
  soundingPosition,
}: SectionPreviewProps): ReactElement {
  const { colors } = useTheme();
  const labelsByBar = section.bars.map((bar) => bar.map(({ chord }) => describeChord(chord)));
  const rows = layoutBars(labelsByBar, labelsByBar.length, useContentWidth(), useChipScale());
  return (
    <View>
      <SectionTitle name={section.name} barCount={section.bars.length} />
      {rows.map((cells, rowIndex) => (
        <BarRow
          key={rowIndex}
          cells={cells}
          labelsByBar={labelsByBar}
          renderSlot={({ barIndex, ...slot }) => (
            <BarChip
              {...slot}
              isActive={
                soundingPosition?.barIndex === barIndex &&
                soundingPosition.chordIndex === slot.chordIndex
              }
            />
          )}
        />
      ))}
      {section.lyrics ? <AppText color={colors.secondaryText}>{section.lyrics}</AppText> : null}
    </View>
  );
}
