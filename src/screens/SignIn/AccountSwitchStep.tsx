import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListGroup, ListRow, Screen } from "@/components/ui";

import { StepHeader } from "./StepHeader";

type AccountSwitchStepProps = {
  previousEmail: string;
  email: string;
  onConfirm: () => void;
  onDecline: () => void;
};

export function AccountSwitchStep({
  previousEmail,
  email,
  onConfirm,
  onDecline,
}: AccountSwitchStepProps): ReactElement {
  const { t } = useTranslation("sync");
  return (
    <Screen
      onBack={onDecline}
      footer={
        <>
          <Button label={t("signIn.switchConfirm")} onPress={onConfirm} />
          <Button label={t("signIn.switchCancel")} variant="secondary" onPress={onDecline} />
        </>
      }
    >
      <StepHeader icon={ArrowLeftRight} title={t("signIn.switchTitle")}>
        {t("signIn.switchMessage")}
      </StepHeader>
      <ListGroup>
        <ListRow title={t("signIn.previousAccount")} subtitle={previousEmail} />
        <ListRow title={t("signIn.newAccount")} subtitle={email} />
      </ListGroup>
    </Screen>
  );
}
