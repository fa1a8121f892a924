import type { TFunction } from "i18next";

import type { Notation } from "@/hooks/useNotation";
import type { SuggestionReason } from "@/lib/theory";

export function formatSuggestionReason(
  reason: SuggestionReason,
  notation: Notation,
  t: TFunction<"circle">,
): string {
  if (reason.type !== "secondaryDominant") return t(`suggestions.reasons.${reason.type}`);
  const target = notation.describeChord(reason.target).symbol;
  return t("suggestions.reasons.secondaryDominant", { target });
}
