import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/themes";

import { AppText } from "../AppText";

type SectionLabelProps = {
  children: string;
  /** Follows the label and keeps its case, since "Am" and "AM" are different chords. */
  symbol?: string;
};

export function SectionLabel({ children, symbol }: SectionLabelProps): ReactElement {
  return (
    <AppText variant="label" role="heading" style={styles.label}>
      {children}
      {symbol && (
        <AppText variant="label" style={styles.symbol}>
          {` ${symbol}`}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  symbol: { textTransform: "none" },
  label: { marginLeft: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.xs },
});
