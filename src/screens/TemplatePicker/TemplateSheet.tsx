import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Chip, ChipRow, IconButton, Sheet } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { getSongKey, type Song } from "@/lib/song";
import { spacing } from "@/themes";

import { PreviewSection } from "./PreviewSection";
import { usePreviewPlayback } from "./usePreviewPlayback";

const PLAY_BUTTON_SIZE = 52;

type TemplateSheetProps = {
  song: Song;
  onChangeKey: () => void;
  onCreate: () => void;
  onClose: () => void;
};

export function TemplateSheet({
  song,
  onChangeKey,
  onCreate,
  onClose,
}: TemplateSheetProps): ReactElement {
  const { t } = useTranslation("templates");
  const { fullKeyLabel, describeChord, speakAccidentals } = useNotation(
    getSongKey(song),
    song.transposition,
  );
  const { isPlaying, togglePlayback } = usePreviewPlayback(song);

  const footer = (
    <View style={styles.footer}>
      <IconButton
        icon={isPlaying ? Square : Play}
        isFilled
        size={PLAY_BUTTON_SIZE}
        aria-label={t(isPlaying ? "stopListening" : "listen")}
        onPress={togglePlayback}
      />
      <Button label={t("create")} onPress={onCreate} style={styles.createButton} />
    </View>
  );

  return (
    <Sheet
      title={song.title}
      subtitle={t("timing", { timeSignature: song.timeSignature, tempo: song.tempo })}
      footer={footer}
      onClose={onClose}
    >
      <ChipRow wraps>
        <Chip
          prefix={t("key")}
          label={fullKeyLabel}
          aria-label={t("keyButton", { key: speakAccidentals(fullKeyLabel) })}
          onPress={onChangeKey}
        />
      </ChipRow>
      {song.sections.map((section) => (
        <PreviewSection key={section.id} section={section} describeChord={describeChord} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  createButton: { flex: 1 },
});
