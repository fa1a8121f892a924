import { getStringAsync } from "expo-clipboard";

import type { ClipboardService } from "../clipboard";

export const phoneClipboard: ClipboardService = {
  readText: () => getStringAsync().catch(() => ""),
};
