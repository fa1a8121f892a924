import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";

import { SyncStatusLine } from "@/components/SyncStatusLine";
import {
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  useScreenContentStyle,
} from "@/components/ui";
import { useAccessGate } from "@/hooks/useAccessGate";
import { useSongsStore } from "@/hooks/useStores";
import { spacing, useTheme } from "@/themes";

import { LibraryNotices } from "./LibraryNotices";
import { NewSongSheet } from "./NewSongSheet";
import { NoSongs } from "./NoSongs";
import { SongActionSheet } from "./SongActionSheet";
import { type SongAction, SongCard } from "./SongCard";
import { useListedSongs } from "./useListedSongs";

export function SongListScreen(): ReactElement {
  const { t } = useTranslation("songs");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const runIfAllowed = useAccessGate();
  const contentStyle = useScreenContentStyle();
  const [query, setQuery] = useState("");
  const [isNewSongSheetOpen, setIsNewSongSheetOpen] = useState(false);
  const [request, setRequest] = useState<{ action: SongAction; songId: string } | null>(null);
  const { songs, hasSongs, now } = useListedSongs(query);
  const loadStatus = useSongsStore((state) => state.loadStatus);
  const requestedSong = useSongsStore((state) => request && state.songs[request.songId]);

  const handleAction = useCallback(
    (action: SongAction, songId: string) => {
      if (action === "open") navigation.navigate("SongEditor", { songId });
      else setRequest({ action, songId });
    },
    [navigation],
  );

  function startNewSong(): void {
    runIfAllowed({ type: "createSong" }, () => setIsNewSongSheetOpen(true));
  }

  const emptyState = hasSongs ? (
    <EmptyState
      icon={SearchX}
      title={t("noResults.title")}
      message={t("noResults.message", { query: query.trim() })}
      action={{ label: t("noResults.action"), onPress: () => setQuery("") }}
    />
  ) : (
    <NoSongs onCreate={startNewSong} />
  );

  return (
    <Screen
      title={t("title")}
      isScrollable={false}
      actions={
        <IconButton
          icon={Plus}
          variant="primary"
          aria-label={t("new.title")}
          onPress={startNewSong}
        />
      }
    >
      <FlatList
        data={songs}
        keyExtractor={(song) => song.id}
        renderItem={({ item }) => <SongCard song={item} now={now} onAction={handleAction} />}
        initialNumToRender={8}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // A container gap would also apply to the list's spacer views and shift its offsets.
        contentContainerStyle={[contentStyle, styles.list]}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            {hasSongs && (
              <SearchField placeholder={t("search")} value={query} onChangeText={setQuery} />
            )}
            <LibraryNotices />
          </>
        }
        ListEmptyComponent={loadStatus === "loaded" ? emptyState : null}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <>
            {loadStatus === "loading" && (
              <ActivityIndicator
                accessible
                accessibilityLabel={t("loading")}
                color={colors.secondaryText}
              />
            )}
            <SyncStatusLine />
          </>
        }
      />
      {isNewSongSheetOpen && <NewSongSheet onClose={() => setIsNewSongSheetOpen(false)} />}
      {request && requestedSong && (
        <SongActionSheet
          song={requestedSong}
          action={request.action}
          onAction={handleAction}
          onClose={() => setRequest(null)}
        />
      )}
    </Screen>
  );
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
