import Ellipsis from "lucide-react-native/icons/ellipsis";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BarRow, SectionTitle } from "@/components/BarGrid";
import { EmptySlot } from "@/components/EmptySlot";
import { AppText, haptics, IconButton, Touchable } from "@/components/ui";
import { useEditSong } from "@/hooks/useEditSong";
import { insertBar, type Section } from "@/lib/song";
import { sizes, spacing, useTheme } from "@/themes";

import { EditableChip } from "./EditableChip";
import type { BarsRow, EditorRow } from "./editorRows";
import type { OpenEditorSheet } from "./editorSheet";

type SectionPartProps = { section: Section; onOpenSheet: OpenEditorSheet };

function useAddBar(section: Section): { "aria-label": string; onPress: () => void } {
  const { t } = useTranslation("editor");
  const editSong = useEditSong(section.songId);
  const position = { sectionId: section.id, barIndex: section.barCount };
  return {
    "aria-label": t("section.addBar", { name: section.name }),
    onPress: () => editSong((song) => insertBar(song, position), haptics.playAddition),
  };
}

function SectionHeading({ section, onOpenSheet }: SectionPartProps): ReactElement {
  const { t } = useTranslation("editor");
  const addBarProps = useAddBar(section);
  return (
    <View style={styles.heading}>
      <SectionTitle name={section.name} barCount={section.barCount} />
      <IconButton {...addBarProps} icon={Plus} variant="plain" />
      <IconButton
        icon={Ellipsis}
        variant="plain"
        aria-label={t("section.actionsFor", { name: section.name })}
        onPress={() => onOpenSheet({ type: "sectionMenu", sectionId: section.id })}
      />
    </View>
  );
}

function AddBarSlot({ section, width }: { section: Section; width: number }): ReactElement {
  // The heading's button does the same, so screen readers skip this one.
  return (
    <Touchable {...useAddBar(section)} aria-hidden focusable={false}>
      <EmptySlot style={{ width }} />
    </Touchable>
  );
}

function Bars({
  section,
  cells,
  labelsByBar,
  onOpenSheet,
}: SectionPartProps & BarsRow): ReactElement {
  return (
    <BarRow
      cells={cells}
      labelsByBar={labelsByBar}
      renderSlot={(slot) => <EditableChip {...slot} section={section} onOpenSheet={onOpenSheet} />}
      renderExtraCell={(width) => <AddBarSlot section={section} width={width} />}
    />
  );
}

function Lyrics({ section, onOpenSheet }: SectionPartProps): ReactElement {
  const { t } = useTranslation("editor");
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t("section.lyricsOf", { name: section.name, lyrics: section.lyrics })}
      onPress={() => onOpenSheet({ type: "lyrics", sectionId: section.id })}
      style={styles.lyrics}
    >
      <AppText color={colors.secondaryText}>{section.lyrics}</AppText>
    </Touchable>
  );
}

type SectionRowProps = { row: EditorRow; onOpenSheet: OpenEditorSheet };

export const SectionRow = memo(function SectionRow({
  row,
  onOpenSheet,
}: SectionRowProps): ReactElement {
  const partProps = { section: row.section, onOpenSheet };
  switch (row.type) {
    case "heading":
      return <SectionHeading {...partProps} />;
    case "bars":
      return <Bars {...partProps} cells={row.cells} labelsByBar={row.labelsByBar} />;
    case "lyrics":
      return <Lyrics {...partProps} />;
  }
});

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md, paddingTop: 2 },
  lyrics: { minHeight: sizes.touchTarget, justifyContent: "center", padding: spacing.xs },
});
