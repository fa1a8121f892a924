import { useTranslation } from "react-i18next";

import { useSettingsStore } from "@/hooks/useStores";
import type { Cadence, ChordConnection } from "@/lib/theory";

type Pattern = Cadence | "twoFiveOne" | "secondaryDominant";
type PatternText = { name: string; spokenName: string; meaning: string };

function listPatterns(connection: ChordConnection): Pattern[] {
  const patterns: Pattern[] = connection.cadence ? [connection.cadence] : [];
  if (connection.completesTwoFiveOne) patterns.push("twoFiveOne");
  if (connection.resolvesSecondaryDominant) patterns.push("secondaryDominant");
  return patterns;
}

/** Returns a function that names and explains the cadence and the other patterns of a change. */
export function usePatternTexts(): (connection: ChordConnection) => PatternText[] {
  const { t } = useTranslation("connections");
  const numbering = useSettingsStore((state) => state.numbering);

  function getPatternText(pattern: Pattern): PatternText {
    const name = t(`patterns.${pattern}.name`);
    const meaning = t(`patterns.${pattern}.meaning`);
    if (pattern !== "twoFiveOne") return { name, spokenName: name, meaning };
    return {
      name: numbering === "roman" ? name : t("nashvilleTwoFiveOne"),
      spokenName: t("spokenTwoFiveOne"),
      meaning,
    };
  }

  return (connection) => listPatterns(connection).map(getPatternText);
}
