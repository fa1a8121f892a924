import { createKey, type Key } from "@/lib/theory";

import { assertWithinLimits } from "./limits";
import type { Song } from "./schema";
import { createSections, readSections, type SectionDraft, writeSections } from "./sectionContent";
import { getSongKey } from "./selectors";
import { normalizeTitle } from "./text";

type SongOptions = Pick<
  Song,
  "tempo" | "timeSignature" | "transposition" | "capoFret" | "playbackPattern" | "templateId"
>;

/** A song's content without ids, timestamps or derived fields. */
export type SongDraft = {
  title: string;
  key: Key;
  sections: SectionDraft[];
} & Partial<SongOptions>;

const DEFAULT_TEMPO = 120;
const BLANK_SECTION_BAR_COUNT = 8;

export function createBlankSection(name: string): SectionDraft {
  return { name, bars: Array.from({ length: BLANK_SECTION_BAR_COUNT }, () => []) };
}

/** Builds revision 1 of a song. `now` is in epoch milliseconds. Throws `SongLimitError`. */
export function buildSong(draft: SongDraft, { id, now }: { id: string; now: number }): Song {
  const { tempo = DEFAULT_TEMPO, capoFret = 0 } = draft;
  assertWithinLimits(tempo, "minTempo", "maxTempo");
  assertWithinLimits(capoFret, "minCapoFret", "maxCapoFret");
  const key = createKey(draft.key.root, draft.key.mode, draft.key.spelling);
  const timestamp = new Date(now).toISOString();
  const song: Song = {
    id,
    title: normalizeTitle(draft.title),
    keyRoot: key.root,
    mode: key.mode,
    keySpelling: key.spelling,
    tempo,
    timeSignature: draft.timeSignature ?? "4/4",
    transposition: draft.transposition ?? "concert",
    capoFret,
    playbackPattern: draft.playbackPattern ?? "sustained",
    templateId: draft.templateId ?? null,
    conflictSourceSongId: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    deleted: false,
    revision: 1,
    sections: [],
  };
  return writeSections(song, createSections(draft.sections, []));
}

export function toSongDraft(song: Song): SongDraft {
  const { title, tempo, timeSignature, transposition, capoFret, playbackPattern, templateId } =
    song;
  return {
    title,
    key: getSongKey(song),
    tempo,
    timeSignature,
    transposition,
    capoFret,
    playbackPattern,
    templateId,
    sections: readSections(song).map(({ name, bars, lyrics }) => ({ name, bars, lyrics })),
  };
}

/** Marks the song deleted and drops its title, lyrics and chords. */
export function toTombstone(song: Song): Song {
  return { ...song, deleted: true, title: "", sections: [] };
}
