import type { ClipboardService } from "@/services/clipboard";

export function createFakeClipboard(text = ""): ClipboardService {
  return { readText: async () => text };
}
