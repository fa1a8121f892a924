import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import {
  createThemedStyles,
  fonts,
  maxFontScales,
  radii,
  sizes,
  spacing,
  useTheme,
} from "@/themes";

import { IconButton } from "../IconButton";

type SearchFieldProps = {
  /** Also the field's accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Search color={colors.secondaryText} size={18} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon={CircleX}
          variant="plain"
          aria-label={t("clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
