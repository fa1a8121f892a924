import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, ListGroup, ListRow, Notice, Sheet } from "@/components/ui";
import { useAccessGate } from "@/hooks/useAccessGate";
import { useNoteNames } from "@/hooks/useNoteNames";
import { getSongKey, type Song } from "@/lib/song";
import { spacing } from "@/themes";

import { EXPORT_FORMATS, type ExportFormat, FORMAT_DETAILS } from "./formats";
import { LeadSheetControls } from "./LeadSheetControls";
import type { LeadSheetChoices } from "./useLeadSheetOptions";
import { useSongExport } from "./useSongExport";

type ExportSheetProps = { song: Song; onClose: () => void };

/** Stays open after sharing, so that a second format is two taps away. */
export function ExportSheet({ song, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation(["export", "common"]);
  const requestAction = useAccessGate();
  const { formatKey } = useNoteNames();
  const [format, setFormat] = useState<ExportFormat>("pdf");
  const [choices, setChoices] = useState<LeadSheetChoices>({
    transposition: song.transposition,
    hasNumerals: false,
    hasChordShapes: false,
  });
  const { status, exportSong, clearFailure } = useSongExport(song, choices);
  const isBusy = status === "creating" || status === "sharing";

  // Access can end while the sheet is open, so each export is gated as well as the Export button.
  function startExport(): void {
    requestAction({ type: "export" }, () => void exportSong(format));
  }

  function selectFormat(nextFormat: ExportFormat): void {
    clearFailure();
    setFormat(nextFormat);
  }

  const footer = (
    <View style={styles.footer}>
      {status === "createFailed" || status === "shareFailed" ? (
        <>
          <Notice tone="error" message={t(`errors.${status}`)} />
          <Button label={t("common:retry")} onPress={startExport} />
        </>
      ) : (
        <Button
          label={status === "creating" ? t("creating") : t(`formats.${format}.share`)}
          icon={Share}
          isLoading={isBusy}
          onPress={startExport}
        />
      )}
    </View>
  );

  return (
    <Sheet title={t("title")} subtitle={song.title} footer={footer} onClose={onClose}>
      <View role="radiogroup" aria-label={t("format")}>
        <ListGroup>
          {EXPORT_FORMATS.map((candidate) => (
            <ListRow
              key={candidate}
              icon={FORMAT_DETAILS[candidate].icon}
              title={t(`formats.${candidate}.name`)}
              subtitle={t(`formats.${candidate}.description`)}
              isSelected={candidate === format}
              disabled={isBusy && candidate !== format}
              onPress={() => selectFormat(candidate)}
            />
          ))}
        </ListGroup>
      </View>
      {format === "pdf" && (
        <LeadSheetControls song={song} choices={choices} onChange={setChoices} />
      )}
      {format !== "pdf" && song.transposition !== "concert" && (
        <Notice message={t("concertPitch", { key: formatKey(getSongKey(song)) })} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
