import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/themes";

import { AppText } from "../AppText";

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="label" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginLeft: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.xs },
});
