import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { haptics, showToast, type TouchableProps } from "@/components/ui";
import { useAccessGate } from "@/hooks/useAccessGate";
import type { Notation } from "@/hooks/useNotation";
import { usePlaybackStore } from "@/hooks/useStores";
import type { Chord } from "@/lib/theory";

type ChordActionOptions = {
  notation: Notation;
  /** True when the song's preview may be scrolled out of view, so an addition needs a toast. */
  isCompact: boolean;
  selectChord: (chord: Chord) => void;
  addChord: (chord: Chord, onAdded: () => void) => void;
};

const LONG_PRESS_DELAY_MS = 380;

/** Returns the handlers of a chord's button or wedge: a tap plays it, and a long press adds it. */
export function useChordActions({
  notation,
  isCompact,
  selectChord,
  addChord,
}: ChordActionOptions): (chord: Chord) => TouchableProps {
  const { t } = useTranslation("circle");
  const runIfAllowed = useAccessGate();
  const playChord = usePlaybackStore((state) => state.playChord);

  function soundChord(chord: Chord): void {
    selectChord(chord);
    playChord(chord);
  }

  function confirmAddition(chord: Chord): void {
    const { symbol, spokenSymbol } = notation.describeChord(chord);
    haptics.playAddition();
    soundChord(chord);
    if (isCompact) showToast(t("song.added", { chord: symbol }));
    else AccessibilityInfo.announceForAccessibility(t("song.added", { chord: spokenSymbol }));
  }

  return (chord) => {
    const handleLongPress = (): void => addChord(chord, () => confirmAddition(chord));
    return {
      onPress: () => runIfAllowed({ type: "playFromCircleOrScales" }, () => soundChord(chord)),
      onLongPress: handleLongPress,
      delayLongPress: LONG_PRESS_DELAY_MS,
      accessibilityHint: t("tapAction.playChordsHint"),
      accessibilityActions: [{ name: "longpress", label: t("addToSong") }],
      onAccessibilityAction: handleLongPress,
    };
  };
}
