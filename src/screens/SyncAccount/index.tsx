import { useNavigation } from "@react-navigation/native";
import CircleUser from "lucide-react-native/icons/circle-user";
import Cloud from "lucide-react-native/icons/cloud";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StatusCard } from "@/components/StatusCard";
import { SyncProgressBar } from "@/components/SyncProgressBar";
import { AppText, Button, ListGroup, ListRow, Screen, SwitchRow } from "@/components/ui";
import { useSyncStore } from "@/hooks/useStores";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { useSyncSwitch } from "@/hooks/useSyncSwitch";
import { spacing } from "@/themes";

import { AccountActions } from "./AccountActions";

export function SyncAccountScreen(): ReactElement {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const { status, icon, label, detail } = useSyncSummary();
  const email = useSyncStore((state) => (state.isSignedIn ? state.account?.email : undefined));
  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <StatusCard icon={icon} title={label} message={detail} isHighlighted={status === "synced"}>
        <SyncProgressBar />
      </StatusCard>
      {email === undefined ? <SignedOutControls /> : <SignedInControls email={email} />}
    </Screen>
  );
}

function SignedOutControls(): ReactElement {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const isEnabled = useSyncStore((state) => state.isEnabled);
  const setEnabled = useSyncStore((state) => state.setEnabled);
  return (
    <>
      <Button label={t("account.signIn")} onPress={() => navigation.navigate("SignIn")} />
      {isEnabled && (
        <Button label={t("account.turnOff")} variant="plain" onPress={() => setEnabled(false)} />
      )}
    </>
  );
}

function SignedInControls({ email }: { email: string }): ReactElement {
  const { t } = useTranslation("sync");
  const switchProps = useSyncSwitch();
  const syncNow = useSyncStore((state) => state.syncNow);
  return (
    <>
      <ListGroup>
        <ListRow title={t("account.row")} subtitle={email} icon={CircleUser} />
        <SwitchRow title={t("account.switch")} icon={Cloud} {...switchProps} />
        {switchProps.isOn && (
          <ListRow
            title={t("account.syncNow")}
            icon={RefreshCw}
            hasChevron={false}
            onPress={syncNow}
          />
        )}
      </ListGroup>
      <AppText variant="secondary" style={styles.note}>
        {t("account.conflicts")}
      </AppText>
      <AccountActions email={email} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.gutter, marginTop: -spacing.xs, marginBottom: spacing.sm },
});
