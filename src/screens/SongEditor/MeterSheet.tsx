import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet, ListGroup, ListRow, Sheet } from "@/components/ui";
import { useEditSong } from "@/hooks/useEditSong";
import {
  changeTimeSignature,
  countOverfullBars,
  TIME_SIGNATURES,
  type TimeSignature,
} from "@/lib/song";

import type { SongSheetProps } from "./editorSheet";

export function MeterSheet({ song, onClose }: SongSheetProps): ReactElement {
  const { t } = useTranslation("editor");
  const editSong = useEditSong(song.id);
  const [unconfirmedMeter, setUnconfirmedMeter] = useState<TimeSignature | null>(null);

  function applyMeter(timeSignature: TimeSignature): void {
    onClose();
    editSong((current) => changeTimeSignature(current, timeSignature));
  }

  function selectMeter(timeSignature: TimeSignature): void {
    if (countOverfullBars(song, timeSignature) > 0) setUnconfirmedMeter(timeSignature);
    else applyMeter(timeSignature);
  }

  if (unconfirmedMeter) {
    const values = {
      timeSignature: unconfirmedMeter,
      count: countOverfullBars(song, unconfirmedMeter),
    };
    return (
      <ConfirmSheet
        title={t("meter.confirmTitle", { timeSignature: unconfirmedMeter })}
        message={t("meter.confirmMessage", values)}
        confirmLabel={t("meter.confirmAction")}
        onConfirm={() => applyMeter(unconfirmedMeter)}
        onClose={() => setUnconfirmedMeter(null)}
      />
    );
  }
  return (
    <Sheet title={t("meter.title")} onClose={onClose}>
      <ListGroup>
        {TIME_SIGNATURES.map((timeSignature) => (
          <ListRow
            key={timeSignature}
            title={timeSignature}
            subtitle={t(`meter.descriptions.${timeSignature}`)}
            isSelected={timeSignature === song.timeSignature}
            onPress={() => selectMeter(timeSignature)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
