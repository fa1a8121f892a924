import { type NoteNameSystem, parseChordSymbol } from "@/lib/theory";

/** Tablature is at least this share dashes. Frets, techniques and remarks make up the rest. */
const MIN_DASH_SHARE = 0.15;

const STRING_NAME_PATTERN = /^[A-Ha-h][#b]? ?(?=[|:-])/;
/** Dashes beside a fret or a bar line, or a bare string. */
const STAFF_PATTERN = /--[\d|]|[\d|]--|\|[o*]?-[\dx-]|^:?-{6}/;
/** A chord name, then six frets: "x02210", "x-0-2-2-1-0" or "x 0 2 2 1 0". */
const FINGERING_PATTERN =
  /^(?:\| ?)?[A-H]\S{0,10}[ :=|-]{1,4}[([]?(?:[\dxX]{6}|(?:[\dxX]{1,2}-){5}[\dxX]{1,2}|[xX0](?: [\dxX]){5})(?!\S{2})/;

/** True for "e|--3--0--|". False for chords that dashes space out: "C7----G7----". */
function isTablature(line: string, noteNames: NoteNameSystem): boolean {
  const staff = line.replace(STRING_NAME_PATTERN, "");
  if (!STAFF_PATTERN.test(staff) || staff.split("-").length <= staff.length * MIN_DASH_SHARE)
    return false;
  const marks = staff.match(/[^-|: ]+/g) ?? [];
  const chords = marks.filter((mark) => /^[A-G]/.test(mark) && parseChordSymbol(mark, noteNames));
  return chords.length * 2 <= marks.length;
}

/** True for a line of tablature, or a fingering such as "Em7 022033". */
export function isFretNotation(line: string, noteNames: NoteNameSystem): boolean {
  return isTablature(line, noteNames) || FINGERING_PATTERN.test(line);
}
