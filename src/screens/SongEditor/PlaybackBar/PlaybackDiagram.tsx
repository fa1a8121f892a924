import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ChordShapePreview } from "@/components/ChordShapePreview";
import { InstrumentDiagram } from "@/components/InstrumentDiagram";
import { MiniPiano } from "@/components/MiniPiano";
import { usePlaybackStore, useSettingsStore } from "@/hooks/useStores";
import { hasChordShapes } from "@/lib/instruments";
import { spellScaleWithChord } from "@/lib/scales";
import { getSongKey, type NoteEvent, type Song } from "@/lib/song";
import { type Chord, getChordPitchClasses, toPitchClass } from "@/lib/theory";
import { spacing } from "@/themes";

import { useSongScale } from "./useSongScale";

const LOWEST_BASS_MIDI = 36;
const LOWEST_VOICE_MIDI = 48;
const PIANO_HEIGHT = 56;
const COMPACT_PIANO_HEIGHT = 44;
/** In a narrower window, three octaves beside a chord shape leave no room for note names. */
const MIN_WIDTH_FOR_SHAPE_AND_BASS = 360;

type PlaybackDiagramProps = {
  song: Song;
  /** Null while no chord sounds. */
  event: NoteEvent | null;
  /** The sounding chord, or else the next one, so that the player can get their fingers ready. */
  shapeChord: Chord | undefined;
  isCompact: boolean;
  onPressShape: () => void;
};

/** The sounding notes on the mini piano or, with Show scale on, on the user's instrument. */
export function PlaybackDiagram({
  song,
  event,
  shapeChord,
  isCompact,
  onPressShape,
}: PlaybackDiagramProps): ReactElement {
  const { width } = useWindowDimensions();
  const isScaleShown = usePlaybackStore((state) => state.isScaleShown);
  const hasShapes = useSettingsStore((state) => hasChordShapes(state.instrument));
  const { scale } = useSongScale(song);
  const key = getSongKey(song);

  if (isScaleShown) {
    return (
      <InstrumentDiagram
        isCompact
        notes={spellScaleWithChord(scale, key, event?.chord ?? null)}
        highlightedPitchClasses={
          event && [...getChordPitchClasses(event.chord), toPitchClass(event.voicing.bass)]
        }
      />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.piano}>
        <MiniPiano
          notes={event ? [event.voicing.bass, ...event.voicing.notes] : []}
          chord={event?.chord}
          concertKey={key}
          lowestMidi={
            hasShapes && width < MIN_WIDTH_FOR_SHAPE_AND_BASS ? LOWEST_VOICE_MIDI : LOWEST_BASS_MIDI
          }
          height={isCompact ? COMPACT_PIANO_HEIGHT : PIANO_HEIGHT}
        />
      </View>
      {hasShapes && shapeChord && (
        <View style={styles.shape}>
          <ChordShapePreview chord={shapeChord} song={song} onPress={onPressShape} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  piano: { flex: 1 },
  // Fixed, so that the piano keeps its width as the captions change.
  shape: { width: 92 },
});
