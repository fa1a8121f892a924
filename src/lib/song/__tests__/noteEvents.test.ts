import { SEEDED_RUN, songArbitrary } from "@test/songs/arbitraries";
import { createSong } from "@test/songs/createSong";
import fc from "fast-check";

import { getNoteEvents } from "..";

test("a chord lasts until the next chord or the end of its bar", () => {
  const events = getNoteEvents(createSong("C | F G", { timeSignature: "7/8" }));
  expect(events.map(({ pulseCount }) => pulseCount)).toEqual([7, 4, 3]);
});

test("a silent bar has no event but counts towards songBarIndex", () => {
  expect(getNoteEvents(createSong({ Verse: "C | ", Chorus: " | G" }))).toMatchObject([
    { sectionId: "s1", barIndex: 0, songBarIndex: 0 },
    { sectionId: "s2", barIndex: 1, songBarIndex: 3 },
  ]);
});

test("voice leading continues across silent bars and sections", () => {
  const events = getNoteEvents(createSong({ Verse: "C | ", Chorus: "Am" }));
  expect(events[1]?.voicing.notes).toEqual([48, 52, 57]);
});

test("the stored inversions are the ones that sound", () => {
  fc.assert(
    fc.property(songArbitrary, (song) => {
      expect(
        song.sections.flatMap(({ chordSlots }) => chordSlots).map(({ inversion }) => inversion),
      ).toEqual(getNoteEvents(song).map(({ voicing }) => voicing.inversion));
    }),
    SEEDED_RUN,
  );
});
