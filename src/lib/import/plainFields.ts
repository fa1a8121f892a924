import type { ChartItem, FieldName } from "./types";

const MAX_LINE_LENGTH = 160;

const SEPARATOR = " ?[:=–-]? ?";
const KEY = "[A-Ha-h](?:[#b♯♭]|is|es|s)?(?:[ -]?(?:major|minor|maj|min|dur|moll)|m|-)?";
const METER = "\\d{1,2}/\\d{1,2}";

/** Fields as chord sites print them. Each pattern captures the value. */
const FIELD_PATTERNS: [FieldName, RegExp][] = (
  [
    ["key", `(?:key(?: of)?|tonart)${SEPARATOR}(${KEY})`],
    [
      "capo",
      `(?:capo|kapo)${SEPARATOR}(?:(?:on|at) )?(?:the )?(?:fret )?(\\d{1,2}|[IVX]{1,4}|no capo|none|no)(?:st|nd|rd|th|\\.)?(?: fret| bund)?`,
    ],
    ["capo", "(no capo)"],
    ["tempo", `(?:tempo|bpm|♩)${SEPARATOR}(\\d{1,3}(?:[.,]\\d+)?)(?: ?bpm)?`],
    ["tempo", "(\\d{2,3}) ?bpm"],
    ["time", `(?:time(?: signature| sig)?|meter|metre|takt)${SEPARATOR}(${METER})`],
    ["time", "((?:[2-9]|1[0-5])/(?:2|4|8|16))(?: time)?"],
  ] satisfies [FieldName, string][]
).map(([name, source]) => [name, new RegExp(`^[(*]*${source}(?:[ ,;|·•)*.]+|$)`, "i")]);

const LABELLED_FIELD_PATTERN = /^(title|key|capo|tempo|time) ?: ?(.+)$/i;
const CREDIT_PATTERN =
  /^(?:(?:subtitle|artist|author|album|composer|words|music|tuning|difficulty|strumming(?: pattern)?|chords used|copyright|tabbed by|flow|ccli) ?:|©|ccli (?:song|licen[sc]e)|(?:https?|irealb(?:ook)?):\/\/|page \d+ ?(?:\/|of) ?\d+$)/i;

const FIELD_LABELS: FieldName[] = ["title", "key", "capo", "tempo", "time"];

function matchField(text: string): { item: ChartItem; length: number } | null {
  for (const [name, pattern] of FIELD_PATTERNS) {
    const [matchedText, value] = pattern.exec(text) ?? [];
    if (matchedText && value)
      return { item: { type: "field", name, value }, length: matchedText.length };
  }
  return null;
}

/** Reads a line of fields outside ChordPro: "Capo 2", "Key: G | Tempo: 72 | Time: 4/4". */
export function readPlainFields(line: string): ChartItem[] | null {
  if (CREDIT_PATTERN.test(line)) return [{ type: "notice", code: "skippedText", text: line }];
  if (line.length > MAX_LINE_LENGTH) return null;

  const items: ChartItem[] = [];
  let rest = line;
  for (let field = matchField(rest); field; field = matchField(rest)) {
    items.push(field.item);
    rest = rest.slice(field.length);
  }
  if (items.length > 0 && rest === "") return items;

  // Text after a field is a remark where the field is unmistakable: "Capo 2 (play in G)".
  const [, label, value] = LABELLED_FIELD_PATTERN.exec(line) ?? [];
  if (items.length > 0 && (label || /^\W*[ck]apo/i.test(line))) {
    return [...items, { type: "notice", code: "skippedText", text: rest }];
  }
  const name = FIELD_LABELS.find((fieldName) => fieldName === label?.toLowerCase());
  return name && value ? [{ type: "field", name, value }] : null;
}
