import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceGrid, SegmentedControl, Sheet } from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import {
  getKeySignature,
  getParallelKey,
  isSameKey,
  type Key,
  listKeys,
  spellTonic,
  toConcertKey,
  toWrittenKey,
  type Transposition,
} from "@/lib/theory";

type KeySheetProps = {
  concertKey: Key;
  /** The sheet shows and takes written keys under this transposition. */
  transposition?: Transposition;
  /** Receives a concert key. A change of mode gives the parallel key. */
  onChange: (concertKey: Key) => void;
  onClose: () => void;
  /** Hides the mode control. */
  isModeFixed?: boolean;
  /** Content under the keys. */
  children?: ReactNode;
};

/** The written keys that `transposition` can reach, in chromatic order from C. */
function listWrittenKeys(concertKey: Key, transposition: Transposition): Key[] {
  return listKeys(concertKey.mode)
    .filter((key) => isSameKey(toWrittenKey(toConcertKey(key, transposition), transposition), key))
    .sort(
      (first, second) =>
        first.root - second.root || getKeySignature(second) - getKeySignature(first),
    );
}

export function KeySheet({
  concertKey,
  transposition = "concert",
  onChange,
  onClose,
  isModeFixed = false,
  children,
}: KeySheetProps): ReactElement {
  const { t } = useTranslation("music");
  const notation = useNotation(concertKey, transposition);
  const writtenKeys = listWrittenKeys(concertKey, transposition);

  function selectKey(index: number): void {
    const writtenKey = writtenKeys[index];
    if (writtenKey) onChange(toConcertKey(writtenKey, transposition));
  }

  return (
    <Sheet
      title={t("key")}
      subtitle={`${notation.fullKeyLabel} · ${notation.formatKeySignature(notation.writtenKey)}`}
      onClose={onClose}
    >
      {!isModeFixed && (
        <SegmentedControl
          aria-label={t("mode")}
          choices={[
            { value: "major", label: t("modeTitles.major") },
            { value: "minor", label: t("modeTitles.minor") },
          ]}
          value={concertKey.mode}
          onChange={(mode) => mode !== concertKey.mode && onChange(getParallelKey(concertKey))}
        />
      )}
      <ChoiceGrid
        aria-label={t("key")}
        columnCount={writtenKeys.length > 12 ? 5 : 4}
        choices={writtenKeys.map((key, index) => ({
          value: index,
          label: notation.formatNote(spellTonic(key)),
          spokenLabel: notation.speakKey(key),
        }))}
        value={writtenKeys.findIndex((key) => isSameKey(key, notation.writtenKey))}
        onChange={selectKey}
      />
      {children}
    </Sheet>
  );
}
