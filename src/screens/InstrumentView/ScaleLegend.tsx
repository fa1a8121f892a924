import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { NoteMarker } from "@/components/NoteMarker";
import { useNoteLabels } from "@/components/NoteMarker/useNoteLabels";
import { AppText, Card, Touchable, useContentWidth } from "@/components/ui";
import type { LabelMode, ScaleNote } from "@/lib/scales";
import { toPitchClass } from "@/lib/theory";
import { sizes, spacing, useTheme } from "@/themes";

const MARKER_SIZE = 30;
const CARD_PADDING = spacing.xs;

type ScaleLegendProps = {
  notes: readonly ScaleNote[];
  labelMode: LabelMode;
  activeMidi: number | null;
  onPressNote: (note: ScaleNote) => void;
};

/** Each note's marker as the diagram draws it, above the degree or name that the marker omits. */
export function ScaleLegend({
  notes,
  labelMode,
  activeMidi,
  onPressNote,
}: ScaleLegendProps): ReactElement {
  const { colors } = useTheme();
  const { formatLabel, speakScaleNote } = useNoteLabels();
  const activePitchClass = activeMidi === null ? null : toPitchClass(activeMidi);
  // Notes that do not fit on one row are shared evenly between rows.
  const innerWidth = useContentWidth() - 2 * (CARD_PADDING + 1);
  const rowCount = Math.ceil(notes.length / Math.floor(innerWidth / sizes.touchTarget));
  const cellWidth = Math.floor(innerWidth / Math.ceil(notes.length / rowCount));

  return (
    <Card style={styles.legend}>
      {notes.map((note) => (
        <Touchable
          key={note.semitones}
          aria-label={speakScaleNote(note)}
          onPress={() => onPressNote(note)}
          style={[styles.cell, { width: cellWidth }]}
        >
          <View style={styles.marker}>
            <NoteMarker
              note={note}
              label={formatLabel(note, labelMode)}
              size={MARKER_SIZE}
              emphasis={note.pitchClass === activePitchClass ? "sounding" : "normal"}
            />
          </View>
          <AppText variant="numeral" color={colors.secondaryText}>
            {formatLabel(note, labelMode === "notes" ? "degrees" : "notes")}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  cell: { alignItems: "center", paddingBottom: spacing.xs },
  marker: { height: sizes.touchTarget, justifyContent: "center" },
});
