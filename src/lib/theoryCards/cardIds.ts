export const THEORY_CARD_IDS = ["intervals", "chords", "harmony", "numbers", "circle"] as const;
export type TheoryCardId = (typeof THEORY_CARD_IDS)[number];
