import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui";
import { useEntitlementStore } from "@/hooks/useStores";

/** Shows the view-only prompt or opens the Paywall for a blocked action. Mounted once, at the root. */
export function AccessPrompt(): ReactElement | null {
  const { t } = useTranslation("paywall");
  const navigation = useNavigation();
  const request = useEntitlementStore((state) => state.blockedRequest);
  const setBlockedRequest = useEntitlementStore((state) => state.setBlockedRequest);

  useEffect(() => {
    if (request?.stage === "paywall") navigation.navigate("Paywall");
  }, [navigation, request]);

  if (request?.stage !== "prompt") return null;
  return (
    <ConfirmSheet
      title={t("viewOnly.title")}
      message={t(
        request.action.type === "addFromCircleOrScales" ? "viewOnly.add" : "viewOnly.play",
      )}
      confirmLabel={t("viewOnly.confirm")}
      cancelLabel={t("viewOnly.cancel")}
      onConfirm={() => setBlockedRequest({ ...request, stage: "paywall" })}
      onClose={() => setBlockedRequest(null)}
    />
  );
}
