import type { NoteNameSystem } from "@/lib/theory";

import { getLineKind } from "./lineKind";
import { tokeniseChordLine } from "./tokenise";
import type { ChartItem } from "./types";

const MAX_HEADING_LENGTH = 60;

const SECTION_WORDS =
  "intro(?:duction)?|verse|(?:pre|post)[- ]?(?:chorus|refrain)|chorus|refrain|bridge|outro|" +
  "interlude|instrumental|solo|break(?:down)?|hook|tag|ending|coda|vamp|turnaround|riff|link|" +
  "middle (?:8|eight)|section|part|strophe|vers|zwischenspiel|couplet|pont|verso|coro|estribillo|puente";
const QUALIFIER =
  "final|last|first|second|third|guitar|piano|bass|sax|half|double|\\d(?:st|nd|rd|th|\\.)";
const SECTION_NAME = `(?:(?:${QUALIFIER}) )?(?:${SECTION_WORDS})(?: ?\\d{1,2}[a-d]?| (?:one|two|three|four))?`;

/** "Verse 2", "Part B", "Intro/Verse", "Chorus (softly)" */
const SECTION_NAME_PATTERN = new RegExp(
  `^${SECTION_NAME}(?: [A-D]| [IV]{1,3})?(?: ?[/&+] ?${SECTION_NAME})?(?: \\([^()]*\\))?$`,
  "i",
);
const SECTION_WORD_PATTERN = new RegExp(`\\b(?:${SECTION_WORDS})\\b`, "i");
const LEADING_NAME_PATTERN = new RegExp(`^(${SECTION_NAME})(?: [-–—])? (.+)$`, "i");
/** A label as "[Intro]", "(Intro)", "Intro:" or "*A", then the rest of the line. */
const LABELLED_LINE_PATTERN =
  /^(?:\[([^[\]]{1,40})\]:?|\(([^()]{1,40})\):?|([^:|[\]]{1,40}):(?!\|)|\*([A-D])\b) ?(.+)$/;
/** " x2", " (2x)", ", 2 times" */
const REPEAT_SUFFIX_PATTERN =
  /[ ,-]{0,3}[([]?(?:[x×] ?(\d{1,2})|\b(\d{1,2}) ?(?:[x×]|times))[)\]]?:?$/i;

/** Splits "Chorus (x2)" into the name and the count. */
export function splitRepeatCount(text: string): { name: string; repeatCount: number } {
  const match = REPEAT_SUFFIX_PATTERN.exec(text);
  if (!match) return { name: text, repeatCount: 1 };
  return { name: text.slice(0, match.index), repeatCount: Number(match[1] ?? match[2]) || 1 };
}

function isChordLine(text: string, noteNames: NoteNameSystem): boolean {
  return getLineKind(tokeniseChordLine(text, noteNames)) !== "lyrics";
}

/** The section name in "Verse 2", "**Chorus**", "[Big finish]" or "German:". */
function readSectionName(text: string, noteNames: NoteNameSystem): string | null {
  const name = text.replace(/^[[(<*_=~\s-]+|[\]>*_=~:.\s-]+$/g, "").replace(/^([^(]*)\)$/, "$1");
  if (SECTION_NAME_PATTERN.test(name)) return name;
  if (/^(?:\*[A-D]|[A-H]\d?:)$/.test(text)) return name;
  if (name === "" || /[[\]|]/.test(name)) return null;

  const hasSectionWord = SECTION_WORD_PATTERN.test(name);
  if (/^\[[^*].*\]:?$/.test(text))
    return hasSectionWord || !isChordLine(name, noteNames) ? name : null;
  const isShortLabel = hasSectionWord ? name.split(" ").length <= 4 : /^\S+(?: \d+)?$/.test(name);
  return text.endsWith(":") && isShortLabel ? name : null;
}

/** Reads a line that holds only a heading, or an instruction such as "Repeat chorus". */
export function readHeading(line: string, noteNames: NoteNameSystem): ChartItem | null {
  if (line.length > MAX_HEADING_LENGTH) return null;
  // The count stands after the brackets or inside them: "[Chorus] x2", "[Chorus x2]".
  const outer = splitRepeatCount(line.replace(/^(\[.+) ([x×] ?\d+|\d+ ?[x×])\]$/i, "$1] $2"));

  const referencedName = /^[[(]?repeat:? (?:the )?([^\])]+)[\])]?$/i.exec(outer.name)?.[1];
  if (referencedName && SECTION_NAME_PATTERN.test(referencedName)) {
    return { type: "sectionReference", name: referencedName, repeatCount: outer.repeatCount };
  }
  const name = readSectionName(outer.name, noteNames);
  return name === null ? null : { type: "heading", name, repeatCount: outer.repeatCount };
}

/** Splits a heading from the content on its line: "Intro: C G", "[Solo] | Am |", "A: | C |". */
export function splitLeadingHeading(
  line: string,
  noteNames: NoteNameSystem,
): { heading: ChartItem; rest: string } | null {
  const [, bracketed, parenthesised, beforeColon, letter, rest] =
    LABELLED_LINE_PATTERN.exec(line) ?? [];
  const label = splitRepeatCount(
    (bracketed ?? parenthesised ?? beforeColon ?? letter ?? "").trim(),
  );
  if (rest) {
    // "[A]" and "(A)" are chords, unless a row of plain bars follows.
    const couldBeChord = (bracketed ?? parenthesised) !== undefined;
    const isBarRow = rest.includes("|") && !rest.includes("[");
    const isRehearsalMark = /^[A-H]\d?$/.test(label.name) && (!couldBeChord || isBarRow);
    const isCustomLabel = beforeColon !== undefined && /^\S{2,}(?: \d+)?$/.test(label.name);
    const isHeading =
      SECTION_NAME_PATTERN.test(label.name) ||
      ((isRehearsalMark || isCustomLabel) && isChordLine(rest, noteNames));
    if (isHeading) return { heading: { type: "heading", ...label }, rest };
  }

  const [, name, chords] = LEADING_NAME_PATTERN.exec(line) ?? [];
  if (!name || !chords || !isChordLine(chords, noteNames)) return null;
  return { heading: { type: "heading", name, repeatCount: 1 }, rest: chords };
}
