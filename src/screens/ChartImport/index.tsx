import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactElement, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice, Screen } from "@/components/ui";
import { useAccessGate } from "@/hooks/useAccessGate";
import { useCreateSong } from "@/hooks/useCreateSong";
import { useEditSong } from "@/hooks/useEditSong";
import { useSongsStore } from "@/hooks/useStores";
import { type Chart, chartToSongDraft, type SectionTarget } from "@/lib/import";
import { replaceSection } from "@/lib/song";
import type { RootStackParams } from "@/navigation/routes";

import { ChartField } from "./ChartField";
import { ChartPreview } from "./ChartPreview";
import { DiscardGuard } from "./DiscardGuard";
import { Examples } from "./Examples";
import { PasteButton } from "./PasteButton";
import { ReadingSwitches } from "./ReadingSwitches";
import { SectionSummary } from "./SectionSummary";
import { SongSummary } from "./SongSummary";
import { useChartDraft } from "./useChartDraft";
import { useErrorMessage } from "./useErrorMessage";

type ChartImportScreenProps = NativeStackScreenProps<RootStackParams, "ChartImport">;

/** Turns text into a new song or, given a section, into that section's bars. */
export function ChartImportScreen({
  navigation,
  route: { params },
}: ChartImportScreenProps): ReactElement {
  const { t } = useTranslation(["import", "common"]);
  const song = useSongsStore((state) => params && state.songs[params.songId]);
  const section = song?.sections.find(({ id }) => id === params?.sectionId);
  const target = useMemo(() => song && section && { song, section }, [song, section]);
  const draft = useChartDraft(target);
  const runIfAllowed = useAccessGate();
  const createSong = useCreateSong();
  const editSong = useEditSong(params?.songId ?? "");
  const getErrorMessage = useErrorMessage();
  const isSavedRef = useRef(false);
  const chart = draft.previewChart;
  const hasSections = chart.sections.length > 0;

  function needsTimeSignature({ unsupportedMeter }: Chart): boolean {
    return unsupportedMeter !== null && draft.choices.timeSignature === undefined;
  }

  function isSavable(candidate: Chart): boolean {
    return candidate.sections.length > 0 && !needsTimeSignature(candidate);
  }

  function saveSection({ sections }: Chart, { section: { id } }: SectionTarget): void {
    editSong(
      (currentSong) => replaceSection(currentSong, id, sections),
      () => {
        isSavedRef.current = true;
        navigation.goBack();
      },
    );
  }

  function saveNewSong(latestChart: Chart): void {
    runIfAllowed({ type: "createSong" }, () => {
      const newSong = createSong(chartToSongDraft(latestChart));
      isSavedRef.current = true;
      navigation.replace("SongEditor", { songId: newSong.id });
    });
  }

  function saveChart(): void {
    const latestChart = draft.readChart();
    if (isSavedRef.current || !isSavable(latestChart)) return;
    if (target) saveSection(latestChart, target);
    else saveNewSong(latestChart);
  }

  return (
    <Screen
      title={t(target ? "sectionTitle" : "newSongTitle")}
      onBack={navigation.goBack}
      actions={
        <>
          <PasteButton onPaste={draft.pasteText} />
          <Button
            label={t(target ? "common:save" : "create")}
            size="small"
            disabled={!isSavable(chart)}
            onPress={saveChart}
          />
        </>
      }
    >
      {params && !target && <Notice message={t("sectionGone")} />}
      <ChartField
        text={draft.text}
        onChangeText={draft.changeText}
        error={chart.error && getErrorMessage(chart.error)}
      />
      {draft.text.trim() === "" && <Examples onSelect={draft.showExample} />}
      {hasSections && target && <SectionSummary {...target} chart={chart} />}
      {hasSections && !target && (
        <SongSummary
          chart={chart}
          needsTimeSignature={needsTimeSignature(chart)}
          onChange={draft.changeChoices}
        />
      )}
      {chart.capoFret > 0 && <Notice message={t("capoNote", { fret: chart.capoFret })} />}
      <ReadingSwitches
        notices={chart.notices}
        choices={draft.choices}
        onChange={draft.changeChoices}
      />
      <ChartPreview chart={chart} transposition={target?.song.transposition ?? "concert"} />
      <DiscardGuard hasChanges={draft.hasChanges} isSavedRef={isSavedRef} />
    </Screen>
  );
}
