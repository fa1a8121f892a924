import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText, haptics, TextField, Touchable } from "@/components/ui";
import { createThemedStyles, radii, sizes, spacing } from "@/themes";

/** The signs of a chart that a phone keyboard hides behind two or three taps. */
const SYMBOL_KEYS = [
  { name: "barLine", glyph: "|", text: " | " },
  { name: "sharp", glyph: "♯", text: "♯" },
  { name: "flat", glyph: "♭", text: "♭" },
  { name: "slash", glyph: "/", text: "/" },
  { name: "beat", glyph: "•", text: " . " },
  { name: "barRepeat", glyph: "%", text: " % " },
] as const;

/** The field scrolls beyond this share of the window, so that the preview stays in view. */
const FIELD_HEIGHT_RATIO = 0.2;

type Selection = { start: number; end: number };
type ChartFieldProps = { text: string; onChangeText: (text: string) => void; error: string | null };

export function ChartField({ text, onChangeText, error }: ChartFieldProps): ReactElement {
  const { t } = useTranslation("import");
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const selectionRef = useRef<Selection | null>(null);
  // Set only after an insertion: a permanently controlled selection makes the cursor jump.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  function insertSymbol(symbolText: string): void {
    haptics.playSelection();
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    const head = text.slice(0, start);
    const newHead = head + (/\S/.test(head.slice(-1)) ? symbolText : symbolText.trimStart());
    selectionRef.current = { start: newHead.length, end: newHead.length };
    setForcedSelection(selectionRef.current);
    onChangeText(newHead + text.slice(end));
  }

  return (
    <View style={styles.container}>
      <TextField
        label={t("fieldLabel")}
        isLabelHidden
        value={text}
        onChangeText={(typedText) => {
          setForcedSelection(undefined);
          onChangeText(typedText);
        }}
        selection={forcedSelection}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        placeholder={t("placeholder")}
        error={error}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        style={{ maxHeight: height * FIELD_HEIGHT_RATIO }}
      />
      <View style={styles.keys}>
        {SYMBOL_KEYS.map(({ name, glyph, text: symbolText }) => (
          <Touchable
            key={name}
            aria-label={t(`symbolKeys.${name}`)}
            onPress={() => insertSymbol(symbolText)}
            style={styles.key}
          >
            <AppText variant="chord">{glyph}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  keys: { flexDirection: "row", gap: spacing.xs },
  key: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.chip,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
}));
