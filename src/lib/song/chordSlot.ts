import { type Chord, CHORD_QUALITIES } from "@/lib/theory";

export type ChordSlot = Chord & {
  id: string;
  sectionId: string;
  barIndex: number;
  startPulse: number;
  degreeLabel: string;
  inversion: number;
};

const QUALITY_SET = new Set<unknown>(CHORD_QUALITIES);

function isId(value: unknown): boolean {
  return typeof value === "string" && value !== "";
}

function isIndex(value: unknown, maxIndex = Number.MAX_SAFE_INTEGER): boolean {
  return typeof value === "number" && Number.isInteger(value) && value >= 0 && value <= maxIndex;
}

/** A launch checks every chord of every song, and a zod object schema took most of its time. */
export function isChordSlot(value: unknown): value is ChordSlot {
  if (typeof value !== "object" || value === null) return false;
  const slot: Partial<Record<keyof ChordSlot, unknown>> = value;
  return (
    isId(slot.id) &&
    isId(slot.sectionId) &&
    isIndex(slot.barIndex) &&
    isIndex(slot.startPulse) &&
    isIndex(slot.root, 11) &&
    QUALITY_SET.has(slot.quality) &&
    (slot.bass === null || isIndex(slot.bass, 11)) &&
    typeof slot.degreeLabel === "string" &&
    isIndex(slot.inversion)
  );
}
