import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Chip,
  ChipRow,
  ChoiceGrid,
  ListGroup,
  SectionLabel,
  SegmentedControl,
  Sheet,
  SwitchRow,
} from "@/components/ui";
import { useEditSong } from "@/hooks/useEditSong";
import { useNoteNames } from "@/hooks/useNoteNames";
import { usePlaybackStore } from "@/hooks/useStores";
import { SONG_SCALE_TYPES } from "@/lib/scales";
import { getSongKey, PLAYBACK_PATTERNS, setPlaybackPattern, type Song } from "@/lib/song";
import { spellTonic } from "@/lib/theory";

import { useSongScale } from "./useSongScale";

const SPEED_PERCENTS = [50, 60, 70, 80, 90, 100];

type PracticeSheetProps = { song: Song; onClose: () => void };

function LoopRangeChips({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation("playback");
  const loopSectionId = usePlaybackStore((state) => state.loopSectionId);
  const setPracticeOptions = usePlaybackStore((state) => state.setPracticeOptions);
  const ranges = [{ id: null, name: t("wholeSong") }, ...song.sections];
  return (
    <View role="radiogroup" aria-label={t("practice.loop")}>
      <ChipRow>
        {ranges.map(({ id, name }) => (
          <Chip
            key={id ?? "song"}
            label={name}
            isSelected={id === loopSectionId}
            onPress={() => setPracticeOptions({ loopSectionId: id })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** Memoised, because its parent renders on every chord. Only the pattern edits the song. */
export const PracticeSheet = memo(function PracticeSheet({
  song,
  onClose,
}: PracticeSheetProps): ReactElement {
  const { t } = useTranslation("playback");
  const { formatNote } = useNoteNames();
  const { scale, scaleType } = useSongScale(song);
  const editSong = useEditSong(song.id);
  const speedPercent = usePlaybackStore((state) => state.speedPercent);
  const hasMetronome = usePlaybackStore((state) => state.hasMetronome);
  const hasCountIn = usePlaybackStore((state) => state.hasCountIn);
  const isScaleShown = usePlaybackStore((state) => state.isScaleShown);
  const setPracticeOptions = usePlaybackStore((state) => state.setPracticeOptions);

  return (
    <Sheet title={t("practice.title")} onClose={onClose}>
      <SectionLabel>
        {t("practice.speedWithTempo", { tempo: Math.round((song.tempo * speedPercent) / 100) })}
      </SectionLabel>
      <ChoiceGrid
        aria-label={t("practice.speed")}
        choices={SPEED_PERCENTS.map((percent) => ({
          value: percent,
          label: t("speedPercent", { percent }),
        }))}
        value={speedPercent}
        onChange={(percent) => setPracticeOptions({ speedPercent: percent })}
        columnCount={SPEED_PERCENTS.length}
      />

      {song.sections.length > 1 && (
        <>
          <SectionLabel>{t("practice.loop")}</SectionLabel>
          <LoopRangeChips song={song} />
        </>
      )}

      <SectionLabel>{t("practice.pattern")}</SectionLabel>
      <SegmentedControl
        aria-label={t("practice.pattern")}
        choices={PLAYBACK_PATTERNS.map((pattern) => ({
          value: pattern,
          label: t(`practice.patterns.${pattern}`),
        }))}
        value={song.playbackPattern}
        onChange={(pattern) => editSong((current) => setPlaybackPattern(current, pattern))}
      />

      <ListGroup>
        <SwitchRow
          title={t("practice.metronome")}
          isOn={hasMetronome}
          onChange={(isOn) => setPracticeOptions({ hasMetronome: isOn })}
        />
        <SwitchRow
          title={t("countIn")}
          subtitle={t("practice.countInHint")}
          isOn={hasCountIn}
          onChange={(isOn) => setPracticeOptions({ hasCountIn: isOn })}
        />
        <SwitchRow
          title={t("practice.showScale")}
          subtitle={t("practice.showScaleHint", {
            root: formatNote(spellTonic(getSongKey(song))),
            scale: scale.name,
          })}
          isOn={isScaleShown}
          onChange={(isOn) => setPracticeOptions({ isScaleShown: isOn })}
        />
      </ListGroup>
      {isScaleShown && (
        <SegmentedControl
          aria-label={t("practice.scale")}
          choices={SONG_SCALE_TYPES.map((type) => ({
            value: type,
            label: t(`practice.scaleTypes.${type === "diatonic" ? song.mode : type}`),
          }))}
          value={scaleType}
          onChange={(type) => setPracticeOptions({ scaleType: type })}
        />
      )}
    </Sheet>
  );
});
