import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { haptics, IconButton, ListGroup, ListRow, SectionLabel, Sheet } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useSettingsStore, useTuningsStore } from "@/hooks/useStores";
import { useTuning } from "@/hooks/useTuning";
import {
  listPresetTunings,
  spellOpenStrings,
  type Tuning,
  type TuningDraft,
} from "@/lib/instruments";
import { spacing } from "@/themes";

import { TuningEditorSheet } from "./TuningEditorSheet";

/** Picks a preset or custom tuning for the user's instrument. Null for the piano, which has none. */
export function TuningSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation("instruments");
  const { formatNote, speakAccidentals } = useNoteNames();
  const { id: selectedId, instrument, strings: selectedStrings } = useTuning();
  const customTunings = useTuningsStore((state) => state.customTunings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [draft, setDraft] = useState<TuningDraft | null>(null);
  if (instrument === "piano") return null;

  function selectTuning(tuningId: string): void {
    onClose();
    updateSettings({ tuningId });
  }

  if (draft) {
    return (
      <TuningEditorSheet
        initialDraft={draft}
        onSaved={selectTuning}
        onClose={() => setDraft(null)}
      />
    );
  }

  function renderTuning({ id, name, strings }: Tuning): ReactElement {
    const noteList = spellOpenStrings(strings).map((openString) => formatNote(openString.name));
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={noteList.join("  ")}
        aria-label={`${name}: ${speakAccidentals(noteList.join(", "))}`}
        isSelected={id === selectedId}
        onPress={() => {
          haptics.playSelection();
          selectTuning(id);
        }}
      />
    );
  }

  return (
    <Sheet title={t("tuning")} subtitle={t(`names.${instrument}`)} onClose={onClose}>
      <SectionLabel>{t("tunings.custom")}</SectionLabel>
      <ListGroup>
        {customTunings
          .filter((tuning) => tuning.instrument === instrument)
          .map((tuning) => (
            <View key={tuning.id} style={styles.customRow}>
              <View style={styles.customChoice}>{renderTuning(tuning)}</View>
              <IconButton
                icon={Pencil}
                variant="plain"
                aria-label={t("tunings.editNamed", { name: tuning.name })}
                onPress={() => setDraft(tuning)}
              />
            </View>
          ))}
        <ListRow
          icon={Plus}
          title={t("tunings.create")}
          onPress={() => setDraft({ id: null, instrument, name: "", strings: selectedStrings })}
        />
      </ListGroup>
      <SectionLabel>{t("tunings.presets")}</SectionLabel>
      <ListGroup>{listPresetTunings(instrument).map(renderTuning)}</ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  customRow: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  customChoice: { flex: 1 },
});
