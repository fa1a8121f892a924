import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui";
import { spacing } from "@/themes";

import { SelectableCard, SelectionMark } from "../SelectableCard";

type OptionCardProps = {
  title: string;
  description: string;
  /** At the trailing edge, such as a price. */
  value?: string | null;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A full-width selectable card with a title over a description. */
export function OptionCard({
  title,
  description,
  value,
  ...cardProps
}: OptionCardProps): ReactElement {
  return (
    <SelectableCard
      {...cardProps}
      aria-label={[title, value, description].filter(Boolean).join(", ")}
      style={styles.card}
    >
      <SelectionMark isSelected={cardProps.isSelected} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
      {value && (
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {value}
        </AppText>
      )}
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
