import { useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LegalLinks } from "@/components/LegalLinks";
import {
  AppText,
  Button,
  IconButton,
  Notice,
  Screen,
  showToast,
  useScreenContentStyle,
} from "@/components/ui";
import { useEntitlementStore } from "@/hooks/useStores";
import { isEntitled } from "@/lib/entitlement";
import { spacing } from "@/themes";

import { Benefits } from "./Benefits";
import { CircleIllustration } from "./CircleIllustration";
import { Offer } from "./Offer";
import { usePlans } from "./usePlans";

const MAX_COLUMN_WIDTH = 440;

function Heading({ title, reason }: { title: string; reason?: string }): ReactElement {
  return (
    <View style={styles.titles}>
      <AppText variant="detailTitle" role="heading" isCentered>
        {title}
      </AppText>
      {reason && (
        <AppText variant="secondary" isCentered>
          {reason}
        </AppText>
      )}
    </View>
  );
}

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation(["paywall", "common"]);
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle();
  const insets = useSafeAreaInsets();
  const status = useEntitlementStore((state) => state.status);
  const blockedAction = useEntitlementStore((state) => state.blockedRequest?.action);
  const refresh = useEntitlementStore((state) => state.refresh);
  const settleBlockedRequest = useEntitlementStore((state) => state.settleBlockedRequest);
  const { request, retry } = usePlans();
  // True after a reinstall, when onboarding leads a subscriber here.
  const [wasEntitledAtOpen] = useState(isEntitled(status));
  const hasGainedAccess = isEntitled(status) && !wasEntitledAtOpen;

  useEffect(() => {
    // The cache may have lapsed although the plan was renewed.
    void refresh();
    // Unmounting covers every exit, including the swipe and Android's back button.
    return settleBlockedRequest;
  }, [refresh, settleBlockedRequest]);

  useEffect(() => {
    if (!hasGainedAccess) return;
    showToast(t("results.entitled"));
    navigation.goBack();
  }, [hasGainedAccess, navigation, t]);

  function retryConnection(): void {
    void refresh();
    retry();
  }

  function renderContent(): ReactElement {
    if (wasEntitledAtOpen) {
      return (
        <>
          <Heading title={t("entitledTitle")} />
          <Benefits />
          <Button label={t("continue")} onPress={navigation.goBack} />
        </>
      );
    }

    const reason = blockedAction && t(`reasons.${blockedAction.type}`);
    if (request.status === "loaded" && request.plans.length === 0) {
      return (
        <>
          <Heading title={t("trialOver.title")} reason={reason} />
          <AppText isCentered style={styles.message}>
            {t("trialOver.message")}
          </AppText>
          <Button label={t("continueLimited")} onPress={navigation.goBack} />
        </>
      );
    }

    return (
      <>
        <Heading title={t("title")} reason={reason} />
        <Benefits />
        {status === "unverified" && <Notice message={t("unverified")} />}
        <Offer
          request={request}
          onReloadPlans={retryConnection}
          onContinueLimited={navigation.goBack}
        />
      </>
    );
  }

  return (
    <Screen isScrollable={false}>
      <ScrollView contentContainerStyle={contentStyle}>
        <View style={styles.column}>
          <CircleIllustration />
          {renderContent()}
        </View>
        <LegalLinks />
      </ScrollView>
      <View style={[styles.close, { right: insets.right + spacing.gutter }]}>
        <IconButton icon={X} aria-label={t("common:close")} onPress={navigation.goBack} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.md,
    marginBottom: -spacing.md,
  },
  message: { marginBottom: spacing.md },
  titles: { gap: spacing.xs },
  close: { position: "absolute", top: 0 },
});
