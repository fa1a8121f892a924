import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { type Transposition, TRANSPOSITIONS } from "@/lib/theory";

type TranspositionSheetProps = {
  value: Transposition;
  onSelect: (transposition: Transposition) => void;
  onClose: () => void;
};

export function TranspositionSheet(props: TranspositionSheetProps): ReactElement {
  const { t } = useTranslation("music");
  const { formatTransposition } = useNoteNames();
  return (
    <OptionSheet
      {...props}
      title={t("transposition")}
      subtitle={t("transpositionHint")}
      options={TRANSPOSITIONS.map((transposition) => ({
        value: transposition,
        label: formatTransposition(transposition),
        description: t(`transpositionExamples.${transposition}`),
      }))}
    />
  );
}
