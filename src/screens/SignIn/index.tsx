import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { useSyncStore } from "@/hooks/useStores";
import { useSyncErrorMessage } from "@/hooks/useSyncErrorMessage";
import type { Session } from "@/lib/sync";

import { AccountSwitchStep } from "./AccountSwitchStep";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

type Step =
  | { name: "email" | "code"; email: string }
  | { name: "accountSwitch"; email: string; previousEmail: string; session: Session };

export function SignInScreen(): ReactElement {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const getErrorMessage = useSyncErrorMessage();
  const account = useSyncStore((state) => state.account);
  const signIn = useSyncStore((state) => state.signIn);
  const discardSession = useSyncStore((state) => state.discardSession);
  const setEnabled = useSyncStore((state) => state.setEnabled);
  const [step, setStep] = useState<Step>({ name: "email", email: account?.email ?? "" });
  const { email } = step;
  const isSignedInRef = useRef(false);

  // Android's back button and iOS's swipe take the same path as the top bar's Back.
  usePreventRemove(step.name !== "email", ({ data }) => {
    if (step.name === "code" && !isSignedInRef.current) {
      setStep({ name: "email", email });
      return;
    }
    if (step.name === "accountSwitch" && !isSignedInRef.current) {
      discardSession(step.session);
      setEnabled(false);
    }
    navigation.dispatch(data.action);
  });

  async function completeSignIn(session: Session): Promise<void> {
    try {
      await signIn(email, session);
      isSignedInRef.current = true;
      showToast(t("signIn.signedIn"));
      // The user may have left while the request was running.
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showToast(getErrorMessage(error));
      discardSession(session);
      setStep({ name: "email", email });
    }
  }

  function handleVerified(session: Session): void {
    if (account === null || account.accountId === session.accountId) void completeSignIn(session);
    else setStep({ name: "accountSwitch", email, previousEmail: account.email, session });
  }

  switch (step.name) {
    case "email":
      return (
        <EmailStep
          initialEmail={email}
          onCodeSent={(sentEmail) => setStep({ name: "code", email: sentEmail })}
          onBack={navigation.goBack}
        />
      );
    case "code":
      return <CodeStep email={email} onVerified={handleVerified} onBack={navigation.goBack} />;
    case "accountSwitch":
      return (
        <AccountSwitchStep
          previousEmail={step.previousEmail}
          email={email}
          onConfirm={() => void completeSignIn(step.session)}
          onDecline={navigation.goBack}
        />
      );
  }
}
