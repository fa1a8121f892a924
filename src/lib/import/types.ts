import type { Bar, TimeSignature } from "@/lib/song";
import type { Key } from "@/lib/theory";

export type ChartSection = { name: string; bars: Bar[]; lyrics: string };

export type ChartNoticeCode =
  | "unknownSymbol"
  | "germanSymbol"
  | "simplifiedChord"
  | "lowerCaseMinor"
  | "chordsInLyrics"
  | "emptyBar"
  | "overfullBar"
  | "respacedBar"
  | "unclosedRepeat"
  | "sectionReference"
  | "sectionWithoutChords"
  | "continuedSection"
  | "shortenedText"
  | "titleFromFirstLine"
  | "inferredMeter"
  | "invalidField"
  | "changedField"
  | "songField"
  | "skippedText"
  | "nextSong"
  | "skippedBlock"
  | "skippedDirective";

/** Something in the text that was not kept exactly. */
export type ChartNotice = {
  code: ChartNoticeCode;
  /** 1-based. */
  lineNumber: number;
  /** The source text that the notice is about. */
  text: string;
  /** What `text` was read as, where that differs. */
  replacement?: string;
};

export type ChartError = "textTooLong" | "tooManySections";

/** "assumed": the chart has no letter chords and states no key. */
export type KeySource = "chosen" | "stated" | "detected" | "assumed";

/** A parsed chart. Its chords and key are at sounding pitch. */
export type Chart = {
  title: string | null;
  key: Key;
  keySource: KeySource;
  tempo: number | null;
  timeSignature: TimeSignature;
  /** The chart's own meter, where songs do not support it: "12/8". */
  unsupportedMeter: string | null;
  capoFret: number;
  /** Empty where `error` is set. */
  sections: ChartSection[];
  notices: ChartNotice[];
  error: ChartError | null;
};

export type ChartOptions = {
  /** Overrides the stated or detected key. */
  key?: Key;
  /** Overrides the stated meter. */
  timeSignature?: TimeSignature;
  /** The name of a section without a heading. */
  defaultSectionName?: string;
  maxSectionCount?: number;
  /** Copies a section to each reference to it, such as `{chorus}`. */
  expandsSectionReferences?: boolean;
  /** The text is part of an existing song, so its title, key, tempo and meter do not apply. */
  isExcerpt?: boolean;
};

export type FieldName = "title" | "key" | "soundingKey" | "tempo" | "time" | "capo";

export type ChordToken = { type: "chord"; text: string; notation: "letter" | "number" };

type BarLineToken = {
  type: "barLine";
  closesRepeat: boolean;
  opensRepeat: boolean;
  /** A lone "|". */
  isSingle: boolean;
};

/** A token that occupies a beat or a whole bar. */
export type CellToken =
  | ChordToken
  | { type: "hold" | "noChord" | "unknown"; text: string }
  | { type: "barRepeat"; text: string; barCount: number };

export type Token =
  | CellToken
  | BarLineToken
  | { type: "repeatCount"; count: number }
  | { type: "ending"; number: number }
  | { type: "annotation"; text: string };

/** What a line of the text means. One line can give several items. */
export type ChartItem =
  | { type: "field"; name: FieldName; value: string }
  | { type: "heading"; name: string; repeatCount: number }
  | { type: "environmentStart"; name: string | null; isLabelled: boolean }
  | { type: "environmentEnd" }
  | { type: "sectionReference"; name: string; repeatCount: number; label?: string }
  | { type: "chords"; tokens: Token[]; isInline: boolean }
  // `isAmbiguous`: the line could also be read as chords.
  | { type: "lyrics"; text: string; isAmbiguous: boolean }
  | { type: "notice"; code: ChartNoticeCode; text: string };

export type NumberedItem = ChartItem & { lineNumber: number };
