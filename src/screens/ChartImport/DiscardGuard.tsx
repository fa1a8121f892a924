import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, type RefObject, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ConfirmSheet } from "@/components/ui";

type DiscardGuardProps = {
  hasChanges: boolean;
  /** A ref, because saving navigates before the next render. */
  isSavedRef: RefObject<boolean>;
};

/** Asks before the back button, the back gesture or Android's back key drops typed text. */
export function DiscardGuard({ hasChanges, isSavedRef }: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation("import");
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  if (!pendingAction) return null;
  return (
    <ConfirmSheet
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      isDestructive
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
