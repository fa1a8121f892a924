import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Button, Notice, showToast } from "@/components/ui";
import { useServices } from "@/hooks/useStores";
import { CODE_LENGTH, extractCodeDigits, type Session } from "@/lib/sync";
import { spacing, useTheme } from "@/themes";

import { CodeField } from "./CodeField";
import { FormStep } from "./FormStep";
import { StepHeader } from "./StepHeader";
import { useCodeEntry } from "./useCodeEntry";
import { useCountdown } from "./useCountdown";

type CodeStepProps = {
  email: string;
  onVerified: (session: Session) => void;
  onBack: () => void;
};

export function CodeStep({ email, onVerified, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation("sync");
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const { code, error, request, resendTime, changeCode, submitCode, resendCode } = useCodeEntry(
    email,
    onVerified,
  );
  const secondsUntilResend = useCountdown(resendTime);

  async function pasteCode(): Promise<void> {
    const digits = extractCodeDigits(await clipboard.readText());
    if (digits.length === CODE_LENGTH) changeCode(digits);
    else showToast(t("errors.clipboardEmpty"));
  }

  return (
    <FormStep
      onBack={onBack}
      footer={
        <Button label={t("signIn.verify")} isLoading={request === "verify"} onPress={submitCode} />
      }
      header={
        <StepHeader icon={Mail} title={t("signIn.codeTitle")}>
          {t("signIn.codeMessage")} <AppText variant="bodyStrong">{email}</AppText>
        </StepHeader>
      }
      field={
        <>
          <CodeField
            code={code}
            isInvalid={error?.isCodeInvalid ?? false}
            onChangeCode={changeCode}
          />
          {error && <Notice tone="error" message={error.message} />}
        </>
      }
    >
      <View style={styles.actions}>
        <Button
          label={t("signIn.paste")}
          icon={ClipboardPaste}
          variant="secondary"
          size="small"
          onPress={pasteCode}
        />
        {secondsUntilResend > 0 ? (
          <AppText
            variant="control"
            color={colors.secondaryText}
            isCentered
            style={styles.countdown}
          >
            {t("signIn.resendCountdown", { count: secondsUntilResend })}
          </AppText>
        ) : (
          <Button
            label={t("signIn.resend")}
            variant="secondary"
            size="small"
            isLoading={request === "resend"}
            onPress={resendCode}
          />
        )}
      </View>
      <AppText variant="secondary" isCentered>
        {t("signIn.codeHint")}
      </AppText>
    </FormStep>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  // As wide as the button that replaces it, so that the row does not shift.
  countdown: { minWidth: 148, fontVariant: ["tabular-nums"] },
});
