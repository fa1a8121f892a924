import FileMusic from "lucide-react-native/icons/file-music";
import FileText from "lucide-react-native/icons/file-text";
import KeyboardMusic from "lucide-react-native/icons/keyboard-music";

import type { Icon } from "@/components/ui";

export const EXPORT_FORMATS = ["pdf", "midi", "chordChart"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const FORMAT_DETAILS: Record<
  ExportFormat,
  { icon: Icon; extension: string; mimeType: string }
> = {
  pdf: { icon: FileMusic, extension: "pdf", mimeType: "application/pdf" },
  midi: { icon: KeyboardMusic, extension: "mid", mimeType: "audio/midi" },
  // A phone opens .txt without a ChordPro app, so the recipient can copy the chart and paste it.
  chordChart: { icon: FileText, extension: "txt", mimeType: "text/plain" },
};
