import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { InstrumentDiagram } from "@/components/InstrumentDiagram";
import { ScaleLabelControl } from "@/components/ScaleLabelControl";
import { ScalePlayButton } from "@/components/ScalePlayButton";
import { AppText, IconButton, Screen, SectionLabel, useContentInset } from "@/components/ui";
import { useScalePlayer } from "@/hooks/useScalePlayer";
import { useSpelledScale } from "@/hooks/useSpelledScale";
import { useScaleViewStore } from "@/hooks/useStores";
import { useTuning } from "@/hooks/useTuning";
import { getStartMidi } from "@/lib/scales";
import { type Chord, getChordPitchClasses, isSameChord } from "@/lib/theory";
import type { ScalesStackParams } from "@/navigation/routes";
import { spacing } from "@/themes";

import { ScaleChords } from "./ScaleChords";
import { ScaleLegend } from "./ScaleLegend";
import { ScaleSettings } from "./ScaleSettings";

export function InstrumentViewScreen(): ReactElement {
  const { t } = useTranslation("scales");
  const navigation = useNavigation();
  const { scaleId } = useRoute<RouteProp<ScalesStackParams, "InstrumentView">>().params;
  const { scale, rootName, notes, title } = useSpelledScale(scaleId);
  const labelMode = useScaleViewStore((state) => state.labelMode);
  const tuning = useTuning();
  const player = useScalePlayer(notes);
  const contentInset = useContentInset();
  // The selection belongs to one spelling of one scale, and lapses when that changes.
  const [selection, setSelection] = useState<{ chord: Chord; notes: typeof notes } | null>(null);
  const selectedChord = selection?.notes === notes ? selection.chord : null;

  function toggleChord(chord: Chord): void {
    const isSelected = selectedChord !== null && isSameChord(chord, selectedChord);
    setSelection(isSelected ? null : { chord, notes });
    if (!isSelected) player.playChord(chord);
  }

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon={Maximize2}
            aria-label={t("expand")}
            onPress={() => navigation.navigate("InstrumentLandscape", { scaleId })}
          />
          <ScalePlayButton isPlaying={player.isPlaying} onPress={player.toggleRun} />
        </>
      }
    >
      <View style={styles.settings}>
        <ScaleSettings scale={scale} rootName={rootName} />
      </View>
      <View style={{ marginHorizontal: -contentInset }}>
        <InstrumentDiagram
          notes={notes}
          labelMode={labelMode}
          activeMidi={player.activeMidi}
          highlightedPitchClasses={selectedChord && getChordPitchClasses(selectedChord)}
          onPressNote={player.playNote}
        />
      </View>
      <ScaleLabelControl style={styles.labelControl} />
      <ScaleLegend
        notes={notes}
        labelMode={labelMode}
        activeMidi={player.activeMidi}
        onPressNote={(note) => player.playNote(getStartMidi(notes, tuning) + note.semitones)}
      />
      <ScaleChords notes={notes} selectedChord={selectedChord} onPressChord={toggleChord} />
      <SectionLabel>{t("otherNames")}</SectionLabel>
      <AppText style={styles.aliases}>{scale.aliases.join(", ")}</AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  settings: { marginTop: -spacing.xs },
  labelControl: { marginVertical: -spacing.xs },
  aliases: { marginHorizontal: spacing.xs },
});
