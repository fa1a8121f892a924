import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordShapeRow } from "@/components/ChordShapeRow";
import { ChordSuggestionRow } from "@/components/ChordSuggestionRow";
import { MiniPiano } from "@/components/MiniPiano";
import { Button, Chip, ChipRow, IconButton, SectionLabel, Sheet } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { getSongKey } from "@/lib/song";
import { type Chord, spellChordBass, spellChordRoot, toWrittenChord } from "@/lib/theory";

import type { BarSheetProps } from "../BarMenuSheet";
import type { OpenEditorSheet } from "../editorSheet";
import { BarStrip } from "./BarStrip";
import { ChordSheetHeader } from "./ChordSheetHeader";
import { DiatonicChords } from "./DiatonicChords";
import { NoteGrid } from "./NoteGrid";
import { QualityGrid } from "./QualityGrid";
import { useChordEditing } from "./useChordEditing";

export function ChordSheet(props: BarSheetProps & { onOpenSheet: OpenEditorSheet }): ReactElement {
  const { song, section, position, onOpenSheet, onClose } = props;
  const { t } = useTranslation(["editor", "common"]);
  const key = getSongKey(song);
  const notation = useNotation(key, song.transposition);
  const [isBassSheetOpen, setIsBassSheetOpen] = useState(false);
  const editing = useChordEditing(props);
  const { chord, selectChord } = editing;
  const previousChord = editing.previousChords.at(-1);
  // In an empty slot, a root or a quality alone starts from the tonic chord.
  const baseChord: Chord = chord ?? { root: key.root, quality: "maj", bass: null };
  const writtenChord = toWrittenChord(baseChord, song.transposition);
  const bassName =
    spellChordBass(writtenChord, notation.writtenKey) ??
    spellChordRoot(writtenChord, notation.writtenKey);

  const footer = (
    <View style={styles.footer}>
      <View style={styles.footerChips}>
        <ChipRow wraps>
          <Chip
            prefix={t("chord.bass")}
            label={notation.formatNote(bassName)}
            disabled={!chord}
            onPress={() => setIsBassSheetOpen(true)}
          />
          <Chip label={t("chord.split")} disabled={!chord} onPress={editing.splitBar} />
        </ChipRow>
      </View>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        aria-label={t("bar.actions")}
        onPress={() => onOpenSheet({ type: "barMenu", position })}
      />
      <Button label={t("common:done")} size="small" onPress={onClose} />
    </View>
  );

  return (
    <>
      <Sheet
        title={t("chord.title")}
        header={<ChordSheetHeader {...editing} label={chord && notation.describeChord(chord)} />}
        footer={footer}
        isFullHeight
        onClose={onClose}
      >
        <BarStrip section={section} barIndex={position.barIndex} notation={notation} />
        <MiniPiano notes={editing.notes} concertKey={key} chord={chord} height={46} />
        <DiatonicChords song={song} chord={chord} onSelect={selectChord} />
        <SectionLabel symbol={previousChord && notation.describeChord(previousChord).symbol}>
          {t(previousChord ? "chord.suggestedAfter" : "chord.suggestedFirst")}
        </SectionLabel>
        <ChordSuggestionRow
          selectedChord={chord}
          previousChords={editing.previousChords}
          concertKey={key}
          transposition={song.transposition}
          onSelect={selectChord}
        />
        <SectionLabel>{t("chord.root")}</SectionLabel>
        <NoteGrid
          aria-label={t("chord.root")}
          song={song}
          value={chord?.root ?? null}
          buildChord={(root) => ({ root, quality: baseChord.quality, bass: null })}
          onSelect={selectChord}
        />
        <SectionLabel>{t("chord.quality")}</SectionLabel>
        <QualityGrid
          value={chord?.quality ?? null}
          onChange={(quality) => selectChord({ ...baseChord, quality })}
        />
        {chord && <ChordShapeRow chord={chord} song={song} />}
      </Sheet>
      {isBassSheetOpen && (
        <Sheet
          title={t("chord.bassTitle")}
          subtitle={t("chord.bassHint")}
          onClose={() => setIsBassSheetOpen(false)}
        >
          <NoteGrid
            aria-label={t("chord.bassTitle")}
            song={song}
            value={baseChord.bass ?? baseChord.root}
            buildChord={(bass) => ({ ...baseChord, bass: bass === baseChord.root ? null : bass })}
            onSelect={(slashChord) => {
              setIsBassSheetOpen(false);
              selectChord(slashChord);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center" },
  footerChips: { flex: 1 },
});
