import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, SwitchRow } from "@/components/ui";
import type { ChartNotice, ChartOptions } from "@/lib/import";

/** What the user has decided about this one text. */
export type ReadingChoices = Pick<ChartOptions, "key" | "timeSignature"> & {
  expandsSectionReferences: boolean;
  forcesGermanNames: boolean;
};

type ReadingSwitchesProps = {
  notices: readonly ChartNotice[];
  choices: ReadingChoices;
  onChange: (changes: Partial<ReadingChoices>) => void;
};

/** Offers each choice only where the text gives a reason for it. */
export function ReadingSwitches({
  notices,
  choices,
  onChange,
}: ReadingSwitchesProps): ReactElement | null {
  const { t } = useTranslation("import");
  const hasGermanNames =
    choices.forcesGermanNames || notices.some(({ code }) => code === "germanSymbol");
  const hasReferences = notices.some(({ code }) => code === "sectionReference");
  if (!hasGermanNames && !hasReferences) return null;
  return (
    <ListGroup>
      {hasGermanNames && (
        <SwitchRow
          title={t("germanNames.title")}
          subtitle={t("germanNames.subtitle")}
          isOn={choices.forcesGermanNames}
          onChange={(forcesGermanNames) => onChange({ forcesGermanNames })}
        />
      )}
      {hasReferences && (
        <SwitchRow
          title={t("expandReferences.title")}
          subtitle={t("expandReferences.subtitle")}
          isOn={choices.expandsSectionReferences}
          onChange={(expandsSectionReferences) => onChange({ expandsSectionReferences })}
        />
      )}
    </ListGroup>
  );
}
