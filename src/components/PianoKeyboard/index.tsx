import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useContentWidth } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { getDefaultTuning, getOctave } from "@/lib/instruments";
import { getStartMidi, spellRootName } from "@/lib/scales";
import { toPitchClass } from "@/lib/theory";
import { createThemedStyles, sizes, spacing, useTheme } from "@/themes";

import { DiagramViewport } from "../DiagramViewport";
import { NoteMarker } from "../NoteMarker";
import { type DiagramProps, useMarkerProps } from "../NoteMarker/diagram";
import { useNoteLabels } from "../NoteMarker/useNoteLabels";
import { createKeyboardGeometry, type KeyFrame } from "./geometry";

const PIANO = getDefaultTuning("piano");
/** Keeps the corners of a colour-blind shape inside a black key. */
const BLACK_KEY_SHAPE_SCALE = 0.84;

/** A scale on a keyboard that opens at the root's middle octave. Every key can be played. */
export function PianoKeyboard(props: DiagramProps): ReactElement {
  const { notes, activeMidi, onPressNote, isCompact = false, expandedHeight } = props;
  const { t } = useTranslation("instruments");
  const { isDark, usesShapes } = useTheme();
  const styles = useStyles();
  const { speakNote } = useNoteNames();
  const { speakScaleNote, speakScaleNotes } = useNoteLabels();
  const getMarkerProps = useMarkerProps(props);
  const [viewportWidth, setViewportWidth] = useState(useContentWidth());
  const { width, height, markerSize, keys, initialOffset } = createKeyboardGeometry({
    startMidi: getStartMidi(notes, PIANO),
    viewportWidth,
    isScrollable: onPressNote !== undefined,
    isCompact,
    expandedHeight,
  });
  const activeKey = keys.find(({ midi }) => midi === activeMidi);

  function renderKey(key: KeyFrame): ReactElement {
    const { midi, isBlack } = key;
    const pitchClass = toPitchClass(midi);
    const note = notes.find((candidate) => candidate.pitchClass === pitchClass);
    // A black key's touch target is wider than the key.
    const targetWidth = Math.max(key.width, sizes.touchTarget);
    const targetStyle = [
      styles.target,
      isBlack && styles.blackTarget,
      { left: key.left + (key.width - targetWidth) / 2, width: targetWidth, height: key.height },
    ];
    const renderFace = (isPressed: boolean): ReactElement => (
      <View
        style={[
          styles.key,
          isBlack ? styles.blackKey : styles.whiteKey,
          isPressed && styles.pressedKey,
          { width: key.width },
        ]}
      >
        {note && (
          <NoteMarker
            {...getMarkerProps(note, key === activeKey)}
            size={isBlack && usesShapes ? markerSize * BLACK_KEY_SHAPE_SCALE : markerSize}

            isInverted={isBlack !== isDark}
          />
        )}
      </View>
    );
    if (!onPressNote) {
      return (
        <View key={midi} style={targetStyle}>
          {renderFace(false)}
        </View>
      );
    }

    const spokenNote = note
      ? speakScaleNote(note)
      : t("diagram.outsideScale", { note: speakNote(spellRootName(pitchClass, "sharp")) });
    return (
      <Pressable
        key={midi}
        role="button"
        aria-label={t("diagram.key", { note: spokenNote, octave: getOctave(midi) })}
        aria-busy={key === activeKey}
        onPress={() => onPressNote(midi)}
        style={targetStyle}
      >
        {({ pressed }) => renderFace(pressed)}
      </Pressable>
    );
  }

  return (
    <DiagramViewport
      aria-label={t("diagram.label", {
        instrument: t("names.piano"),
        notes: speakScaleNotes(notes),
      })}
      isInteractive={onPressNote !== undefined}
      width={viewportWidth}
      onWidthChange={setViewportWidth}
      contentSize={{ width, height }}
      initialOffset={initialOffset}
      focusX={activeKey ? activeKey.left + activeKey.width / 2 : null}
    >
      {keys.map(renderKey)}
    </DiagramViewport>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { position: "absolute", top: 0, alignItems: "center" },
  blackTarget: { zIndex: 1 },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    borderBottomLeftRadius: 7,
    borderBottomRightRadius: 7,
  },
  whiteKey: {
    paddingBottom: spacing.md,
    borderWidth: 0.5,
    borderColor: colors.keyBorder,
    backgroundColor: colors.whiteKey,
  },
  blackKey: { paddingBottom: spacing.sm, backgroundColor: colors.blackKey },
  pressedKey: { backgroundColor: colors.keyBorder },
}));
