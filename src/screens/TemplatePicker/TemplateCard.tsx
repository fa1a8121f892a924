import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordTagRow } from "@/components/ChordTag";
import { AppText, Card, IconButton, Touchable } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { getSongKey, listSongChords } from "@/lib/song";
import { listDistinctChords } from "@/lib/theory";
import { sizes, spacing } from "@/themes";

import { usePreviewPlayback } from "./usePreviewPlayback";
import type { TemplateSong } from "./useTemplateSongs";

const MAX_TAG_COUNT = 8;

export function TemplateCard({
  template,
  song,
  onPress,
}: TemplateSong & { onPress: () => void }): ReactElement {
  const { t } = useTranslation("templates");
  const { keyLabel, describeChord, speakAccidentals } = useNotation(
    getSongKey(song),
    song.transposition,
  );
  const { isPlaying, togglePlayback } = usePreviewPlayback(song);
  const summary = t("summary", {
    key: keyLabel,
    timeSignature: song.timeSignature,
    tempo: song.tempo,
  });
  const description = t(`templates.${template.id}.description`);
  const labels = listDistinctChords(listSongChords(song))
    .slice(0, MAX_TAG_COUNT)
    .map(describeChord);
  const spokenChords = labels.map(({ spokenSymbol }) => spokenSymbol);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[song.title, speakAccidentals(summary), ...spokenChords, description].join(
          ", ",
        )}
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.titles}>
          <AppText variant="heading">{song.title}</AppText>
          <AppText variant="secondary">{summary}</AppText>
        </View>
        <ChordTagRow labels={labels} />
        <AppText variant="secondary">{description}</AppText>
      </Touchable>
      <View style={styles.playButton}>
        <IconButton
          icon={isPlaying ? Square : Play}
          isFilled
          variant={isPlaying ? "primary" : "glass"}
          aria-label={t(isPlaying ? "stop" : "play", { name: song.title })}
          onPress={togglePlayback}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: spacing.sm + 2, padding: spacing.gutter },
  titles: { gap: 2, paddingRight: sizes.touchTarget + spacing.sm },
  playButton: { position: "absolute", top: spacing.gutter - 2, right: spacing.gutter - 2 },
});
