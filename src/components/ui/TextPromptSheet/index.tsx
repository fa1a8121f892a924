import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { countCodePoints } from "@/lib/song";

import { Chip } from "../Chip";
import { ChipRow } from "../ChipRow";
import { Sheet } from "../Sheet";
import { SheetButtons } from "../SheetButtons";
import { TextField } from "../TextField";

type TextPromptSheetProps = {
  title: string;
  label: string;
  initialValue: string;
  /** In code points. */
  maxLength: number;
  /** One-tap answers under the field. */
  suggestions?: readonly string[];
  /** Blank text cannot be saved. */
  isRequired?: boolean;
  /** Receives the trimmed text. */
  onSubmit: (text: string) => void;
  onClose: () => void;
};

/** Edits one line of text. Dismissing the sheet saves, so typed text is never lost. */
export function TextPromptSheet({
  title,
  label,
  initialValue,
  maxLength,
  suggestions,
  isRequired = false,
  onSubmit,
  onClose,
}: TextPromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const isTooLong = countCodePoints(text.trim()) > maxLength;
  const isMissing = isRequired && text.trim() === "";

  function submitText(submittedText: string): void {
    onClose();
    if (submittedText !== initialValue) onSubmit(submittedText.trim());
  }

  function submitTypedText(): void {
    if (isMissing) onClose();
    else if (!isTooLong) submitText(text);
  }

  return (
    <Sheet title={title} onClose={submitTypedText} hasUnsavedChanges={isTooLong}>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTypedText}
        error={isTooLong ? t("textTooLong", { maxLength }) : null}
        enterKeyHint="done"
        autoFocus={!suggestions}
        selectTextOnFocus
      />
      {suggestions && (
        <ChipRow wraps>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => submitText(suggestion)} />
          ))}
        </ChipRow>
      )}
      <SheetButtons
        canSave={!isTooLong && !isMissing}
        onCancel={onClose}
        onSave={submitTypedText}
      />
    </Sheet>
  );
}
