import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { useChipHeight } from "@/components/ChordChip";
import { createThemedStyles, radii, sizes, useTheme } from "@/themes";

/** The dashed outline of a chord chip, with a plus sign. */
export function EmptySlot({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const height = useChipHeight();
  return (
    <View style={[styles.slot, { height }, style]}>
      <Plus color={colors.secondaryText} size={sizes.icon} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slot: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.chip,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.strongBorder,
  },
}));
