import type { Template } from "./types";

export const ROCK_TEMPLATES: Template[] = [
  {
    id: "threeChordRock",
    genre: "rock",
    mode: "major",
    timeSignature: "4/4",
    tempo: 144,
    playbackPattern: "repeated",
    sections: [
      { name: "verse", degrees: "I | I | IV | V | I | I | IV | V" },
      { name: "chorus", degrees: "IV | V | I | I | IV | V | I IV | V" },
    ],
  },
  {
    id: "classicRock",
    genre: "rock",
    mode: "major",
    timeSignature: "4/4",
    tempo: 120,
    playbackPattern: "repeated",
    sections: [
      { name: "verse", degrees: "I | ♭VII | IV | I | I | ♭VII | IV | I" },
      { name: "chorus", degrees: "IV | IV | I | I | ♭VI | ♭VII | I | I" },
    ],
  },
  {
    id: "powerChords",
    genre: "rock",
    mode: "minor",
    timeSignature: "4/4",
    tempo: 132,
    playbackPattern: "repeated",
    sections: [
      { name: "riff", degrees: "I5 | III5 IV5 | I5 | VI5 V5" },
      { name: "verse", degrees: "I5 | I5 | VI5 | VII5 | I5 | I5 | VI5 | VII5" },
      { name: "chorus", degrees: "VI5 | III5 | VII5 | I5 | VI5 | III5 | IV5 | V5" },
    ],
  },
  {
    id: "rockBallad",
    genre: "rock",
    mode: "minor",
    timeSignature: "6/8",
    tempo: 80,
    playbackPattern: "arpeggio",
    sections: [
      { name: "verse", degrees: "i | VII | VI | V | i | VII | VI | V7" },
      { name: "chorus", degrees: "III | VII | iv | i | VI | iv | Vsus4 | V" },
    ],
  },
  {
    id: "progInSeven",
    genre: "rock",
    mode: "minor",
    timeSignature: "7/8",
    tempo: 126,
    playbackPattern: "repeated",
    sections: [
      { name: "riff", degrees: "i | i VII | i | VI VII" },
      { name: "verse", degrees: "i(add9) | i(add9) | VImaj7 | VImaj7 | iv7 | iv7 | v7 | VII" },
      { name: "chorus", degrees: "VI | VII | i | III | VI | VII | i | i" },
    ],
  },
];
