import * as z from "zod/mini";

import { TRANSPOSITIONS } from "@/lib/theory";

import { type ChordSlot, isChordSlot } from "./chordSlot";
import { SONG_LIMITS } from "./limits";
import { hasValidStartPulses, TIME_SIGNATURES, type TimeSignature } from "./meter";
import { countCodePoints } from "./text";

export const PLAYBACK_PATTERNS = ["sustained", "repeated", "arpeggio"] as const;
export type PlaybackPattern = (typeof PLAYBACK_PATTERNS)[number];

function createIntegerSchema(min: number, max: number): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(min), z.lte(max));
}

function createTextSchema(minLength: number, maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.minLength(minLength),
    z.refine(
      (text) => countCodePoints(text) <= maxLength,
      `Expected at most ${maxLength} code points`,
    ),
  );
}

const idSchema = z.string().check(z.minLength(1));
const indexSchema = z.int().check(z.gte(0));
const pitchClassSchema = createIntegerSchema(0, 11);
const timestampSchema = z.iso.datetime({ offset: true });

const sectionSchema = z.object({
  id: idSchema,
  songId: idSchema,
  name: createTextSchema(SONG_LIMITS.minSectionNameLength, SONG_LIMITS.maxSectionNameLength),
  order: indexSchema,
  barCount: createIntegerSchema(SONG_LIMITS.minBars, SONG_LIMITS.maxBars),
  lyrics: createTextSchema(0, SONG_LIMITS.maxLyricsLength),
  chordSlots: z.custom<ChordSlot[]>((value) => Array.isArray(value) && value.every(isChordSlot)),
});

export type Section = z.infer<typeof sectionSchema>;

function hasValidBars({ barCount, chordSlots }: Section, timeSignature: TimeSignature): boolean {
  const slotsByBar = new Map<number, ChordSlot[]>();
  for (const slot of chordSlots) {
    slotsByBar.set(slot.barIndex, [...(slotsByBar.get(slot.barIndex) ?? []), slot]);
  }
  return Array.from(slotsByBar).every(
    ([barIndex, slots]) =>
      barIndex < barCount &&
      slots.length <= SONG_LIMITS.maxChordsPerBar &&
      hasValidStartPulses(slots, timeSignature),
  );
}

/** A song as it is stored and sent. A tombstone has an empty title and no sections. */
export const songSchema = z
  .object({
    id: idSchema,
    title: createTextSchema(0, SONG_LIMITS.maxTitleLength),
    keyRoot: pitchClassSchema,
    mode: z.enum(["major", "minor"]),
    keySpelling: z.enum(["sharp", "flat"]),
    tempo: createIntegerSchema(SONG_LIMITS.minTempo, SONG_LIMITS.maxTempo),
    timeSignature: z.enum(TIME_SIGNATURES),
    transposition: z.enum(TRANSPOSITIONS),
    capoFret: createIntegerSchema(SONG_LIMITS.minCapoFret, SONG_LIMITS.maxCapoFret),
    playbackPattern: z.enum(PLAYBACK_PATTERNS),
    templateId: z.nullable(idSchema),
    conflictSourceSongId: z.nullable(idSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deleted: z.boolean(),
    revision: indexSchema,
    sections: z.array(sectionSchema).check(z.maxLength(SONG_LIMITS.maxSections)),
  })
  .check(
    z.refine(
      ({ deleted, title, sections }) => deleted || (title !== "" && sections.length > 0),
      "A song that is not deleted needs a title and a section",
    ),
    z.refine(
      ({ sections }) => new Set(sections.map(({ id }) => id)).size === sections.length,
      "Section ids must be unique",
    ),
    z.refine(
      ({ sections, timeSignature }) =>
        sections.every((section) => hasValidBars(section, timeSignature)),
      "Chord slots must fit barCount and timeSignature",
    ),
  );

/** Immutable: an edit returns a new song and shares the sections that it did not change. */
export type Song = z.infer<typeof songSchema>;
