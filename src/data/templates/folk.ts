import type { Template } from "./types";

export const FOLK_TEMPLATES: Template[] = [
  {
    id: "campfireSong",
    genre: "folk",
    mode: "major",
    timeSignature: "4/4",
    tempo: 100,
    playbackPattern: "repeated",
    sections: [
      { name: "verse", degrees: "I | I | IV | I | I | vi | V | V" },
      { name: "chorus", degrees: "IV | IV | I | vi | IV | V | I | I" },
    ],
  },
  {
    id: "countryWaltz",
    genre: "folk",
    mode: "major",
    timeSignature: "3/4",
    tempo: 108,
    playbackPattern: "arpeggio",
    sections: [
      { name: "verse", degrees: "I | I7 | IV | I | I | vi | II7 | V7" },
      { name: "chorus", degrees: "I | III7 | IV | I | I | V7 | I | I" },
    ],
  },
  {
    id: "oldBallad",
    genre: "folk",
    mode: "minor",
    timeSignature: "6/8",
    tempo: 84,
    playbackPattern: "arpeggio",
    sections: [
      { name: "verse", degrees: "i | VII | VI | V | i | VII | VI V | i" },
      { name: "chorus", degrees: "III | VII | i | V | III | VII | i V | i" },
    ],
  },
  {
    id: "celticReel",
    genre: "folk",
    mode: "minor",
    timeSignature: "4/4",
    tempo: 176,
    playbackPattern: "repeated",
    sections: [
      { name: "a", degrees: "i | i | VII | VII | i | i | VII | v i" },
      { name: "b", degrees: "i | IV | i | VII | III | IV | VII | v i" },
    ],
  },
  {
    id: "danceInFive",
    genre: "folk",
    mode: "minor",
    timeSignature: "5/8",
    tempo: 116,
    playbackPattern: "repeated",
    sections: [
      { name: "a", degrees: "i | i | iv | i | iv | i | V7 | i" },
      { name: "b", degrees: "III | III | VII | III | iv | i | V7 | i" },
    ],
  },
];
