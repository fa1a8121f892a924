import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SelectedKeyChip } from "@/components/SelectedKeyChip";
import { AppText, Card, Screen, Touchable, useContentWidth } from "@/components/ui";
import { THEORY_CARD_IDS, type TheoryCardId } from "@/lib/theoryCards";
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
  const columnWidth = Math.floor((contentWidth - spacing.md) / 2);

  function renderCard(cardId: TheoryCardId, index: number): ReactElement {
    const hasLargeText = fontScale >= SINGLE_COLUMN_FONT_SCALE;
    // The last of an odd number of cards spans both columns, with its text beside its drawing.
    const isSpanning = !hasLargeText && index % 2 === 0 && index === THEORY_CARD_IDS.length - 1;
    return (
      <Touchable
        key={cardId}
        onPress={() => navigation.navigate("TheoryCard", { cardId })}
        style={{ width: hasLargeText || isSpanning ? contentWidth : columnWidth }}
      >
        <Card style={[styles.card, isSpanning && styles.spanningCard]}>
          <View style={isSpanning && styles.half}>
            <CardDrawing cardId={cardId} />
          </View>
          <View style={[styles.texts, isSpanning && styles.half]}>
            <AppText variant="bodyStrong">{t(`${cardId}.title`)}</AppText>
            <AppText variant="secondary">{t(`${cardId}.summary`)}</AppText>
          </View>
        </Card>
      </Touchable>
    );
  }

  return (
    <Screen title={t("title")} actions={<SelectedKeyChip />}>
      <View style={styles.grid}>{THEORY_CARD_IDS.map(renderCard)}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  card: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter - 2 },
  spanningCard: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  half: { flex: 1 },
  texts: { gap: 2 },
});
