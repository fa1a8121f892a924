import { useNavigation } from "@react-navigation/native";
import CircleUser from "lucide-react-native/icons/circle-user";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, ListSeparator, SwitchRow } from "@/components/ui";
import { useSyncStore } from "@/hooks/useStores";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { useSyncSwitch } from "@/hooks/useSyncSwitch";

/** For a ListGroup: the sync switch with its status, and below it the account, if there is one. */
export function SyncSettingsRow(): ReactElement {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const { status, icon, label, detail } = useSyncSummary();
  const switchProps = useSyncSwitch();
  const isAvailable = useSyncStore((state) => state.isAvailable);
  const isSignedIn = useSyncStore((state) => state.isSignedIn);
  const email = useSyncStore((state) => state.account?.email);
  const rowProps = { title: t("title"), icon, ...switchProps };

  if (!isAvailable) return <ListRow title={t("title")} icon={icon} subtitle={detail} />;

  function openSyncAccount(): void {
    navigation.navigate("Home", { screen: "Settings", params: { screen: "SyncAccount" } });
  }

  const isSessionLost = status === "notSignedIn";
  return (
    <>
      <SwitchRow {...rowProps} {...(isSessionLost ? { subtitle: label } : { value: label })} />
      {(isSignedIn || isSessionLost) && (
        <>
          <ListSeparator />
          <ListRow
            title={t("account.row")}
            subtitle={email}
            icon={CircleUser}
            onPress={openSyncAccount}
          />
        </>
      )}
    </>
  );
}
