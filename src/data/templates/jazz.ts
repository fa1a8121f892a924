import type { Template } from "./types";

export const JAZZ_TEMPLATES: Template[] = [
  {
    id: "twoFiveOne",
    genre: "jazz",
    mode: "major",
    timeSignature: "4/4",
    tempo: 132,
    playbackPattern: "sustained",
    sections: [
      { name: "a", degrees: "ii7 | V7 | Imaj7 | Imaj7 | ii7 | V7 | Imaj7 | Imaj7" },
      { name: "b", degrees: "v7 | I7 | IVmaj7 | ♭VII7 | iii7 VI7 | ii7 V7 | I6 | VI7" },
    ],
  },
  {
    id: "rhythmChanges",
    genre: "jazz",
    mode: "major",
    timeSignature: "4/4",
    tempo: 168,
    playbackPattern: "sustained",
    sections: [
      {
        name: "a",
        degrees: "I6 vi7 | ii7 V7 | iii7 VI7 | ii7 V7 | v7 I7 | IV7 ♯iv°7 | iii7 VI7 | ii7 V7",
      },
      {
        name: "a",
        degrees: "I6 vi7 | ii7 V7 | iii7 VI7 | ii7 V7 | v7 I7 | IV7 ♯iv°7 | ii7 V7 | I6",
      },
      { name: "b", degrees: "III7 | III7 | VI7 | VI7 | II7 | II7 | V7 | V7" },
      {
        name: "a",
        degrees: "I6 vi7 | ii7 V7 | iii7 VI7 | ii7 V7 | v7 I7 | IV7 ♯iv°7 | ii7 V7 | I6",
      },
    ],
  },
  {
    id: "minorStandard",
    genre: "jazz",
    mode: "minor",
    timeSignature: "4/4",
    tempo: 120,
    playbackPattern: "sustained",
    sections: [
      { name: "a", degrees: "iv7 | VII7 | IIImaj7 | VImaj7 | iiø7 | V7♭9 | i6 | i6" },
      {
        name: "b",
        degrees: "iiø7 | V7♭9 | i6 | i6 | iv7 | VII7 | IIImaj7 | VImaj7 | iiø7 | V7♭13 | i6 | I7",
      },
    ],
  },
  {
    id: "bossaNova",
    genre: "jazz",
    mode: "major",
    timeSignature: "4/4",
    tempo: 126,
    playbackPattern: "sustained",
    sections: [
      { name: "a", degrees: "Imaj9 | Imaj9 | II9 | II9 | ii9 | ♭II9 | Imaj9 | I6/9" },
      { name: "b", degrees: "IVmaj7 | iv6 | iii7 | VI7♭9 | ii9 | V13 | Imaj9 | ♭II9" },
    ],
  },
  {
    id: "jazzWaltz",
    genre: "jazz",
    mode: "major",
    timeSignature: "3/4",
    tempo: 144,
    playbackPattern: "arpeggio",
    sections: [
      { name: "a", degrees: "Imaj7 | III7♯5 | IVmaj7 | VI7 | ii7 | VI7 | ii7 | V7" },
      { name: "b", degrees: "IVmaj7 | ♯iv°7 | iii7 | VI7♭9 | ii7 | V7 | I6 | V7sus4" },
    ],
  },
];
