import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSettingsStore } from "@/hooks/useStores";
import {
  type Chart,
  formatSectionChart,
  parseChart,
  parseSectionChart,
  type SectionTarget,
} from "@/lib/import";

import type { ReadingChoices } from "./ReadingSwitches";

const DEFAULT_CHOICES: ReadingChoices = {
  expandsSectionReferences: true,
  forcesGermanNames: false,
};

type ChartDraft = {
  text: string;
  /** True where the text holds something that the user typed or pasted. */
  hasChanges: boolean;
  choices: ReadingChoices;
  /** For a long text, this may lag behind the keystrokes. */
  previewChart: Chart;
  /** Parses the latest text. */
  readChart(): Chart;
  changeText(text: string): void;
  pasteText(text: string): void;
  showExample(text: string): void;
  changeChoices(changes: Partial<ReadingChoices>): void;
};

/** The text being edited and the chart that it gives, for a new song or for `target`. */
export function useChartDraft(target: SectionTarget | undefined): ChartDraft {
  const { t } = useTranslation("import");
  const preferredNoteNames = useSettingsStore((state) => state.noteNames);
  const [initialText] = useState(() =>
    target ? formatSectionChart(target, preferredNoteNames) : "",
  );
  const [text, setText] = useState(initialText);
  const [exampleText, setExampleText] = useState("");
  const [choices, setChoices] = useState(DEFAULT_CHOICES);

  const parseText = useCallback(
    (chartText: string): Chart => {
      const noteNames = choices.forcesGermanNames ? "german" : preferredNoteNames;
      return target
        ? parseSectionChart(chartText, noteNames, target, choices)
        : parseChart(chartText, noteNames, {
            ...choices,
            defaultSectionName: t("defaultSectionName"),
          });
    },
    [target, preferredNoteNames, choices, t],
  );
  const previewText = useDeferredValue(text);
  const previewChart = useMemo(() => parseText(previewText), [parseText, previewText]);
  const isDisposable = text.trim() === "" || text === exampleText;

  return {
    text,
    hasChanges: !isDisposable && text !== initialText,
    choices,
    previewChart,
    readChart: () => parseText(text),
    changeText(newText) {
      setText(newText);
      if (newText === "") setChoices(DEFAULT_CHOICES);
    },
    pasteText(pastedText) {
      setText(isDisposable ? pastedText : `${text.trimEnd()}\n${pastedText}`);
      if (isDisposable) setChoices(DEFAULT_CHOICES);
    },
    showExample(newExampleText) {
      setExampleText(newExampleText);
      setText(newExampleText);
    },
    changeChoices: (changes) => setChoices({ ...choices, ...changes }),
  };
}
