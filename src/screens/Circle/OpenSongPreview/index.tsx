import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Play from "lucide-react-native/icons/play";
import Pointer from "lucide-react-native/icons/pointer";
import Square from "lucide-react-native/icons/square";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Card, IconButton, Touchable } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { getSongKey, listSongChords, type Song } from "@/lib/song";
import { type Chord, isSameKey, type Key } from "@/lib/theory";
import { sizes, spacing, useTheme } from "@/themes";

import { LastChords } from "./LastChords";
import { MoveSongButton } from "./MoveSongButton";

type OpenSongPreviewProps = {
  song: Song;
  /** The circle's concert key. */
  selectedKey: Key;
  /** The chord that was just added, and that `onUndo` removes. */
  addedChord: Chord | null;
  isPlaying: boolean;
  onTogglePlayback: () => void;
  onUndo: () => void;
};

const MAX_SHOWN_CHORD_COUNT = 12;
const SPOKEN_CHORD_COUNT = 4;

/** The song that a long press adds to: its last chords, playback, undo and the way to its editor. */
export function OpenSongPreview({
  song,
  selectedKey,
  addedChord,
  isPlaying,
  onTogglePlayback,
  onUndo,
}: OpenSongPreviewProps): ReactElement {
  const { t } = useTranslation("circle");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const songKey = getSongKey(song);
  const { describeChord } = useNotation(songKey, song.transposition);
  const labels = listSongChords(song).slice(-MAX_SHOWN_CHORD_COUNT).map(describeChord);
  const spokenChords = labels.slice(-SPOKEN_CHORD_COUNT).map(({ spokenSymbol }) => spokenSymbol);
  const addedLabel = addedChord && describeChord(addedChord);
  const isInOtherKey = !isSameKey(songKey, selectedKey);
  const hasChords = labels.length > 0;

  return (
    <Card style={styles.card}>
      <IconButton
        icon={isPlaying ? Square : Play}
        variant="primary"
        isFilled
        aria-label={t(isPlaying ? "song.stop" : "song.play", { title: song.title })}
        disabled={!hasChords}
        onPress={onTogglePlayback}
      />
      <Touchable
        aria-label={t(hasChords ? "song.openWithChords" : "song.open", {
          title: song.title,
          chords: spokenChords.join(", "),
        })}
        onPress={() => navigation.navigate("SongEditor", { songId: song.id })}
        style={styles.song}
      >
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <View style={styles.link}>
              <AppText variant="control" numberOfLines={1} style={styles.title}>
                {song.title}
              </AppText>
              <View>
                <ChevronRight color={colors.secondaryText} size={sizes.smallIcon} />
              </View>
            </View>
            {hasChords && !isInOtherKey && (
              <AppText variant="secondary" numberOfLines={1}>
                {addedLabel ? t("song.added", { chord: addedLabel.symbol }) : t("song.shortHint")}
              </AppText>
            )}
          </View>
          {hasChords ? (
            <LastChords labels={labels} />
          ) : (
            <AppText variant="secondary">{t("song.hint")}</AppText>
          )}
        </View>
      </Touchable>
      {addedLabel && (
        <IconButton
          icon={Undo2}
          aria-label={t("song.undo", { chord: addedLabel.spokenSymbol })}
          onPress={onUndo}
        />
      )}
      {isInOtherKey && <MoveSongButton song={song} concertKey={selectedKey} />}
    </Card>
  );
}

/** Stands where `OpenSongPreview` will be once the first chord has started a song. */
export function NoSongHint(): ReactElement {
  const { t } = useTranslation("circle");
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={[styles.hintIcon, { backgroundColor: colors.fill }]}>
        <Pointer color={colors.text} size={sizes.icon} />
      </View>
      <View style={styles.texts}>
        <AppText variant="control">{t("song.noSongTitle")}</AppText>
        <AppText variant="secondary">{t("song.hint")}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 66,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.sm,
  },
  song: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexBasis: 110,
    flexDirection: "row",
    alignItems: "center",
  },
  texts: { flex: 1, gap: 3 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xs,
    paddingRight: spacing.xs,
  },
  link: { flexGrow: 1, flexBasis: 120, flexDirection: "row", alignItems: "center" },
  title: { flexShrink: 1 },
  hintIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: sizes.touchTarget / 2,
  },
});
