import { useNavigation } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { FlatList } from "react-native";

import { useChipScale } from "@/components/ChordChip";
import { MissingSong } from "@/components/MissingSong";
import { Screen, useContentInset, useContentWidth } from "@/components/ui";
import { useAccessGate, useIsAllowed } from "@/hooks/useAccessGate";
import { useNotation } from "@/hooks/useNotation";
import { useSongsStore } from "@/hooks/useStores";
import { getSongKey, type Song } from "@/lib/song";
import type { RootStackParams } from "@/navigation/routes";
import { spacing } from "@/themes";

import { EditorActions } from "./EditorActions";
import { createRowBuilder } from "./editorRows";
import type { EditorSheet } from "./editorSheet";
import { EditorSheets } from "./EditorSheets";
import { PlaybackBar } from "./PlaybackBar";
import { SectionRow } from "./SectionRow";
import { SongFooter } from "./SongFooter";
import { SongHeader } from "./SongHeader";
import { useFollowPlayback } from "./useFollowPlayback";
import { useSelectSong } from "./useSelectSong";

export function SongEditorScreen({
  route,
}: NativeStackScreenProps<RootStackParams, "SongEditor">): ReactElement {
  const song = useSongsStore((state) => state.songs[route.params.songId]);
  return song ? <SongEditor key={song.id} song={song} /> : <MissingSong />;
}

function SongEditor({ song }: { song: Song }): ReactElement {
  const navigation = useNavigation();
  const songId = song.id;
  const runIfAllowed = useAccessGate();
  const isEditable = useIsAllowed({ type: "editSong", songId });
  useSelectSong(song);
  const notation = useNotation(getSongKey(song), song.transposition);
  const rowWidth = useContentWidth();
  const chipScale = useChipScale();
  const contentInset = useContentInset();
  const [sheet, setSheet] = useState<EditorSheet | null>(null);

  const buildRows = useMemo(
    () => createRowBuilder({ notation, rowWidth, chipScale, isEditable }),
    [notation, rowWidth, chipScale, isEditable],
  );
  const rows = useMemo(() => buildRows(song.sections), [buildRows, song.sections]);
  const followingListProps = useFollowPlayback(songId, rows);

  const openSheet = useCallback(
    (nextSheet: EditorSheet) => {
      const showSheet = (): void => setSheet(nextSheet);
      // The menus also offer playback, which a read-only song allows.
      if (nextSheet.type === "barMenu" || nextSheet.type === "sectionMenu") showSheet();
      else if (nextSheet.type === "export") runIfAllowed({ type: "export" }, showSheet);
      else runIfAllowed({ type: "editSong", songId }, showSheet);
    },
    [runIfAllowed, songId],
  );

  return (
    <Screen
      isScrollable={false}
      onBack={navigation.goBack}
      actions={<EditorActions songId={songId} onExport={() => openSheet({ type: "export" })} />}
    >
      <FlatList
        {...followingListProps}
        data={rows}
        renderItem={({ item }) => <SectionRow row={item} onOpenSheet={openSheet} />}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={{ paddingHorizontal: contentInset, paddingBottom: spacing.lg }}
        ListHeaderComponent={
          <SongHeader song={song} isEditable={isEditable} onOpenSheet={openSheet} />
        }
        ListFooterComponent={<SongFooter song={song} onOpenSheet={openSheet} />}
      />
      <PlaybackBar song={song} />
      {sheet && (
        <EditorSheets
          song={song}
          sheet={sheet}
          onOpenSheet={openSheet}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
