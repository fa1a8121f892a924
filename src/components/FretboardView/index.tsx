import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";

import { AppText, Touchable, useContentWidth } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import {
  type NeckPosition,
  listNeckPositions,
  spellOpenStrings,
  STRING_INSTRUMENTS,
  type StringInstrument,
} from "@/lib/instruments";
import { toPitchClass } from "@/lib/theory";
import { sizes } from "@/themes";

import { DiagramViewport } from "../DiagramViewport";
import { NoteMarker } from "../NoteMarker";
import { type DiagramProps, useMarkerProps } from "../NoteMarker/diagram";
import { useNoteLabels } from "../NoteMarker/useNoteLabels";
import { createFretboardGeometry } from "./geometry";
import { Neck } from "./Neck";

type FretboardViewProps = DiagramProps & {
  instrument: StringInstrument;
  strings: readonly number[];
  isLeftHanded: boolean;
};

/** A scale on a neck that opens at the nut: on the left, or on the right when left-handed. */
export function FretboardView(props: FretboardViewProps): ReactElement {
  const { instrument, strings, isLeftHanded } = props;
  const { notes, activeMidi, onPressNote, isCompact = false, expandedHeight } = props;
  const { t } = useTranslation("instruments");
  const { formatNote } = useNoteNames();
  const { speakScaleNote, speakScaleNotes } = useNoteLabels();
  const getMarkerProps = useMarkerProps(props);
  const [viewportWidth, setViewportWidth] = useState(useContentWidth());
  const { hasFrets, maxFret } = STRING_INSTRUMENTS[instrument];
  const stringCount = strings.length;
  const isScrollable = onPressNote !== undefined;

  const geometry = useMemo(
    () =>
      createFretboardGeometry({
        stringCount,
        maxFret,
        viewportWidth,
        isLeftHanded,
        isScrollable,
        isCompact,
        expandedHeight,
      }),
    [stringCount, maxFret, viewportWidth, isLeftHanded, isScrollable, isCompact, expandedHeight],
  );

  const notesByPitchClass = new Map(notes.map((note) => [note.pitchClass, note]));
  const positions = listNeckPositions(strings, [...notesByPitchClass.keys()], geometry.lastFret);
  // Of the positions that sound a pitch, the one nearest the nut is lit.
  const activePosition = positions.find(({ midi }) => midi === activeMidi);

  // Full screen on a phone shows every string and twelve frets, so a cell can be under a touch target.
  const cellSize = Math.min(geometry.fretWidth, geometry.stringSpacing);
  const hitSlop = Math.max(0, Math.ceil((sizes.touchTarget - cellSize) / 2));

  function getCellStyle(stringIndex: number, fret: number): ViewStyle {
    return {
      position: "absolute",
      left: geometry.getX(fret) - geometry.fretWidth / 2,
      top: geometry.getY(stringIndex) - geometry.stringSpacing / 2,
      width: geometry.fretWidth,
      height: geometry.stringSpacing,
      alignItems: "center",
      justifyContent: "center",
    };
  }

  function speakPosition({ stringIndex, fret }: NeckPosition): string {
    const stringNumber = stringCount - stringIndex;
    if (fret === 0) return t("diagram.openString", { stringNumber });
    return hasFrets
      ? t("diagram.fret", { stringNumber, fret })
      : t("diagram.semitones", { stringNumber, count: fret });
  }

  function renderMarker(position: NeckPosition): ReactElement | null {
    const { stringIndex, fret, midi } = position;
    const note = notesByPitchClass.get(toPitchClass(midi));
    if (!note) return null;
    const key = `${stringIndex} ${fret}`;
    const style = getCellStyle(stringIndex, fret);
    const marker = (
      <NoteMarker
        {...getMarkerProps(note, position === activePosition)}
        size={geometry.markerSize}
      />
    );
    return onPressNote ? (
      <Touchable
        key={key}
        aria-label={`${speakScaleNote(note)}, ${speakPosition(position)}`}
        aria-busy={position === activePosition}
        hitSlop={hitSlop}
        onPress={() => onPressNote(midi)}
        style={style}
      >
        {marker}
      </Touchable>
    ) : (
      <View key={key} style={style}>
        {marker}
      </View>
    );
  }

  return (
    <DiagramViewport
      aria-label={t("diagram.label", {
        instrument: t(`names.${instrument}`),
        notes: speakScaleNotes(notes),
      })}
      isInteractive={isScrollable}
      width={viewportWidth}
      onWidthChange={setViewportWidth}
      contentSize={{ width: geometry.width, height: geometry.height }}
      initialOffset={isLeftHanded ? Math.max(0, geometry.width - viewportWidth) : 0}
      focusX={activePosition ? geometry.getX(activePosition.fret) : null}
    >
      <Neck instrument={instrument} strings={strings} geometry={geometry} />
      {spellOpenStrings(strings).map(
        ({ name, midi }, stringIndex) =>
          !notesByPitchClass.has(toPitchClass(midi)) && (
            <View key={stringIndex} aria-hidden style={getCellStyle(stringIndex, 0)}>
              <AppText variant="secondary" allowFontScaling={false}>
                {formatNote(name)}
              </AppText>
            </View>
          ),
      )}
      {positions.map(renderMarker)}
    </DiagramViewport>
  );
}
