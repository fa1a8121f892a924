import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";

import { RootSheet } from "@/components/RootSheet";
import {
  Chip,
  ChipRow,
  Screen,
  SearchField,
  SectionLabel,
  useContentInset,
  useScreenContentStyle,
} from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useScaleRoot } from "@/hooks/useScaleRoot";
import { useScaleViewStore, useSettingsStore } from "@/hooks/useStores";
import {
  getScale,
  parseQueryRoot,
  type Scale,
  type ScaleCategory,
  searchScales,
  spellScaleRoot,
  toScaleRoot,
} from "@/lib/scales";
import type { ScalesStackParams } from "@/navigation/routes";
import { spacing } from "@/themes";

import { NoResults } from "./NoResults";
import { ScaleRow } from "./ScaleRow";
import { buildSections, CATEGORIES_BY_LEVEL } from "./sections";

export function ScaleListScreen(): ReactElement {
  const { t } = useTranslation("scales");
  const navigation = useNavigation<NativeStackNavigationProp<ScalesStackParams>>();
  const { formatNote, speakNote } = useNoteNames();
  const level = useSettingsStore((state) => state.level);
  const noteNames = useSettingsStore((state) => state.noteNames);
  const selectRoot = useScaleViewStore((state) => state.selectRoot);
  const root = useScaleRoot();
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState<ScaleCategory | null>(null);
  const [isRootSheetOpen, setIsRootSheetOpen] = useState(false);
  const contentInset = useContentInset();
  const contentStyle = useScreenContentStyle();

  const matches = useMemo(() => searchScales(query), [query]);
  const sections = buildSections(
    matches.filter(({ scale }) => category === null || scale.category === category),
    level,
    query.trim() !== "",
  );
  // Each row spells a black-key root for its own scale; the chip follows the major scale.
  const majorScale = getScale("major");
  const rootName = spellScaleRoot(majorScale, root);

  const openScale = useCallback(
    ({ id }: Scale) => navigation.navigate("InstrumentView", { scaleId: id }),
    [navigation],
  );

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    const typedRoot = parseQueryRoot(nextQuery, noteNames);
    if (typedRoot && typedRoot !== parseQueryRoot(query, noteNames)) {
      selectRoot(toScaleRoot(typedRoot));
    }
  }

  return (
    <Screen
      title={t("title")}
      isScrollable={false}
      actions={
        <Chip
          prefix={t("root")}
          label={formatNote(rootName)}
          aria-label={`${t("root")} ${speakNote(rootName)}`}
          onPress={() => setIsRootSheetOpen(true)}
        />
      }
    >
      <View style={[styles.filters, { paddingHorizontal: contentInset }]}>
        <SearchField placeholder={t("search")} value={query} onChangeText={changeQuery} />
        <View role="radiogroup" aria-label={t("category")}>
          <ChipRow>
            {[null, ...CATEGORIES_BY_LEVEL[level]].map((value) => (
              <Chip
                key={value ?? "all"}
                label={value ? t(`categories.${value}`) : t("allCategories")}
                isSelected={value === category}
                onPress={() => setCategory(value)}
              />
            ))}
          </ChipRow>
        </View>
      </View>
      <SectionList
        // A new filter starts at the top of the list.
        key={`${category} ${query}`}
        sections={sections}
        keyExtractor={({ scale }) => scale.id}
        initialNumToRender={14}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentStyle, styles.list]}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionLabel>
              {section.category
                ? t(`categories.${section.category}`)
                : t("resultCount", { count: section.data.length })}
            </SectionLabel>
          </View>
        )}
        renderSectionFooter={() => <View style={styles.sectionFooter} />}
        renderItem={({ item, index, section }) => (
          <ScaleRow
            scale={item.scale}
            alias={item.alias}
            root={root}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onPress={openScale}
          />
        )}
        ListEmptyComponent={
          <NoResults
            query={query.trim()}
            category={category}
            unfilteredCount={matches.length}
            onClearCategory={() => setCategory(null)}
            onClearFilters={() => {
              setQuery("");
              setCategory(null);
            }}
          />
        }
      />
      {isRootSheetOpen && (
        <RootSheet scale={majorScale} onClose={() => setIsRootSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  list: { gap: 0 },
  sectionHeader: { paddingBottom: spacing.md },
  sectionFooter: { height: spacing.gutter },
});
