import CloudSync from "lucide-react-native/icons/cloud-sync";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice, TextField } from "@/components/ui";
import { useSyncStore } from "@/hooks/useStores";
import { useSyncErrorMessage } from "@/hooks/useSyncErrorMessage";
import { parseEmail, SyncError } from "@/lib/sync";

import { FormStep } from "./FormStep";
import { StepHeader } from "./StepHeader";

type EmailStepProps = {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onBack: () => void;
};

export function EmailStep({ initialEmail, onCodeSent, onBack }: EmailStepProps): ReactElement {
  const { t } = useTranslation("sync");
  const getErrorMessage = useSyncErrorMessage();
  const requestCode = useSyncStore((state) => state.requestCode);
  const [text, setText] = useState(initialEmail);
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSending, setIsSending] = useState(false);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setIsEmailInvalid(false);
  }

  async function sendCode(): Promise<void> {
    if (isSending) return;
    const email = parseEmail(text);
    setErrorMessage(null);
    setIsEmailInvalid(email === null);
    if (email === null) return;

    setIsSending(true);
    try {
      await requestCode(email);
      onCodeSent(email);
    } catch (error) {
      if (error instanceof SyncError && error.code === "invalidRequest") setIsEmailInvalid(true);
      else setErrorMessage(getErrorMessage(error));
    } finally {
      setIsSending(false);
    }
  }

  return (
    <FormStep
      onBack={onBack}
      footer={<Button label={t("signIn.sendCode")} isLoading={isSending} onPress={sendCode} />}
      header={
        <StepHeader icon={CloudSync} title={t("signIn.emailTitle")}>
          {t("signIn.emailMessage")}
        </StepHeader>
      }
      field={
        <>
          <TextField
            label={t("signIn.emailLabel")}
            placeholder={t("signIn.emailPlaceholder")}
            hint={errorMessage ? undefined : t("signIn.emailHint")}
            value={text}
            error={isEmailInvalid ? t("errors.invalidEmail") : null}
            onChangeText={handleChangeText}
            onSubmitEditing={sendCode}
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            submitBehavior="submit"
          />
          {errorMessage && <Notice tone="error" message={errorMessage} />}
        </>
      }
    />
  );
}
