import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet, ListGroup, ListRow, Notice, showToast } from "@/components/ui";
import { useSyncStore } from "@/hooks/useStores";
import { useSyncErrorMessage } from "@/hooks/useSyncErrorMessage";
import { isUnauthorized } from "@/lib/sync";

type AccountAction = "signOut" | "delete";

/** Sign out and Delete account, each behind a confirmation. */
export function AccountActions({ email }: { email: string }): ReactElement {
  const { t } = useTranslation("sync");
  const getErrorMessage = useSyncErrorMessage();
  const pendingCount = useSyncStore((state) => state.pendingCount);
  const signOut = useSyncStore((state) => state.signOut);
  const deleteAccount = useSyncStore((state) => state.deleteAccount);
  const [actionToConfirm, setActionToConfirm] = useState<AccountAction | null>(null);
  const [runningAction, setRunningAction] = useState<AccountAction | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: AccountAction): Promise<void> {
    setErrorMessage(null);
    setRunningAction(action);
    try {
      await (action === "delete" ? deleteAccount() : signOut());
      showToast(t(action === "delete" ? "account.deleted" : "account.signedOut"));
    } catch (error) {
      // An ended session unmounts these controls, so that message cannot be shown inline.
      if (isUnauthorized(error)) showToast(t("account.notDeleted"));
      else setErrorMessage(getErrorMessage(error));
    } finally {
      setRunningAction(null);
    }
  }

  return (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <ListGroup>
        <ListRow
          title={t("account.signOut")}
          icon={LogOut}
          hasChevron={false}
          disabled={runningAction !== null}
          onPress={() => setActionToConfirm("signOut")}
        />
        <ListRow
          title={t(runningAction === "delete" ? "account.deleting" : "account.delete")}
          icon={Trash}
          hasChevron={false}
          isDestructive
          disabled={runningAction !== null}
          onPress={() => setActionToConfirm("delete")}
        />
      </ListGroup>
      {actionToConfirm === "signOut" && (
        <ConfirmSheet
          title={t("account.signOutTitle")}
          message={
            pendingCount > 0
              ? t("account.signOutPending", { count: pendingCount })
              : t("account.signOutMessage")
          }
          confirmLabel={t("account.signOutConfirm")}
          onConfirm={() => void runAction("signOut")}
          onClose={() => setActionToConfirm(null)}
        />
      )}
      {actionToConfirm === "delete" && (
        <ConfirmSheet
          title={t("account.deleteTitle")}
          message={t("account.deleteMessage", { email })}
          confirmLabel={t("account.deleteConfirm")}
          isDestructive
          onConfirm={() => void runAction("delete")}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </>
  );
}
