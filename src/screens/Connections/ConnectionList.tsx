import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, ListGroup, ListRow, SectionLabel } from "@/components/ui";
import type { Notation } from "@/hooks/useNotation";
import type { ChordConnection } from "@/lib/theory";
import { createThemedStyles, radii, spacing } from "@/themes";

import { usePatternTexts } from "./usePatternTexts";

type ConnectionListProps = {
  connections: readonly ChordConnection[];
  notation: Notation;
  onSelect: (connectionIndex: number) => void;
};

/** A summary row for each change of the section. */
export function ConnectionList({
  connections,
  notation,
  onSelect,
}: ConnectionListProps): ReactElement {
  const { t } = useTranslation("connections");
  const styles = useStyles();
  const getPatternTexts = usePatternTexts();

  return (
    <>
      <SectionLabel>{t("allChanges")}</SectionLabel>
      <ListGroup>
        {connections.map((connection, index) => {
          const from = notation.describeChord(connection.from.chord);
          const to = notation.describeChord(connection.to.chord);
          const patterns = getPatternTexts(connection);
          const sharedCount = connection.sharedNotes.length;
          const facts = [
            t(`rootMotions.${connection.rootSemitones}`),
            sharedCount > 0 ? t("sharedCount", { count: sharedCount }) : t("noSharedNotes"),
          ];
          const spokenTitle = t("change", { from: from.spokenSymbol, to: to.spokenSymbol });
          return (
            <ListRow
              key={index}
              title={t("change", { from: from.symbol, to: to.symbol })}
              subtitle={facts.join(" · ")}
              aria-label={[
                spokenTitle,
                ...patterns.map(({ spokenName }) => spokenName),
                ...facts,
              ].join(", ")}
              hasChevron={false}
              onPress={() => onSelect(index)}
              trailing={
                patterns.length > 0 && (
                  <View style={styles.patterns}>
                    {patterns.map(({ name }) => (
                      <View key={name} style={styles.pattern}>
                        <AppText variant="caption">{name}</AppText>
                      </View>
                    ))}
                  </View>
                )
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  patterns: { alignItems: "flex-end", gap: spacing.xs, paddingVertical: spacing.xs },
  pattern: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.smallChip,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
}));
