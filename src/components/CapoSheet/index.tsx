import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceGrid, Notice, SectionLabel, Sheet } from "@/components/ui";
import { useEditSong } from "@/hooks/useEditSong";
import { useTuning } from "@/hooks/useTuning";
import { hasChordShapes, suggestCapo } from "@/lib/instruments";
import { listSongChords, setCapoFret, type Song, SONG_LIMITS } from "@/lib/song";

import { SongShapes } from "./SongShapes";

const CAPO_FRETS = Array.from({ length: SONG_LIMITS.maxCapoFret + 1 }, (_, fret) => fret);

/** Sets the song's capo, suggests the one with the easiest shapes, and shows the shapes it gives. */
export function CapoSheet({ song, onClose }: { song: Song; onClose: () => void }): ReactElement {
  const { t } = useTranslation("instruments");
  const tuning = useTuning();
  const editSong = useEditSong(song.id);
  const { sections } = song;
  const chords = useMemo(() => listSongChords({ sections }), [sections]);
  const suggestedFret = useMemo(() => suggestCapo(chords, tuning), [chords, tuning]);

  function selectCapoFret(capoFret: number): void {
    if (capoFret !== song.capoFret) editSong((current) => setCapoFret(current, capoFret));
  }

  const suggestion =
    suggestedFret === 0
      ? { message: t("capo.suggestionNoCapo"), actionLabel: t("capo.remove") }
      : {
          message: t("capo.suggestion", { capoFret: suggestedFret }),
          actionLabel: t("capo.useSuggestion", { capoFret: suggestedFret }),
        };

  return (
    <Sheet title={t("capo.sheetTitle")} subtitle={t("capo.hint")} onClose={onClose}>
      <ChoiceGrid
        aria-label={t("capo.title")}
        columnCount={6}
        choices={CAPO_FRETS.map((capoFret) =>
          capoFret === 0
            ? { value: capoFret, label: t("capo.off"), spokenLabel: t("capo.noCapo") }
            : {
                value: capoFret,
                label: String(capoFret),
                spokenLabel: t("capo.fret", { capoFret }),
              },
        )}
        value={song.capoFret}
        onChange={selectCapoFret}
      />
      {chords.length === 0 && <Notice message={t("capo.noChords")} />}
      {chords.length > 0 && hasChordShapes(tuning.instrument) && (
        <>
          <Notice
            icon={Sparkles}
            message={suggestion.message}
            action={
              suggestedFret === song.capoFret
                ? undefined
                : { label: suggestion.actionLabel, onPress: () => selectCapoFret(suggestedFret) }
            }
          />
          <SectionLabel>{t("capo.shapes")}</SectionLabel>
          <SongShapes song={song} chords={chords} tuning={tuning} />
        </>
      )}
    </Sheet>
  );
}
