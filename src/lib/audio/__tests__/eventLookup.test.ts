import { createSong, toChord } from "@test/songs/createSong";

import { getNoteEvents } from "@/lib/song";

import { findSoundingEvent, findUpcomingEvent } from "../eventLookup";

const song = createSong({ Verse: "C | F G | ", Chorus: "Am | " });
const events = getNoteEvents(song);
const [verseId, chorusId] = song.sections.map(({ id }) => id) as [string, string];

it("finds the sounding chord of a split bar", () => {
  const position = { sectionId: verseId, barIndex: 1, chordIndex: 1 };
  expect(findSoundingEvent(events, position)?.chord).toEqual(toChord("G"));
});

it.each([
  ["the start of the song", null, "C"],
  ["a silent bar", { sectionId: verseId, barIndex: 2 }, "Am"],
  ["the silent last bar", { sectionId: chorusId, barIndex: 1 }, "C"],
])("finds the upcoming chord from %s", (_, from, expectedSymbol) => {
  expect(findUpcomingEvent(song, events, from)?.chord).toEqual(toChord(expectedSymbol));
});
