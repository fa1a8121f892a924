import fc from "fast-check";

import {
  buildSong,
  getMaxChordsPerBar,
  type Song,
  SONG_LIMITS,
  spaceChords,
  TIME_SIGNATURES,
} from "@/lib/song";
import { type Chord, CHORD_QUALITIES, listKeys } from "@/lib/theory";

/** Pass to `fc.assert` or `fc.sample`, so that every run checks the same cases. */
export const SEEDED_RUN = { seed: 1205 };

export const ALL_KEYS = [...listKeys("major"), ...listKeys("minor")];

/** Every root with every quality, without a slash bass. */
export const ALL_CHORDS: Chord[] = CHORD_QUALITIES.flatMap((quality) =>
  Array.from({ length: 12 }, (_, root) => ({ root, quality, bass: null })),
);

const pitchClassArbitrary = fc.nat({ max: 11 });

export const keyArbitrary = fc.constantFrom(...ALL_KEYS);

export const chordArbitrary: fc.Arbitrary<Chord> = fc.record(
  {
    root: pitchClassArbitrary,
    quality: fc.constantFrom(...CHORD_QUALITIES),
    bass: fc.option(pitchClassArbitrary, { freq: 2 }),
  },
  { noNullPrototype: true },
);

export const songArbitrary: fc.Arbitrary<Song> = fc
  .constantFrom(...TIME_SIGNATURES)
  .chain((timeSignature) => {
    const bar = fc
      .array(chordArbitrary, { maxLength: getMaxChordsPerBar(timeSignature) })
      .map((chords) => spaceChords(chords, timeSignature));
    const section = fc.record({
      name: fc.constant("Verse"),
      bars: fc.array(bar, { minLength: 1 }),
    });
    return fc.record({
      title: fc.constant("Harbour Lights"),
      key: keyArbitrary,
      tempo: fc.integer({ min: SONG_LIMITS.minTempo, max: SONG_LIMITS.maxTempo }),
      timeSignature: fc.constant(timeSignature),
      sections: fc.array(section, { minLength: 1, maxLength: 4 }),
    });
  })
  .map((draft) => buildSong(draft, { id: "song-1", now: 0 }));
