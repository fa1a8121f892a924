import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { AppText, Sheet, Touchable } from "@/components/ui";
import { useServices } from "@/hooks/useStores";
import { sizes, spacing } from "@/themes";

/** Also the paths of the server's pages. */
const LEGAL_PAGES = ["terms", "privacy"] as const;
type LegalPage = (typeof LEGAL_PAGES)[number];

/** Opens the server's page. Without a server or a browser, shows the part that covers the app alone. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation("settings");
  const { serverUrl } = useServices();
  const [sheetPage, setSheetPage] = useState<LegalPage | null>(null);

  function openPage(page: LegalPage): void {
    if (serverUrl === null) setSheetPage(page);
    else Linking.openURL(`${serverUrl}/${page}`).catch(() => setSheetPage(page));
  }

  return (
    <View style={styles.row}>
      {LEGAL_PAGES.map((page) => (
        <Touchable key={page} role="link" onPress={() => openPage(page)} style={styles.link}>
          <AppText variant="secondary" style={styles.label}>
            {t(`legal.${page}.title`)}
          </AppText>
        </Touchable>
      ))}
      {sheetPage && (
        <Sheet title={t(`legal.${sheetPage}.title`)} onClose={() => setSheetPage(null)}>
          <AppText style={styles.text}>{t(`legal.${sheetPage}.text`)}</AppText>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: { minHeight: sizes.touchTarget, justifyContent: "center", paddingHorizontal: spacing.md },
  label: { textDecorationLine: "underline" },
  text: { marginHorizontal: spacing.xs },
});
