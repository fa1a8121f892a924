import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Touchable } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import {
  getScaleTitle,
  type Scale,
  type ScaleRoot,
  spellScale,
  spellScaleRoot,
} from "@/lib/scales";
import { createThemedStyles, radii, spacing } from "@/themes";

const SEMITONES = Array.from({ length: 12 }, (_, semitones) => semitones);

type ScaleRowProps = {
  scale: Scale;
  root: ScaleRoot;
  /** The alias that the search matched. */
  alias: string | null;
  /** The rows of a section together draw one card. */
  isFirst: boolean;
  isLast: boolean;
  onPress: (scale: Scale) => void;
};

/** A scale's name and notes, beside a bar for each of the twelve semitones that it uses. */
export const ScaleRow = memo(function ScaleRow({
  scale,
  root,
  alias,
  isFirst,
  isLast,
  onPress,
}: ScaleRowProps): ReactElement {
  const { t } = useTranslation("scales");
  const styles = useStyles();
  const { formatNote, speakAccidentals } = useNoteNames();
  const notes = spellScale(scale, spellScaleRoot(scale, root));
  const noteNames = notes.map(({ name }) => formatNote(name));
  const title = getScaleTitle(scale);
  const aliasText = alias && t("alias", { alias });

  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        aria-label={speakAccidentals(
          [title, aliasText, noteNames.join(" ")].filter(Boolean).join(", "),
        )}
        onPress={() => onPress(scale)}
        style={[styles.row, !isFirst && styles.separated]}
      >
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          {aliasText && <AppText variant="secondary">{aliasText}</AppText>}
          <AppText variant="secondary">{noteNames.join("  ")}</AppText>
        </View>
        <View style={styles.pattern}>
          {SEMITONES.map((semitones) => (
            <View
              key={semitones}
              style={notes.some((note) => note.semitones === semitones) ? styles.bar : styles.gap}
            />
          ))}
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.gutter,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    borderCurve: "continuous",
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 10 },
  separated: { borderTopWidth: 1, borderColor: colors.border },
  texts: { flex: 1, gap: 1 },
  pattern: { flexDirection: "row", alignItems: "center", gap: 3 },
  bar: { width: 5, height: 16, borderRadius: 2.5, backgroundColor: colors.text },
  gap: { width: 5, height: 5, borderRadius: 2.5, backgroundColor: colors.border },
}));
