import type { Template } from "./types";

export const BLUES_TEMPLATES: Template[] = [
  {
    id: "twelveBarBlues",
    genre: "blues",
    mode: "major",
    timeSignature: "4/4",
    tempo: 104,
    playbackPattern: "repeated",
    sections: [
      { name: "verse", degrees: "I7 | I7 | I7 | I7 | IV7 | IV7 | I7 | I7 | V7 | IV7 | I7 | V7" },
      { name: "solo", degrees: "I7 | IV7 | I7 | I7 | IV7 | IV7 | I7 | I7 | V7 | IV7 | I7 | V7" },
    ],
  },
  {
    id: "slowBlues",
    genre: "blues",
    mode: "major",
    timeSignature: "6/8",
    tempo: 76,
    playbackPattern: "repeated",
    sections: [
      { name: "intro", degrees: "I7 IV9 | I7 V7♯5" },
      {
        name: "verse",
        degrees: "I7 | IV9 | I7 | I7 | IV9 | IV9 | I7 | I7 | V9 | IV9 | I7 IV9 | I7 V7♯5",
      },
    ],
  },
  {
    id: "minorBlues",
    genre: "blues",
    mode: "minor",
    timeSignature: "4/4",
    tempo: 88,
    playbackPattern: "sustained",
    sections: [
      {
        name: "verse",
        degrees: "i7 | i7 | i7 | i7 | iv7 | iv7 | i7 | i7 | VI7 | V7♯9 | i7 | V7♯9",
      },
      { name: "outro", degrees: "VI7 | V7♯9 | i7 | i7" },
    ],
  },
  {
    id: "eightBarBlues",
    genre: "blues",
    mode: "major",
    timeSignature: "4/4",
    tempo: 96,
    playbackPattern: "repeated",
    sections: [
      { name: "verse", degrees: "I | V7 | IV7 | IV7 | I | V7 | I IV7 | I V7" },
      { name: "bridge", degrees: "IV7 | IV7 | I | I7 | IV7 | IV7 | II7 | V7" },
    ],
  },
  {
    id: "jazzBlues",
    genre: "blues",
    mode: "major",
    timeSignature: "4/4",
    tempo: 138,
    playbackPattern: "sustained",
    sections: [
      {
        name: "head",
        degrees: "I7 | IV7 | I7 | v7 I7 | IV7 | ♯iv°7 | I7 | iii7 VI7 | ii7 | V7 | I7 VI7 | ii7 V7",
      },
      { name: "outro", degrees: "iii7 | VI7 | ii7 V7 | I13" },
    ],
  },
];
