import Ellipsis from "lucide-react-native/icons/ellipsis";
import Trash from "lucide-react-native/icons/trash-2";
import { memo, type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { ChordTagRow } from "@/components/ChordTag";
import { AppText, Card, IconButton, Touchable } from "@/components/ui";
import { useIsAllowed } from "@/hooks/useAccessGate";
import { useNotation } from "@/hooks/useNotation";
import { useSongsStore } from "@/hooks/useStores";
import { getSongKey, listSongChords, type Song } from "@/lib/song";
import { createThemedStyles, radii, sizes, spacing, useTheme } from "@/themes";

import { formatEditTime } from "./formatEditTime";

const PREVIEW_CHORD_COUNT = 8;

export type SongAction = "open" | "menu" | "rename" | "delete";

type SongCardProps = {
  song: Song;
  now: number;
  onAction: (action: SongAction, songId: string) => void;
};

export const SongCard = memo(function SongCard({
  song,
  now,
  onAction,
}: SongCardProps): ReactElement {
  const { t } = useTranslation("songs");
  const { colors } = useTheme();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const notation = useNotation(getSongKey(song), song.transposition);
  const isEditable = useIsAllowed({ type: "editSong", songId: song.id });
  const isRefused = useSongsStore((state) => state.refusedSongIds.includes(song.id));

  const labels = listSongChords(song)
    .map(notation.describeChord)
    .filter((label, index, allLabels) => label !== allLabels[index - 1])
    .slice(0, PREVIEW_CHORD_COUNT);
  const details = [
    notation.fullKeyLabel,
    song.timeSignature,
    formatEditTime(song.updatedAt, now, t),
  ];
  if (!isEditable) details.push(t("readOnly"));
  const warnings = [
    ...(song.conflictSourceSongId ? (["conflict"] as const) : []),
    ...(isRefused ? (["refused"] as const) : []),
  ];
  const spokenDetails = [...details, ...warnings.map((warning) => t(`${warning}.badge`))];

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={64}
      renderRightActions={() => (
        <View aria-hidden style={styles.deleteAction}>
          <Trash color={colors.danger} size={sizes.largeIcon} />
        </View>
      )}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onAction("delete", song.id);
      }}
    >
      <Card style={styles.card}>
        <Touchable
          aria-label={`${song.title}, ${notation.speakAccidentals(spokenDetails.join(", "))}`}
          onPress={() => onAction("open", song.id)}
          onLongPress={() => onAction("menu", song.id)}
          style={styles.content}
        >
          <View style={styles.titles}>
            <AppText variant="heading" numberOfLines={2}>
              {song.title}
            </AppText>
            <AppText variant="secondary">{details.join(" · ")}</AppText>
          </View>
          {labels.length > 0 ? (
            <ChordTagRow labels={labels} />
          ) : (
            <AppText variant="secondary">{t("noChords")}</AppText>
          )}
          {warnings.map((warning) => (
            <View key={warning} style={styles.warning}>
              <AppText variant="label" color={colors.text}>
                {t(`${warning}.badge`)}
              </AppText>
              <AppText variant="secondary">{t(`${warning}.explanation`)}</AppText>
            </View>
          ))}
        </Touchable>
        <View style={styles.menuButton}>
          <IconButton
            icon={Ellipsis}
            variant="plain"
            aria-label={t("actionsFor", { title: song.title })}
            onPress={() => onAction("menu", song.id)}
          />
        </View>
      </Card>
    </Swipeable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: 14 },
  titles: { gap: 3, paddingRight: spacing.xl },
  menuButton: { position: "absolute", top: spacing.sm, right: spacing.xs },
  warning: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.smallChip,
    backgroundColor: colors.fill,
  },
  deleteAction: {
    width: 88,
    marginLeft: spacing.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    borderCurve: "continuous",
    backgroundColor: colors.dangerTint,
  },
}));
