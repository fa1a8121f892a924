import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactElement, useCallback, useDeferredValue, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListGroup, Notice, Screen, SwitchRow } from "@/components/ui";
import { useAccessGate } from "@/hooks/useAccessGate";
import { useCreateSong } from "@/hooks/useCreateSong";
import { useEditSong } from "@/hooks/useEditSong";
import { useSettingsStore, useSongsStore } from "@/hooks/useStores";
import {
  type Chart,
  type ChartOptions,
  chartToSongDraft,
  formatSectionChart,
  parseChart,
  parseSectionChart,
} from "@/lib/import";
import { replaceSection } from "@/lib/song";
import type { RootStackParams } from "@/navigation/routes";

import { ChartField } from "./ChartField";
import { ChartPreview } from "./ChartPreview";
import { DiscardGuard } from "./DiscardGuard";
import { Examples } from "./Examples";
import { PasteButton } from "./PasteButton";
import { SectionSummary } from "./SectionSummary";
import { SongSummary } from "./SongSummary";
import { useErrorMessage } from "./useErrorMessage";

type ChartImportScreenProps = NativeStackScreenProps<RootStackParams, "ChartImport">;

/** Turns text into a new song or, given a section, into that section's bars. */
export function ChartImportScreen({
  navigation,
  route: { params },
}: ChartImportScreenProps): ReactElement {
  const { t } = useTranslation(["import", "common"]);
  const noteNames = useSettingsStore((state) => state.noteNames);
  const song = useSongsStore((state) => params && state.songs[params.songId]);
  const section = song?.sections.find(({ id }) => id === params?.sectionId);
  const target = useMemo(() => song && section && { song, section }, [song, section]);
  const runIfAllowed = useAccessGate();
  const createSong = useCreateSong();
  const editSong = useEditSong(params?.songId ?? "");
  const getErrorMessage = useErrorMessage();

  const [initialText] = useState(() => (target ? formatSectionChart(target, noteNames) : ""));
  const [text, setText] = useState(initialText);
  const [choices, setChoices] = useState<ChartOptions>({ expandsSectionReferences: true });
  const isSavedRef = useRef(false);

  const readChart = useCallback(
    (chartText: string): Chart =>
      target
        ? parseSectionChart(chartText, noteNames, target, choices)
        : parseChart(chartText, noteNames, {
            ...choices,
            defaultSectionName: t("defaultSectionName"),
          }),
    [target, noteNames, choices, t],
  );
  // The preview of a long chart may lag behind the keystrokes.
  const previewText = useDeferredValue(text);
  const chart = useMemo(() => readChart(previewText), [readChart, previewText]);
  const isEmpty = text.trim() === "";
  const hasSections = chart.sections.length > 0;
  const hasSectionReferences = chart.notices.some(({ code }) => code === "sectionReference");

  function needsTimeSignature({ unsupportedMeter }: Chart): boolean {
    return unsupportedMeter !== null && choices.timeSignature === undefined;
  }

  function isSavable(candidate: Chart): boolean {
    return candidate.sections.length > 0 && !needsTimeSignature(candidate);
  }

  function changeText(newText: string): void {
    setText(newText);
    // The key and meter were chosen for the chart that has just been deleted.
    if (newText === "")
      setChoices(({ expandsSectionReferences }) => ({ expandsSectionReferences }));
  }

  function saveChart(): void {
    const currentChart = readChart(text);
    if (isSavedRef.current || !isSavable(currentChart)) return;
    if (target) {
      editSong(
        (current) => replaceSection(current, target.section.id, currentChart.sections),
        () => {
          isSavedRef.current = true;
          navigation.goBack();
        },
      );
      return;
    }
    runIfAllowed({ type: "createSong" }, () => {
      const newSong = createSong(chartToSongDraft(currentChart));
      isSavedRef.current = true;
      navigation.replace("SongEditor", { songId: newSong.id });
    });
  }

  return (
    <Screen
      title={t(target ? "sectionTitle" : "newSongTitle")}
      onBack={navigation.goBack}
      actions={
        <>
          <PasteButton
            onPaste={(pastedText) => setText((current) => appendText(current, pastedText))}
          />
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
        text={text}
        onChangeText={changeText}
        error={chart.error && getErrorMessage(chart.error)}
      />
      {isEmpty && <Examples onSelect={setText} />}
      {hasSections && target && <SectionSummary {...target} chart={chart} />}
      {hasSections && !target && (
        <SongSummary
          chart={chart}
          needsTimeSignature={needsTimeSignature(chart)}
          onChange={(changes) => setChoices({ ...choices, ...changes })}
        />
      )}
      {hasSections && chart.capoFret > 0 && (
        <Notice message={t("capoNote", { fret: chart.capoFret })} />
      )}
      {hasSectionReferences && (
        <ListGroup>
          <SwitchRow
            title={t("expandReferences.title")}
            subtitle={t("expandReferences.subtitle")}
            isOn={choices.expandsSectionReferences === true}
            onChange={(expandsSectionReferences) =>
              setChoices({ ...choices, expandsSectionReferences })
            }
          />
        </ListGroup>
      )}
      <ChartPreview chart={chart} transposition={target?.song.transposition ?? "concert"} />
      <DiscardGuard hasChanges={!isEmpty && text !== initialText} isSavedRef={isSavedRef} />
    </Screen>
  );
}

function appendText(text: string, addition: string): string {
  return text.trim() === "" ? addition : `${text.trimEnd()}\n${addition}`;
}
