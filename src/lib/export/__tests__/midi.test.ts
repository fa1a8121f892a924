import { SEEDED_RUN, songArbitrary } from "@test/songs/arbitraries";
import { createSong, toKey } from "@test/songs/createSong";
import { Midi } from "@tonejs/midi";
import fc from "fast-check";

import { getNoteEvents, type Song } from "@/lib/song";

import { encodeMidi } from "..";

function readMidi(song: Song) {
  return new Midi(encodeMidi(song));
}

function formatHex(bytes: Uint8Array) {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0").toUpperCase()).join(" ");
}

function encodeHex(song: Song) {
  return formatHex(encodeMidi(song));
}

test("the header declares format 1, three tracks and 480 ticks a quarter", () => {
  expect(encodeHex(createSong("C"))).toMatch(/^4D 54 68 64 00 00 00 06 00 01 00 03 01 E0/);
});

test("the file carries the title and names its tracks", () => {
  const midi = readMidi(createSong("C"));
  expect([midi.name, ...midi.tracks.map(({ name }) => name)]).toEqual([
    "Harbour Lights",
    "Chords",
    "Bass",
  ]);
});

test.each([40, 97, 240])("the tempo reads back as %i BPM", (tempo) => {
  expect(readMidi(createSong("C", { tempo })).header.tempos[0]?.bpm).toBeCloseTo(tempo, 2);
});

test.each([
  ["4/4", 1920],
  ["3/4", 1440],
  ["6/8", 1440],
  ["7/8", 1680],
  ["5/8", 1200],
] as const)("a bar of %s lasts %i ticks", (timeSignature, ticks) => {
  const midi = readMidi(createSong("C", { timeSignature }));
  expect(midi.header.timeSignatures[0]?.timeSignature.join("/")).toBe(timeSignature);
  expect(midi.durationTicks).toBe(ticks);
});

test("7/8 is written FF 58 04 07 03", () => {
  expect(encodeHex(createSong("C", { timeSignature: "7/8" }))).toContain("FF 58 04 07 03");
});

test.each([
  ["Cm", "FF 59 02 FD 01"],
  ["F#", "FF 59 02 06 00"],
  ["Gb", "FF 59 02 FA 00"],
])("the key signature of %s is %s", (keyName, expected) => {
  expect(encodeHex(createSong("C", { key: toKey(keyName) }))).toContain(expected);
});

test("each section starts with a marker", () => {
  expect(readMidi(createSong({ Verse: "C | F", Chorus: "G" })).header.meta).toEqual([
    { type: "marker", text: "Verse", ticks: 0 },
    { type: "marker", text: "Chorus", ticks: 3840 },
  ]);
});

test("a text length counts UTF-8 bytes", () => {
  const nameBytes = formatHex(Buffer.from("Überleitung"));
  expect(encodeHex(createSong({ Überleitung: "C" }))).toContain(`FF 06 0C ${nameBytes}`);
});

test("a text of more than 127 bytes has a two-byte length", () => {
  expect(encodeHex(createSong("C", { title: "🎸".repeat(80) }))).toContain("FF 03 82 40 F0");
});

test("a repeated note ends before it starts again", () => {
  expect(encodeHex(createSong("C | C"))).toContain("8F 00 81 24 00 00 91 24 5A");
});

test("trailing silent bars count towards a track's length", () => {
  const { tracks } = readMidi(createSong("C | | "));
  expect(tracks.map(({ endOfTrackTicks }) => endOfTrackTicks)).toEqual([5760, 5760]);
});

test("every note has velocity 90", () => {
  const notes = readMidi(createSong("C | G7")).tracks.flatMap((track) => track.notes);
  expect(new Set(notes.map(({ velocity }) => Math.round(velocity * 127)))).toEqual(new Set([90]));
});

test("the playback pattern, transposition and capo leave the file unchanged", () => {
  const song = createSong("C | G", {
    playbackPattern: "arpeggio",
    transposition: "Eb",
    capoFret: 2,
  });
  expect(encodeMidi(song)).toEqual(encodeMidi(createSong("C | G")));
});

test("any song reads back as its note events", () => {
  fc.assert(
    fc.property(songArbitrary, (song) => {
      const [pulseCount, noteValue] = song.timeSignature.split("/").map(Number);
      const pulseTicks = 1920 / noteValue!;
      const expectedNotes = getNoteEvents(song).flatMap((event) =>
        [event.voicing.bass, ...event.voicing.notes].map((note) => [
          (event.songBarIndex * pulseCount! + event.startPulse) * pulseTicks,
          note,
          event.pulseCount * pulseTicks,
        ]),
      );
      const notes = readMidi(song)
        .tracks.flatMap((track) => track.notes)
        .sort((a, b) => a.ticks - b.ticks || a.midi - b.midi);
      expect(notes.map(({ ticks, midi, durationTicks }) => [ticks, midi, durationTicks])).toEqual(
        expectedNotes,
      );
    }),
    SEEDED_RUN,
  );
});
