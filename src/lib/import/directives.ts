import { splitRepeatCount } from "./headings";
import type { ChartItem, FieldName } from "./types";

export type Directive = { name: string; value: string; source: string };

/** Custom directives, with which an exported chart reads the same under any settings. */
export const NOTE_NAMES_DIRECTIVE = "x_note_names";
export const SOUNDING_KEY_DIRECTIVE = "x_sounding_key";

const LONG_NAMES = new Map([
  ["t", "title"],
  ["c", "comment"],
  ["ci", "comment"],
  ["cb", "comment"],
  ["comment_italic", "comment"],
  ["comment_box", "comment"],
  ["highlight", "comment"],
  ["ns", "new_song"],
  ["soc", "start_of_chorus"],
  ["eoc", "end_of_chorus"],
  ["sov", "start_of_verse"],
  ["eov", "end_of_verse"],
  ["sob", "start_of_bridge"],
  ["eob", "end_of_bridge"],
  ["sop", "start_of_part"],
  ["eop", "end_of_part"],
  ["sog", "start_of_grid"],
  ["eog", "end_of_grid"],
  ["sot", "start_of_tab"],
  ["eot", "end_of_tab"],
]);

const FIELD_NAMES = new Map<string, FieldName>([
  ["title", "title"],
  ["key", "key"],
  [SOUNDING_KEY_DIRECTIVE, "soundingKey"],
  ["tempo", "tempo"],
  ["time", "time"],
  ["capo", "capo"],
]);

/** Environments whose name describes a layout and not a part of the song. */
const LAYOUT_ENVIRONMENTS = new Set(["grid", "grille", "textblock", "lyrics"]);

/** Parses `{name: value}`, `{name value}` and `{meta: name value}`. */
export function parseDirective(source: string): Directive | null {
  const [, writtenName, rest = ""] =
    /^\{ ?(?:meta[: ] ?)?([a-z_][\w-]*)(?![\w-])(.*)\}$/i.exec(source) ?? [];
  // iReal-style charts enclose repeated bars in braces.
  if (!writtenName || (/^[A-Z]/.test(writtenName) && /^[^:]*\|/.test(rest))) return null;
  const name = writtenName.toLowerCase();
  const value = rest.trim().replace(/^:/, "").trim();
  return { name: LONG_NAMES.get(name) ?? name, value, source };
}

export function declaresEnglishNoteNames(lines: readonly string[]): boolean {
  return lines.some((line) => {
    const directive = parseDirective(line);
    return directive?.name === NOTE_NAMES_DIRECTIVE && directive.value === "english";
  });
}

/** The label in `label="Verse 1"` or in a bare argument. Other attributes give no label. */
function readLabel(value: string): string {
  const attribute = /\blabel=(?:"([^"]*)"|'([^']*)')/.exec(value);
  if (attribute) return attribute[1] ?? attribute[2] ?? "";
  return /^\w+=/.test(value) ? "" : value.replace(/^"(.*)"$/, "$1");
}

export function readEnvironmentStart(environment: string, value: string): ChartItem {
  // A grid's bare argument starts with its shape: "1+4x4+1 Intro".
  const label = readLabel(environment === "grid" ? value.replace(/^\d[\dx+]*(?: |$)/, "") : value);
  if (label) return { type: "environmentStart", name: label, isLabelled: true };

  const words = environment.replaceAll("_", " ");
  const name = words.charAt(0).toUpperCase() + words.slice(1);
  const hasName = name !== "" && !LAYOUT_ENVIRONMENTS.has(environment);
  return { type: "environmentStart", name: hasName ? name : null, isLabelled: false };
}

/** Reads a directive that is neither a comment nor the start or end of an environment. */
export function readDirective({ name, value, source }: Directive): ChartItem[] {
  const fieldName = FIELD_NAMES.get(name);
  if (fieldName) return value === "" ? [] : [{ type: "field", name: fieldName, value }];
  if (name === NOTE_NAMES_DIRECTIVE) return [];

  if (name === "chorus") {
    const { name: label, repeatCount } = splitRepeatCount(readLabel(value));
    return [{ type: "sectionReference", name: "Chorus", repeatCount, label: label || undefined }];
  }
  if (name === "repeat" && value !== "")
    return [{ type: "sectionReference", ...splitRepeatCount(value) }];
  return [{ type: "notice", code: "skippedDirective", text: source }];
}
