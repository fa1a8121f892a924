export type ClipboardService = {
  /** Resolves to "" where the clipboard holds no text or the user denies access to it. */
  readText(): Promise<string>;
};
