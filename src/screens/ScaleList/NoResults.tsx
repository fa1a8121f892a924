import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui";
import type { ScaleCategory } from "@/lib/scales";

type NoResultsProps = {
  query: string;
  category: ScaleCategory | null;
  /** How many scales match when no category is selected. */
  unfilteredCount: number;
  onClearCategory: () => void;
  onClearFilters: () => void;
};

export function NoResults({
  query,
  category,
  unfilteredCount,
  onClearCategory,
  onClearFilters,
}: NoResultsProps): ReactElement {
  const { t } = useTranslation("scales");
  const content =
    category && unfilteredCount > 0
      ? {
          message: t("noResults.otherCategories", {
            query,
            category: t(`categories.${category}`),
            count: unfilteredCount,
          }),
          action: { label: t("noResults.searchAll"), onPress: onClearCategory },
        }
      : {
          message: t("noResults.message", { query }),
          action: { label: t("noResults.showAll"), onPress: onClearFilters },
        };
  return <EmptyState icon={SearchX} title={t("noResults.title")} {...content} />;
}
