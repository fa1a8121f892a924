import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/ui";
import { CODE_LENGTH, extractCodeDigits } from "@/lib/sync";
import { createThemedStyles, radii, spacing, useTheme } from "@/themes";

type CodeFieldProps = { code: string; isInvalid: boolean; onChangeCode: (code: string) => void };

/** One cell for each digit, under a single transparent input that takes typing, paste and autofill. */
export function CodeField({ code, isInvalid, onChangeCode }: CodeFieldProps): ReactElement {
  const { t } = useTranslation("sync");
  const { isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string): void {
    // A whole code that is pasted or autofilled after some digits replaces them.
    const addedDigits = text.startsWith(code) ? extractCodeDigits(text.slice(code.length)) : "";
    const startsOver =
      addedDigits.length === CODE_LENGTH ||
      (isInvalid && addedDigits !== "" && code.length === CODE_LENGTH);
    onChangeCode(startsOver ? addedDigits : extractCodeDigits(text));
  }

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === code.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <AppText variant="detailTitle">{code.charAt(index)}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("signIn.codeLabel")}
        value={code}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={isDark ? "dark" : "light"}
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { width: "100%", maxWidth: 400, alignSelf: "center" },
  cells: { flexDirection: "row", gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.chip,
    borderCurve: "continuous",
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  activeCell: { borderColor: colors.text, backgroundColor: colors.surface },
  invalidCell: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  // iOS sends no touches to a view whose opacity is below 0.01. The 1-point text is at the leading
  // edge, so a tap puts the cursor after it.
  input: { opacity: 0.02, fontSize: 1, color: colors.fill },
}));
