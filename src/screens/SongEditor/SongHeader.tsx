import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SaveErrorNotice } from "@/components/SaveErrorNotice";
import { AppText, Chip, ChipRow, Notice, Touchable } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { getSongKey, type Song } from "@/lib/song";
import { sizes, spacing } from "@/themes";

import type { OpenEditorSheet } from "./editorSheet";

const LONG_TITLE_LENGTH = 36;

type SongHeaderProps = { song: Song; isEditable: boolean; onOpenSheet: OpenEditorSheet };

export function SongHeader({ song, isEditable, onOpenSheet }: SongHeaderProps): ReactElement {
  const { t } = useTranslation(["editor", "music"]);
  const navigation = useNavigation();
  const notation = useNotation(getSongKey(song), song.transposition);
  const transpositionLabel = notation.formatTransposition(song.transposition);
  const hasChords = song.sections.some((section) => section.chordSlots.length > 0);

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t("renameSong", { title: song.title })}
        onPress={() => onOpenSheet({ type: "title" })}
        style={styles.title}
      >
        <AppText variant={song.title.length > LONG_TITLE_LENGTH ? "title" : "detailTitle"}>
          {song.title}
        </AppText>
      </Touchable>
      <ChipRow wraps>
        <Chip
          prefix={t("music:key")}
          label={notation.fullKeyLabel}
          aria-label={`${t("music:key")} ${notation.speakAccidentals(notation.fullKeyLabel)}`}
          onPress={() => onOpenSheet({ type: "key" })}
        />
        <Chip
          prefix={t("bpm")}
          label={String(song.tempo)}
          onPress={() => onOpenSheet({ type: "tempo" })}
        />
        <Chip
          label={song.timeSignature}
          aria-label={t("meter.chipLabel", { timeSignature: song.timeSignature })}
          onPress={() => onOpenSheet({ type: "meter" })}
        />
        {song.capoFret > 0 && (
          <Chip
            prefix={t("capo")}
            label={String(song.capoFret)}
            onPress={() => onOpenSheet({ type: "capo" })}
          />
        )}
        <Chip
          label={transpositionLabel}
          aria-label={`${t("music:transposition")} ${notation.speakAccidentals(transpositionLabel)}`}
          onPress={() => onOpenSheet({ type: "transposition" })}
        />
      </ChipRow>
      <SaveErrorNotice />
      {!isEditable && (
        <Notice
          icon={Lock}
          message={t("readOnly")}
          action={{ label: t("unlock"), onPress: () => navigation.navigate("Paywall") }}
        />
      )}
      {isEditable && !hasChords && <Notice message={t("firstChordHint")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  title: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
