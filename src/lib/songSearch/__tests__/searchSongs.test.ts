import { createSong } from "@test/songs/createSong";

import { setSectionLyrics } from "@/lib/song";

import { searchSongs } from "..";

test.each([
  ["Café Olé", "CAFE ole"],
  ["Don’t Look Back", "don't"],
  ["Blues in B♭", "bb"],
  ["Lesson 4: ii–V–I", "ii-v-i"],
  ["Große Freiheit", "grosse"],
  ["Harbour Lights", " lights\u00a0harbour "],
])("%s is found by %j", (title, query) => {
  expect(searchSongs([createSong("C", { title })], query)).toHaveLength(1);
});

test("lyrics are searched", () => {
  const song = setSectionLyrics(createSong("C"), "s1", "The lamp turns slow");
  expect(searchSongs([song], "lamp")).toEqual([song]);
});

test("every word must match", () => {
  expect(searchSongs([createSong("C")], "harbour zebra")).toEqual([]);
});
