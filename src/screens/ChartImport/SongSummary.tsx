import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { KeySheet } from "@/components/KeySheet";
import { AppText, Chip, ChipRow, Notice, OptionSheet } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useSettingsStore } from "@/hooks/useStores";
import type { Chart, ChartOptions } from "@/lib/import";
import { TIME_SIGNATURES } from "@/lib/song";
import { getHarmonicFunction, listDistinctChords } from "@/lib/theory";

type SongSummaryProps = {
  chart: Chart;
  /** True until the user has replaced the chart's unsupported meter. */
  needsTimeSignature: boolean;
  onChange: (choices: Pick<ChartOptions, "key" | "timeSignature">) => void;
};

/** The title, key and meter of the song that `chart` would create. */
export function SongSummary({
  chart,
  needsTimeSignature,
  onChange,
}: SongSummaryProps): ReactElement {
  const { t } = useTranslation(["import", "music"]);
  const names = useNoteNames();
  const transposition = useSettingsStore((state) => state.defaultTransposition);
  const [openSheet, setOpenSheet] = useState<"key" | "meter" | null>(null);
  const { key, timeSignature, tempo, capoFret } = chart;

  const chords = listDistinctChords(
    chart.sections.flatMap(({ bars }) => bars.flat()).map(({ chord }) => chord),
  );
  const fittingCount = chords.filter(
    (chord) => getHarmonicFunction(chord, key) !== "chromatic",
  ).length;
  const hasKeyFit = chords.length > 0 && chart.keySource !== "assumed";
  const notes = [
    t(`keySources.${chart.keySource}`),
    hasKeyFit && t("keyFit", { fittingCount, count: chords.length }),
    transposition !== "concert" &&
      t("concertNote", { instrument: names.formatTransposition(transposition) }),
  ];
  const details = [
    tempo !== null && t("tempo", { tempo }),
    capoFret > 0 && t("capo", { fret: capoFret }),
  ];

  function showSheet(sheet: "key" | "meter"): void {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  return (
    <>
      <View>
        {chart.title !== null && (
          <AppText variant="title" role="heading">
            {chart.title}
          </AppText>
        )}
        <ChipRow wraps>
          <Chip
            prefix={t("music:key")}
            label={names.formatKey(key)}
            aria-label={`${t("music:key")} ${names.speakKey(key)}`}
            onPress={() => showSheet("key")}
          />
          {!needsTimeSignature && (
            <Chip
              label={timeSignature}
              aria-label={t("meter.label", { timeSignature })}
              onPress={() => showSheet("meter")}
            />
          )}
          <AppText variant="secondary">{details.filter(Boolean).join(" · ")}</AppText>
        </ChipRow>
        <AppText variant="secondary">{notes.filter(Boolean).join(" ")}</AppText>
      </View>
      {needsTimeSignature && (
        <Notice
          tone="error"
          message={t("meter.unsupported", { meter: chart.unsupportedMeter })}
          action={{ label: t("meter.choose"), onPress: () => showSheet("meter") }}
        />
      )}
      {openSheet === "key" && (
        <KeySheet
          concertKey={key}
          onChange={(chosenKey) => onChange({ key: chosenKey })}
          onClose={() => setOpenSheet(null)}
        >
          <AppText variant="secondary" isCentered>
            {t("keyHint")}
          </AppText>
        </KeySheet>
      )}
      {openSheet === "meter" && (
        <OptionSheet
          title={t("meter.title")}
          options={TIME_SIGNATURES.map((value) => ({ value, label: value }))}
          value={needsTimeSignature ? null : timeSignature}
          onSelect={(value) => onChange({ timeSignature: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
