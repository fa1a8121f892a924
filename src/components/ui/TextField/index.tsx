import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { createThemedStyles, fonts, maxFontScales, radii, spacing, useTheme } from "@/themes";

import { AppText } from "../AppText";
import { useAnnouncement } from "../useAnnouncement";

type TextFieldProps = Omit<TextInputProps, "value" | "onChangeText"> & {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  /** Filters typed text. Filter here and not in `onChangeText`, or the field keeps the raw text. */
  sanitize?: (text: string) => string;
  error?: string | null;
  hint?: string;
};

export function TextField({
  label,
  isLabelHidden = false,
  value,
  onChangeText,
  sanitize,
  error,
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  const inputRef = useRef<Pick<TextInput, "focus"> | null | undefined>(null);
  useAnnouncement(error);

  // iOS applies `selectTextOnFocus` to a `focus()` call, but not to `autoFocus`.
  const selectsOnMount = inputProps.autoFocus && inputProps.selectTextOnFocus;
  useEffect(() => {
    if (selectsOnMount) inputRef.current?.focus();
  }, [selectsOnMount]);

  // A sheet's portal delivers `value` one render late, which would move the native cursor.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(typedText: string): void {
    const nextText = sanitize ? sanitize(typedText) : typedText;
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden style={styles.note}>
          {label}
        </AppText>
      )}
      <Input
        ref={(input: typeof inputRef.current) => {
          inputRef.current = input;
        }}
        aria-label={label}
        value={text}
        onChangeText={handleChangeText}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={maxFontScales.body}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <AppText variant="secondary" role="alert" color={colors.danger} style={styles.note}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" style={styles.note}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  note: { marginHorizontal: spacing.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.chip,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: "solid",
    backgroundColor: colors.fill,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 132, textAlignVertical: "top" },
  invalid: { borderColor: colors.danger },
}));
