import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing, useTheme } from "@/themes";

import { AppText } from "../AppText";
import type { Icon } from "../icon";
import { Touchable } from "../Touchable";

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: Icon;
  /** The current value, at the trailing edge. */
  value?: string;
  /** A control or drawing at the trailing edge. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** When given, the row is one choice of several and shows a check mark. */
  isSelected?: boolean;
  /** By default a pressable row with no selection and no `trailing` has a chevron. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
};

export function ListRow({
  title,
  subtitle,
  icon: RowIcon,
  value,
  trailing,
  onPress,
  isSelected,
  hasChevron = onPress !== undefined && isSelected === undefined && !trailing,
  isDestructive = false,
  disabled,
  "aria-label": accessibilityLabel = [title, value, subtitle].filter(Boolean).join(", "),
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const titleColor = isDestructive ? colors.danger : colors.text;
  const content = (
    <>
      {RowIcon && <RowIcon color={titleColor} size={sizes.icon} />}
      <View style={styles.wrappingContent}>
        <View style={[styles.titles, subtitle !== undefined && styles.wrappingTitles]}>
          <AppText variant={isSelected ? "bodyStrong" : "body"} color={titleColor}>
            {title}
          </AppText>
          {subtitle && <AppText variant="secondary">{subtitle}</AppText>}
        </View>
        {value && (
          <AppText color={colors.secondaryText} style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {isSelected && <Check color={colors.text} size={sizes.icon} />}
      {hasChevron && (
        <View style={styles.chevron}>
          <ChevronRight color={colors.secondaryText} size={18} />
        </View>
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  // The value moves below the title when large text leaves no room for both.
  wrappingContent: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, gap: 1, paddingVertical: spacing.xs },
  wrappingTitles: { flexBasis: "40%", paddingVertical: 6 },
  value: { flexShrink: 1 },
  trailing: { marginLeft: -spacing.xs },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
