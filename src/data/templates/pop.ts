import type { Template } from "./types";

export const POP_TEMPLATES: Template[] = [
  {
    id: "fourChordPop",
    genre: "pop",
    mode: "major",
    timeSignature: "4/4",
    tempo: 108,
    playbackPattern: "repeated",
    sections: [
      { name: "verse", degrees: "I | V | vi | IV | I | V | vi | IV" },
      { name: "chorus", degrees: "vi | IV | I | V | vi | IV | I | V" },
      { name: "bridge", degrees: "ii | vi | IV | Vsus4 V" },
    ],
  },
  {
    id: "pianoBallad",
    genre: "pop",
    mode: "major",
    timeSignature: "4/4",
    tempo: 72,
    playbackPattern: "arpeggio",
    sections: [
      { name: "verse", degrees: "Iadd9 | iii7 | IVmaj7 | Vsus4 V | Iadd9 | vi7 | ii7 | V7sus4 V7" },
      { name: "chorus", degrees: "IVmaj7 | V | iii7 | vi7 | ii7 | iv6 | Iadd9 | Iadd9" },
    ],
  },
  {
    id: "minorPop",
    genre: "pop",
    mode: "minor",
    timeSignature: "4/4",
    tempo: 116,
    playbackPattern: "repeated",
    sections: [
      { name: "verse", degrees: "i | VI | III | VII | i | VI | III | VII" },
      { name: "preChorus", degrees: "iv | VI | iv | V" },
      { name: "chorus", degrees: "VI | VII | i | III | VI | VII | i | i" },
    ],
  },
  {
    id: "dooWop",
    genre: "pop",
    mode: "major",
    timeSignature: "6/8",
    tempo: 92,
    playbackPattern: "arpeggio",
    sections: [
      { name: "verse", degrees: "I | vi | IV | V | I | vi | IV V7 | I I7" },
      { name: "bridge", degrees: "IV | iv | I | vi | II7 | II7 | V7 | V7" },
    ],
  },
  {
    id: "canonPop",
    genre: "pop",
    mode: "major",
    timeSignature: "4/4",
    tempo: 84,
    playbackPattern: "arpeggio",
    sections: [
      { name: "verse", degrees: "I | V | vi | iii | IV | I | IV | V" },
      { name: "chorus", degrees: "I V | vi iii | IV I | ii V | I V | vi iii | IV V | I" },
    ],
  },
  {
    id: "cityPop",
    genre: "pop",
    mode: "major",
    timeSignature: "4/4",
    tempo: 104,
    playbackPattern: "repeated",
    sections: [
      { name: "verse", degrees: "IVmaj7 | III7 | vi7 | v7 I7 | IVmaj7 | III7 | vi7 | II9" },
      { name: "chorus", degrees: "IVmaj7 | V7 | iii7 | vi7 | ii7 | V9sus4 | Imaj7 | v7 I7" },
    ],
  },
];
