import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, showToast } from "@/components/ui";
import { useServices } from "@/hooks/useStores";
import { isChartTooLong } from "@/lib/import";

import { useErrorMessage } from "./useErrorMessage";

export function PasteButton({ onPaste }: { onPaste: (text: string) => void }): ReactElement {
  const { t } = useTranslation("import");
  const { clipboard } = useServices();
  const getErrorMessage = useErrorMessage();

  async function pasteText(): Promise<void> {
    const text = await clipboard.readText();
    if (isChartTooLong(text)) showToast(getErrorMessage("textTooLong"));
    else if (text.trim() === "") showToast(t("clipboardEmpty"));
    else onPaste(text);
  }

  return (
    <Button
      label={t("paste")}
      icon={ClipboardPaste}
      variant="outline"
      size="small"
      onPress={pasteText}
    />
  );
}
