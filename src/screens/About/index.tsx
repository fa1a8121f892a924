import appIcon from "@assets/images/icon.png";
import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import { LegalLinks } from "@/components/LegalLinks";
import { AppText, Card, ListGroup, ListRow, Screen, SectionLabel, Sheet } from "@/components/ui";
import licences from "@/data/licences/licences.json";
import { createThemedStyles, radii, spacing } from "@/themes";

const LICENSED_ASSETS = ["font", "samples", "icons"] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const [openLicence, setOpenLicence] = useState<{ title: string; text: string } | null>(null);
  const styles = useStyles();
  const version = Constants.expoConfig?.version;

  return (
    <Screen title={t("about.title")} onBack={navigation.goBack}>
      <Card style={styles.appCard}>
        <Image aria-hidden source={appIcon} style={styles.appIcon} />
        <View style={styles.appTitles}>
          <AppText variant="title">{t("about.appName")}</AppText>
          {version && <AppText variant="secondary">{t("about.version", { version })}</AppText>}
        </View>
        <LegalLinks />
      </Card>
      <SectionLabel>{t("about.creditsHeading")}</SectionLabel>
      <ListGroup>
        {LICENSED_ASSETS.map((asset) => {
          const title = t(`about.credits.${asset}.title`);
          return (
            <ListRow
              key={asset}
              title={title}
              subtitle={t(`about.credits.${asset}.subtitle`)}
              onPress={() => setOpenLicence({ title, text: licences[asset] })}
            />
          );
        })}
        <ListRow
          title={t("about.credits.corpus.title")}
          subtitle={t("about.credits.corpus.subtitle")}
        />
      </ListGroup>
      <SectionLabel>{t("about.librariesHeading")}</SectionLabel>
      <ListGroup>
        {licences.libraries.map(({ packageNames: [title = "", ...otherNames], text }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={otherNames.length > 0 ? otherNames.join(", ") : undefined}
            onPress={() => setOpenLicence({ title, text })}
          />
        ))}
      </ListGroup>
      {openLicence && (
        <Sheet title={openLicence.title} onClose={() => setOpenLicence(null)}>
          {/* Focusable, so that a hardware keyboard can scroll it. */}
          <View tabIndex={0}>
            <AppText variant="secondary" style={styles.licenceText}>
              {openLicence.text}
            </AppText>
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  appCard: { alignItems: "center", paddingTop: spacing.lg, paddingBottom: spacing.sm },
  appIcon: {
    width: 76,
    height: 76,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  appTitles: { alignItems: "center", marginTop: spacing.md },
  licenceText: { marginHorizontal: spacing.xs },
}));
