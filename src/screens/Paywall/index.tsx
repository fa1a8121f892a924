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

const MAX_COLUMN_WIDTH = 440;

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation(["paywall", "common"]);
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle();
  const insets = useSafeAreaInsets();
  const status = useEntitlementStore((state) => state.status);
  const blockedAction = useEntitlementStore((state) => state.blockedRequest?.action);
  const refresh = useEntitlementStore((state) => state.refresh);
  const settleBlockedRequest = useEntitlementStore((state) => state.settleBlockedRequest);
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

  return (
    <Screen isScrollable={false}>
      <ScrollView contentContainerStyle={contentStyle}>
        <View style={styles.column}>
          <CircleIllustration />
          <View style={styles.titles}>
            <AppText variant="detailTitle" role="heading" isCentered>
              {t(wasEntitledAtOpen ? "entitledTitle" : "title")}
            </AppText>
            {blockedAction && (
              <AppText variant="secondary" isCentered>
                {t(`reasons.${blockedAction.type}`)}
              </AppText>
            )}
          </View>
          <Benefits />
          {status === "unverified" && (
            <Notice
              message={t("unverified")}
              action={{ label: t("checkAgain"), onPress: () => void refresh() }}
            />
          )}
          {wasEntitledAtOpen ? (
            <Button label={t("continue")} onPress={navigation.goBack} />
          ) : (
            <Offer onContinueLimited={navigation.goBack} />
          )}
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
  titles: { gap: spacing.xs },
  close: { position: "absolute", top: 0 },
});
