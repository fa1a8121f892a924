import { truncateText } from "@/lib/song";

/** At four UTF-8 bytes a code point, the name stays under the file systems' 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

/** Characters that a file system or a file URI reserves, and invisible control characters. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%^`[\]{}\p{Cc}\p{Bidi_Control}]/gu;
/** A leading dot hides the file, and Windows drops a trailing dot or space. */
const EDGE_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/**
 * A name that is valid on phones and on desktop computers. `fallbackTitle` stands in for a title
 * with no usable character.
 * @example toFileName('AC/DC "live"', "pdf", "Song") // "AC DC live.pdf"
 */
export function toFileName(title: string, extension: string, fallbackTitle: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, " ").replace(/\s+/g, " ");
  const baseName = truncateText(safeTitle, MAX_BASE_NAME_LENGTH)
    .replace(EDGE_DOTS_AND_SPACES, "")
    .replace(WINDOWS_DEVICE_NAME, "$1_");
  return `${baseName || fallbackTitle}.${extension}`;
}
