import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { KeyCircle, type Wedge } from "@/components/KeyCircle";
import { KeySheet } from "@/components/KeySheet";
import { MiniPiano } from "@/components/MiniPiano";
import {
  AppText,
  Chip,
  ChipRow,
  haptics,
  IconButton,
  Screen,
  SegmentedControl,
  type TouchableProps,
} from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { useCurrentTransposition, useOpenSong } from "@/hooks/useOpenSong";
import { useSelectionStore, useSettingsStore } from "@/hooks/useStores";
import { getSongKey, listSongChords } from "@/lib/song";
import {
  type ChordSize,
  getParallelKey,
  isSameChord,
  isSameKey,
  type Key,
  voiceChord,
} from "@/lib/theory";
import { spacing } from "@/themes";

import { ChordButtonRow } from "./ChordButtonRow";
import { CircleOptionsSheet } from "./CircleOptionsSheet";
import { NoSongHint, OpenSongPreview } from "./OpenSongPreview";
import {
  buildArrows,
  buildOverlayContent,
  type Overlay,
  OVERLAYS_BY_LEVEL,
} from "./overlayContent";
import { TranspositionBadge } from "./TranspositionBadge";
import { useChordActions } from "./useChordActions";
import { useChordAdditions } from "./useChordAdditions";
import { useChordSelection } from "./useChordSelection";
import { useCircleLayout } from "./useCircleLayout";
import { useSongPreview } from "./useSongPreview";

const TAP_ACTIONS = ["pickKey", "playChords"] as const;

export function CircleScreen(): ReactElement {
  const { t } = useTranslation("circle");
  const key = useSelectionStore((state) => state.key);
  const selectKey = useSelectionStore((state) => state.selectKey);
  const level = useSettingsStore((state) => state.level);
  const song = useOpenSong();
  const transposition = useCurrentTransposition();
  const notation = useNotation(key, transposition);
  const { circleSize, pianoHeight, isCompact } = useCircleLayout();

  const [tapAction, setTapAction] = useState<(typeof TAP_ACTIONS)[number]>("pickKey");
  const [overlay, setOverlay] = useState<Overlay>("inKey");
  const [chordSize, setChordSize] = useState<ChordSize>("triad");
  const [openSheet, setOpenSheet] = useState<"key" | "options" | null>(null);
  const { selectedChord, selectChord } = useChordSelection(key);
  const { addChord, undoableChord, undoAddition } = useChordAdditions(song);
  const { isPlaying, soundingEvent, togglePlayback } = useSongPreview(song);
  const getChordProps = useChordActions({
    notation,
    isCompact,
    selectChord,
    addChord: (chord, onAdded) => addChord(chord, key, onAdded),
  });

  const songChords = song ? listSongChords(song) : [];
  // The song's chords predict nothing about another key.
  const previousChords = song && isSameKey(getSongKey(song), key) ? songChords : [];
  const content = buildOverlayContent(overlay, {
    key,
    transposition,
    chordSize,
    songChords,
    previousChords,
    notation,
    t,
  });
  const { buttons, marks, initialChord = buttons[0]?.chord } = content;
  const activeChord = soundingEvent?.chord ?? selectedChord ?? initialChord ?? null;
  const voicing = soundingEvent?.voicing ?? (activeChord && voiceChord(activeChord, null));
  const explanation =
    overlay === "path" && songChords.length === 0
      ? t("overlays.path.empty")
      : t(`overlays.${overlay}.${level}`, {
          parallelKey: notation.formatKey(getParallelKey(notation.writtenKey)),
        });

  function pickKey(pickedKey: Key): void {
    selectChord(null);
    selectKey(pickedKey);
  }

  function getWedgeProps({ chord, key: wedgeKey }: Wedge): TouchableProps {
    if (tapAction === "playChords" || !wedgeKey) return getChordProps(chord);
    return {
      ...getChordProps(chord),
      accessibilityHint: t("tapAction.pickKeyHint"),
      onPress() {
        haptics.playSelection();
        pickKey(wedgeKey);
      },
    };
  }

  return (
    <Screen
      title={t("title")}
      actions={
        <SegmentedControl
          aria-label={t("tapAction.name")}
          choices={TAP_ACTIONS.map((value) => ({ value, label: t(`tapAction.${value}`) }))}
          value={tapAction}
          onChange={setTapAction}
          style={styles.tapAction}
        />
      }
    >
      <View style={styles.column}>
        <View>
          <KeyCircle
            size={circleSize}
            concertKey={key}
            transposition={transposition}
            marks={marks}
            activeChord={activeChord}
            arrows={buildArrows(content, activeChord)}
            getWedgeProps={getWedgeProps}
            onPressCenter={() => setOpenSheet("key")}
            onRotate={selectKey}
          />
          {transposition !== "concert" && (
            <TranspositionBadge transposition={transposition} notation={notation} />
          )}
          <View style={styles.optionsButton}>
            <IconButton
              icon={SlidersHorizontal}
              aria-label={t("options.title")}
              onPress={() => setOpenSheet("options")}
            />
          </View>
        </View>
        <View role="radiogroup" aria-label={t("overlays.name")} style={styles.overlays}>
          <ChipRow>
            {OVERLAYS_BY_LEVEL[level].map((choice) => (
              <Chip
                key={choice}
                label={t(`overlays.${choice}.name`)}
                isSelected={choice === overlay}
                onPress={() => {
                  selectChord(null);
                  setOverlay(choice);
                }}
              />
            ))}
          </ChipRow>
        </View>
        <ChordButtonRow
          buttons={buttons.map(({ chord, label }) => ({
            label,
            isActive: activeChord !== null && isSameChord(chord, activeChord),
            ...getChordProps(chord),
          }))}
        />
        <AppText variant="secondary" aria-live="polite" isCentered>
          {explanation}
        </AppText>
        <MiniPiano
          notes={voicing?.notes ?? []}
          concertKey={key}
          chord={activeChord}
          height={pianoHeight}
        />
        {song ? (
          <OpenSongPreview
            song={song}
            selectedKey={key}
            addedChord={undoableChord}
            isPlaying={isPlaying}
            onTogglePlayback={togglePlayback}
            onUndo={undoAddition}
          />
        ) : (
          <NoSongHint />
        )}
      </View>

      {openSheet === "key" && (
        <KeySheet
          concertKey={key}
          transposition={transposition}
          onChange={pickKey}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "options" && (
        <CircleOptionsSheet
          concertKey={key}
          isSpellingEditable={transposition === "concert"}
          chordSize={chordSize}
          onChangeKey={selectKey}
          onChangeChordSize={(size) => {
            selectChord(null);
            setChordSize(size);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tapAction: { width: 184 },
  column: { gap: spacing.sm, marginTop: -spacing.xs },
  optionsButton: { position: "absolute", top: 0, right: 0 },
  overlays: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
