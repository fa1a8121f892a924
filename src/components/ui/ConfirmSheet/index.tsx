import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { spacing, useTheme } from "@/themes";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { haptics } from "../haptics";
import { Sheet } from "../Sheet";

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function confirmAction(): void {
    if (isDestructive) haptics.playWarning();
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color={colors.secondaryText} style={{ marginHorizontal: spacing.xs }}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={confirmAction}
      />
      <Button label={cancelLabel ?? t("cancel")} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
