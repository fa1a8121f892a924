import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { spacing } from "@/themes";

type ChipRowProps = {
  children: ReactNode;
  /** Wraps onto more lines. By default the row scrolls sideways, through the screen's gutters. */
  wraps?: boolean;
};

export function ChipRow({ children, wraps = false }: ChipRowProps): ReactElement {
  if (wraps) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrolling}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  scrolling: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, alignItems: "center" },
});
