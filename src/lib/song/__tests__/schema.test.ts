import { SEEDED_RUN, songArbitrary } from "@test/songs/arbitraries";
import { createSong, toChord, toKey } from "@test/songs/createSong";
import fc from "fast-check";

import { buildSong, type ChordSlot, songSchema, toSongDraft, toTombstone, truncateText } from "..";

const song = createSong("C | F G");
const section = song.sections[0]!;

function replaceLastSlot(patch: Partial<Record<keyof ChordSlot, unknown>>) {
  const chordSlots = [
    ...section.chordSlots.slice(0, -1),
    { ...section.chordSlots.at(-1), ...patch },
  ];
  return { sections: [{ ...section, chordSlots }] };
}

test("any built song is valid after a JSON round trip", () => {
  fc.assert(
    fc.property(songArbitrary, (builtSong) => {
      expect(songSchema.parse(JSON.parse(JSON.stringify(builtSong)))).toEqual(builtSong);
    }),
    SEEDED_RUN,
  );
});

test("any song is rebuilt from its draft", () => {
  fc.assert(
    fc.property(songArbitrary, (builtSong) => {
      expect(buildSong(toSongDraft(builtSong), { id: builtSong.id, now: 0 })).toEqual(builtSong);
    }),
    SEEDED_RUN,
  );
});

test("a tombstone is valid and keeps no content", () => {
  expect(songSchema.parse(toTombstone(song))).toMatchObject({
    deleted: true,
    title: "",
    sections: [],
  });
});

test.each([
  ["an empty title", { title: "" }],
  ["a title of 81 code points", { title: "🎸".repeat(81) }],
  ["no section", { sections: [] }],
  ["a repeated section id", { sections: [section, section] }],
  ["a tempo of 241", { tempo: 241 }],
  ["an invalid timestamp", { updatedAt: "yesterday" }],
  ["an unknown quality", replaceLastSlot({ quality: "m15" })],
  ...[
    "id",
    "sectionId",
    "barIndex",
    "startPulse",
    "root",
    "quality",
    "bass",
    "degreeLabel",
    "inversion",
  ].map((field) => [`a slot without ${field}`, replaceLastSlot({ [field]: undefined })]),
  ["a slot with a root of 12", replaceLastSlot({ root: 12 })],
  ["a slot with a fractional bass", replaceLastSlot({ bass: 0.5 })],
  ["a slot that is null", { sections: [{ ...song.sections[0], chordSlots: [null] }] }],
  ["slots that are not a list", { sections: [{ ...song.sections[0], chordSlots: {} }] }],
  ["a slot after the last bar", replaceLastSlot({ barIndex: 2, startPulse: 0 })],
  ["a slot after the last pulse", replaceLastSlot({ startPulse: 4 })],
  ["two slots on one pulse", replaceLastSlot({ startPulse: 0 })],
])("a song with %s is invalid", (_, patch) => {
  expect(songSchema.safeParse({ ...song, ...patch }).success).toBe(false);
});

test("a draft whose bar does not start on pulse 0 is refused", () => {
  const sections = [{ name: "Verse", bars: [[{ chord: toChord("C"), startPulse: 1 }]] }];
  expect(() =>
    buildSong({ title: "Late", key: toKey("C"), sections }, { id: "song-1", now: 0 }),
  ).toThrow("Start pulses [1] are invalid in 4/4");
});

test("truncateText never splits a surrogate pair", () => {
  expect(truncateText("a🎸b", 2)).toBe("a🎸");
});
