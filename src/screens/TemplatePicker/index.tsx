import { useFocusEffect } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { Fragment, type ReactElement, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { KeySheet } from "@/components/KeySheet";
import { Chip, ChipRow, Screen, SectionLabel } from "@/components/ui";
import { type Genre, GENRES, type Template } from "@/data/templates";
import { useAccessGate } from "@/hooks/useAccessGate";
import { useCreateSong } from "@/hooks/useCreateSong";
import { useNotation } from "@/hooks/useNotation";
import { useSettingsStore, useStores } from "@/hooks/useStores";
import { getSongKey, type Song, toSongDraft } from "@/lib/song";
import { spellTonic } from "@/lib/theory";
import type { RootStackParams } from "@/navigation/routes";

import { TemplateCard } from "./TemplateCard";
import { TemplateSheet } from "./TemplateSheet";
import { useTemplateSongs } from "./useTemplateSongs";

type TemplatePickerProps = NativeStackScreenProps<RootStackParams, "TemplatePicker">;

export function TemplatePickerScreen({ navigation }: TemplatePickerProps): ReactElement {
  const { t } = useTranslation("templates");
  const { playback, selection } = useStores();
  const requestAction = useAccessGate();
  const createSong = useCreateSong();
  const transposition = useSettingsStore((state) => state.defaultTransposition);
  const [key, setKey] = useState(selection.getState().key);
  const [genreFilter, setGenreFilter] = useState<Genre | "all">("all");
  const [openTemplate, setOpenTemplate] = useState<Template | null>(null);
  const [isKeySheetOpen, setIsKeySheetOpen] = useState(false);
  const templateSongs = useTemplateSongs(key, transposition);
  const openSong = templateSongs.find(({ template }) => template === openTemplate)?.song;
  const { writtenKey, formatNote, speakNote } = useNotation(key, transposition);

  useFocusEffect(useCallback(() => () => playback.getState().stop(), [playback]));

  useEffect(() => {
    const { songId, updateSong } = playback.getState();
    const playingSong = templateSongs.find(({ song }) => song.id === songId)?.song;
    if (playingSong) updateSong(playingSong);
  }, [playback, templateSongs]);

  function selectGenre(genre: Genre | "all"): void {
    // The filter may hide the card that holds the Stop button.
    playback.getState().stop();
    setGenreFilter(genre);
  }

  function createFromTemplate(song: Song): void {
    requestAction({ type: "createSong" }, () => {
      navigation.replace("SongEditor", { songId: createSong(toSongDraft(song)).id });
    });
  }

  const keyChip = (
    <Chip
      prefix={t("key")}
      label={formatNote(spellTonic(writtenKey))}
      aria-label={t("keyButton", { key: speakNote(spellTonic(writtenKey)) })}
      onPress={() => setIsKeySheetOpen(true)}
    />
  );

  return (
    <Screen title={t("title")} onBack={navigation.goBack} actions={keyChip}>
      <ChipRow>
        {(["all", ...GENRES] as const).map((genre) => (
          <Chip
            key={genre}
            label={t(`genres.${genre}`)}
            isSelected={genre === genreFilter}
            onPress={() => selectGenre(genre)}
          />
        ))}
      </ChipRow>
      {(genreFilter === "all" ? GENRES : [genreFilter]).map((genre) => (
        <Fragment key={genre}>
          {genreFilter === "all" && <SectionLabel>{t(`genres.${genre}`)}</SectionLabel>}
          {templateSongs
            .filter(({ template }) => template.genre === genre)
            .map(({ template, song }) => (
              <TemplateCard
                key={template.id}
                template={template}
                song={song}
                onPress={() => setOpenTemplate(template)}
              />
            ))}
        </Fragment>
      ))}
      {openSong && !isKeySheetOpen && (
        <TemplateSheet
          song={openSong}
          onChangeKey={() => setIsKeySheetOpen(true)}
          onCreate={() => createFromTemplate(openSong)}
          onClose={() => setOpenTemplate(null)}
        />
      )}
      {isKeySheetOpen && (
        <KeySheet
          concertKey={openSong ? getSongKey(openSong) : key}
          transposition={transposition}
          isModeFixed
          onChange={(chosenKey) => {
            setKey(chosenKey);
            setIsKeySheetOpen(false);
          }}
          onClose={() => setIsKeySheetOpen(false)}
        />
      )}
    </Screen>
  );
}
