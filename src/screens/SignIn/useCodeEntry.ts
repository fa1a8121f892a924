import { useState } from "react";
import { useTranslation } from "react-i18next";

import { haptics, showToast } from "@/components/ui";
import { useServices, useSyncStore } from "@/hooks/useStores";
import { useSyncErrorMessage } from "@/hooks/useSyncErrorMessage";
import { CODE_LENGTH, isUnauthorized, type Session } from "@/lib/sync";

const RESEND_DELAY_MS = 30_000;
/** The server's limit for one code. It answers 401 for a wrong and a locked code alike. */
const MAX_CODE_ATTEMPTS = 5;

type CodeEntry = {
  code: string;
  /** `isCodeInvalid` is false when the code may be right and the request failed. */
  error: { message: string; isCodeInvalid: boolean } | null;
  request: "verify" | "resend" | null;
  /** When a new code can be requested, in epoch milliseconds. */
  resendTime: number;
  /** Submits `code` when it is complete. */
  changeCode(code: string): void;
  submitCode(): void;
  resendCode(): Promise<void>;
};

export function useCodeEntry(email: string, onVerified: (session: Session) => void): CodeEntry {
  const { t } = useTranslation("sync");
  const { clock } = useServices();
  const getErrorMessage = useSyncErrorMessage();
  const requestCode = useSyncStore((state) => state.requestCode);
  const verifyCode = useSyncStore((state) => state.verifyCode);
  const [code, setCode] = useState("");
  const [error, setError] = useState<CodeEntry["error"]>(null);
  const [request, setRequest] = useState<CodeEntry["request"]>(null);
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const [resendTime, setResendTime] = useState(() => clock.now() + RESEND_DELAY_MS);

  function handleWrongCode(): void {
    haptics.playWarning();
    setFailedAttemptCount(failedAttemptCount + 1);
    const isLocked = failedAttemptCount + 1 >= MAX_CODE_ATTEMPTS;
    const message = t(isLocked ? "errors.codeLocked" : "errors.wrongCode");
    setError({ message, isCodeInvalid: true });
  }

  async function sendForVerification(completeCode: string): Promise<void> {
    setError(null);
    setRequest("verify");
    try {
      onVerified(await verifyCode(email, completeCode));
    } catch (failure) {
      if (isUnauthorized(failure)) handleWrongCode();
      else setError({ message: getErrorMessage(failure), isCodeInvalid: false });
    } finally {
      setRequest(null);
    }
  }

  return {
    code,
    error,
    request,
    resendTime,

    changeCode(nextCode) {
      if (request === "verify" || nextCode === code) return;
      setCode(nextCode);
      setError(null);
      if (nextCode.length === CODE_LENGTH) void sendForVerification(nextCode);
    },

    submitCode() {
      if (code.length === CODE_LENGTH) void sendForVerification(code);
      else setError({ message: t("errors.incompleteCode"), isCodeInvalid: true });
    },

    async resendCode() {
      setError(null);
      setRequest("resend");
      try {
        await requestCode(email);
        setCode("");
        setFailedAttemptCount(0);
        setResendTime(clock.now() + RESEND_DELAY_MS);
        showToast(t("signIn.resent"));
      } catch (failure) {
        setError({ message: getErrorMessage(failure), isCodeInvalid: false });
      } finally {
        setRequest(null);
      }
    },
  };
}
