import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow, SectionLabel } from "@/components/ui";

const EXAMPLE_IDS = ["bars", "lyrics", "numbers", "chordPro"] as const;

export function Examples({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const { t } = useTranslation("import");
  return (
    <>
      <SectionLabel>{t("examples.title")}</SectionLabel>
      <ListGroup>
        {EXAMPLE_IDS.map((id) => (
          <ListRow
            key={id}
            title={t(`examples.${id}.name`)}
            subtitle={t(`examples.${id}.text`)}
            onPress={() => onSelect(t(`examples.${id}.text`))}
          />
        ))}
      </ListGroup>
    </>
  );
}
