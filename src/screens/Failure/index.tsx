import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "@/components/ui";

type FailureScreenProps = { kind: "crash" | "startupFailure"; onRetry: () => void };

export function FailureScreen({ kind, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t(`${kind}.title`)}
        message={t(`${kind}.message`)}
        action={{ label: t(`${kind}.action`), onPress: onRetry }}
      />
    </Screen>
  );
}
