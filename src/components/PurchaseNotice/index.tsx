import BadgeCheck from "lucide-react-native/icons/badge-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import type { PurchaseOutcome } from "@/hooks/usePurchase";

type PurchaseNoticeProps = { outcome: PurchaseOutcome; onRetry: () => void };

export function PurchaseNotice({ outcome, onRetry }: PurchaseNoticeProps): ReactElement {
  const { t } = useTranslation(["paywall", "common"]);
  const message = t(`results.${outcome.result}`);

  if (outcome.result === "entitled") return <Notice icon={BadgeCheck} message={message} />;
  if (outcome.result === "nothingToRestore") return <Notice message={message} />;
  return (
    <Notice
      tone="error"
      message={message}
      action={{ label: t("common:retry"), onPress: onRetry }}
    />
  );
}
