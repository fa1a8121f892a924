import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmSheet, Notice, Sheet, TextField } from "@/components/ui";
import { useTuningsStore } from "@/hooks/useStores";
import { MAX_TUNING_NAME_LENGTH, type TuningDraft, validateTuningName } from "@/lib/instruments";

import { StringSteppers } from "./StringSteppers";

type TuningEditorSheetProps = {
  initialDraft: TuningDraft;
  onSaved: (tuningId: string) => void;
  /** Called when the user leaves without saving, or deletes the tuning. */
  onClose: () => void;
};

export function TuningEditorSheet({
  initialDraft,
  onSaved,
  onClose,
}: TuningEditorSheetProps): ReactElement {
  const { t } = useTranslation(["instruments", "common"]);
  const { customTunings, saveTuning, deleteTuning } = useTuningsStore((state) => state);
  const [draft, setDraft] = useState(initialDraft);
  const [status, setStatus] = useState<"editing" | "invalid" | "writing" | "failed">("editing");
  const [confirmation, setConfirmation] = useState<"discard" | "delete" | null>(null);
  const { id: tuningId } = initialDraft;
  const nameError = validateTuningName(draft, customTunings);
  const hasChanges =
    draft.name !== initialDraft.name || draft.strings.join() !== initialDraft.strings.join();

  function trackWrite(write: Promise<void>): void {
    setStatus("writing");
    write.catch(() => setStatus("failed"));
  }

  function saveDraft(): void {
    if (nameError) setStatus("invalid");
    else trackWrite(saveTuning(draft).then(onSaved));
  }

  if (confirmation === "discard") {
    return (
      <ConfirmSheet
        title={t("tunings.discardTitle")}
        message={t("tunings.discardMessage")}
        confirmLabel={t("tunings.discard")}
        cancelLabel={t("tunings.keepEditing")}
        isDestructive
        onConfirm={onClose}
        onClose={() => setConfirmation(null)}
      />
    );
  }

  if (confirmation === "delete" && tuningId !== null) {
    return (
      <ConfirmSheet
        title={t("tunings.deleteTitle", { name: initialDraft.name })}
        message={t("tunings.deleteMessage")}
        confirmLabel={t("common:delete")}
        isDestructive
        onConfirm={() => trackWrite(deleteTuning(tuningId).then(onClose))}
        onClose={() => setConfirmation(null)}
      />
    );
  }

  return (
    <Sheet
      title={t(tuningId === null ? "tunings.create" : "tunings.edit")}
      subtitle={t(`names.${draft.instrument}`)}
      hasUnsavedChanges={hasChanges}
      onClose={hasChanges ? () => setConfirmation("discard") : onClose}
    >
      <TextField
        label={t("tunings.name")}
        placeholder={t("tunings.namePlaceholder")}
        value={draft.name}
        onChangeText={(name) => setDraft((current) => ({ ...current, name }))}
        error={
          status === "invalid" && nameError
            ? t(`tunings.nameErrors.${nameError}`, { maxLength: MAX_TUNING_NAME_LENGTH })
            : null
        }
        autoCorrect={false}
        enterKeyHint="done"
      />
      <StringSteppers
        draft={draft}
        onChange={(strings) => setDraft((current) => ({ ...current, strings }))}
      />
      {status === "failed" && <Notice tone="error" message={t("tunings.saveFailed")} />}
      <Button label={t("common:save")} isLoading={status === "writing"} onPress={saveDraft} />
      {tuningId !== null && (
        <Button
          label={t("tunings.delete")}
          variant="danger"
          onPress={() => setConfirmation("delete")}
        />
      )}
    </Sheet>
  );
}
