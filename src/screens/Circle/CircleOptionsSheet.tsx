import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText, type Choice, SectionLabel, SegmentedControl, Sheet } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useSettingsStore } from "@/hooks/useStores";
import { type ChordSize, createKey, type Key, listEnharmonicKeys, spellTonic } from "@/lib/theory";

import { FunctionLegend } from "./FunctionLegend";

type CircleOptionsSheetProps = {
  concertKey: Key;
  /** False under a transposition, where the written key always has the fewest accidentals. */
  isSpellingEditable: boolean;
  chordSize: ChordSize;
  onChangeKey: (concertKey: Key) => void;
  onChangeChordSize: (chordSize: ChordSize) => void;
  onClose: () => void;
};

type OptionProps<Value> = {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

function Option<Value extends string>({ title, ...control }: OptionProps<Value>): ReactElement {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <SegmentedControl aria-label={title} {...control} />
    </>
  );
}

export function CircleOptionsSheet({
  concertKey,
  isSpellingEditable,
  chordSize,
  onChangeKey,
  onChangeChordSize,
  onClose,
}: CircleOptionsSheetProps): ReactElement {
  const { t } = useTranslation("circle");
  const { formatNote, speakKey } = useNoteNames();
  const numbering = useSettingsStore((state) => state.numbering);
  const noteNames = useSettingsStore((state) => state.noteNames);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const enharmonicKeys = listEnharmonicKeys(concertKey);

  function toChoices<Value extends ChordSize | typeof numbering | typeof noteNames>(
    ...values: Value[]
  ): Choice<Value>[] {
    return values.map((value) => ({ value, label: t(`options.${value}`) }));
  }

  return (
    <Sheet title={t("options.title")} onClose={onClose}>
      <SectionLabel>{t("options.legend")}</SectionLabel>
      <FunctionLegend />
      <Option
        title={t("options.chordSize")}
        choices={toChoices("triad", "seventh")}
        value={chordSize}
        onChange={onChangeChordSize}
      />
      {isSpellingEditable && enharmonicKeys.length > 1 && (
        <Option
          title={t("options.spelling")}
          choices={enharmonicKeys.map((key) => ({
            value: key.spelling,
            label: formatNote(spellTonic(key)),
            spokenLabel: speakKey(key),
          }))}
          value={concertKey.spelling}
          onChange={(spelling) =>
            onChangeKey(createKey(concertKey.root, concertKey.mode, spelling))
          }
        />
      )}
      <Option
        title={t("options.numbering")}
        choices={toChoices("roman", "nashville")}
        value={numbering}
        onChange={(value) => updateSettings({ numbering: value })}
      />
      <Option
        title={t("options.noteNames")}
        choices={toChoices("english", "german")}
        value={noteNames}
        onChange={(value) => updateSettings({ noteNames: value })}
      />
      <AppText variant="secondary" isCentered>
        {t("options.scope")}
      </AppText>
    </Sheet>
  );
}
