import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SelectedKeyChip } from "@/components/SelectedKeyChip";
import { AppText, Card, Screen, Touchable, useContentWidth } from "@/components/ui";
import { THEORY_CARD_IDS } from "@/lib/theoryCards";
import type { TheoryStackParams } from "@/navigation/routes";
import { spacing } from "@/themes";

import { CardDrawing } from "./CardDrawing";

/** From this system font scale, a title's longest word no longer fits half a phone's width. */
const SINGLE_COLUMN_FONT_SCALE = 1.4;

export function TheoryHubScreen({
  navigation,
}: NativeStackScreenProps<TheoryStackParams, "TheoryHub">): ReactElement {
  const { t } = useTranslation("theory");
  const contentWidth = useContentWidth();
  const { fontScale } = useWindowDimensions();
  const cardWidth =
    fontScale >= SINGLE_COLUMN_FONT_SCALE
      ? contentWidth
      : Math.floor((contentWidth - spacing.md) / 2);

  return (
    <Screen title={t("title")} actions={<SelectedKeyChip />}>
      <View style={styles.grid}>
        {THEORY_CARD_IDS.map((cardId) => (
          <Touchable
            key={cardId}
            aria-label={`${t(`${cardId}.title`)}, ${t(`${cardId}.summary`)}`}
            onPress={() => navigation.navigate("TheoryCard", { cardId })}
            style={{ width: cardWidth }}
          >
            <Card style={styles.card}>
              <CardDrawing cardId={cardId} />
              <AppText variant="bodyStrong">{t(`${cardId}.title`)}</AppText>
              <AppText variant="secondary">{t(`${cardId}.summary`)}</AppText>
            </Card>
          </Touchable>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  card: { flexGrow: 1, gap: 2, padding: spacing.gutter - 2 },
});
