import type { NoteEvent, Song } from "@/lib/song";

/** MIDI notes struck together. Times are in pulses from the start of the bar and can be halves. */
export type Strike = { notes: number[]; startPulse: number; pulseCount: number; gain: number };

export type PatternContext = {
  accentPulses: readonly number[];
  /** 2 where a pulse is a quarter note, 1 where it is an eighth note. */
  eighthsPerPulse: number;
  /** The longest hold that a piano sample covers. */
  maxHoldPulseCount: number;
};

type PulseSpan = Pick<Strike, "startPulse" | "pulseCount">;
type Pattern = (event: NoteEvent, context: PatternContext) => Strike[];

const UNACCENTED_GAIN = 0.7;

/**
 * Holds `notes` over `span`, striking again half way where the sample would run out. Rounding the
 * first half up follows each meter's grouping: 7 pulses split 4 + 3, and 5 split 3 + 2.
 */
function holdNotes(notes: number[], span: PulseSpan, context: PatternContext): Strike[] {
  const { startPulse, pulseCount } = span;
  if (pulseCount <= Math.max(1, context.maxHoldPulseCount)) {
    return [{ notes, startPulse, pulseCount, gain: 1 }];
  }
  const firstCount = Math.ceil(pulseCount / 2);
  const secondSpan = { startPulse: startPulse + firstCount, pulseCount: pulseCount - firstCount };
  return [
    ...holdNotes(notes, { startPulse, pulseCount: firstCount }, context),
    ...holdNotes(notes, secondSpan, context),
  ];
}

/** The chord's first pulse and every accented pulse within the chord. */
function listGroupStarts(event: NoteEvent, { accentPulses }: PatternContext): number[] {
  const endPulse = event.startPulse + event.pulseCount;
  const innerAccents = accentPulses.filter((pulse) => pulse > event.startPulse && pulse < endPulse);
  return [event.startPulse, ...innerAccents];
}

function listBassStrikes(event: NoteEvent, context: PatternContext): Strike[] {
  const groupStarts = listGroupStarts(event, context);
  return groupStarts.flatMap((startPulse, index) => {
    const endPulse = groupStarts[index + 1] ?? event.startPulse + event.pulseCount;
    const span = { startPulse, pulseCount: endPulse - startPulse };
    return holdNotes([event.voicing.bass], span, context);
  });
}

function getGain(pulse: number, event: NoteEvent, context: PatternContext): number {
  return listGroupStarts(event, context).includes(pulse) ? 1 : UNACCENTED_GAIN;
}

/** The whole chord, held. */
const listSustainedStrikes: Pattern = (event, context) =>
  holdNotes([event.voicing.bass, ...event.voicing.notes], event, context);

/** The chord on every pulse, over a bass note on each accent. */
const listRepeatedStrikes: Pattern = (event, context) => {
  const chordStrikes = Array.from({ length: event.pulseCount }, (_, index) => {
    const startPulse = event.startPulse + index;
    const gain = getGain(startPulse, event, context);
    return { notes: event.voicing.notes, startPulse, pulseCount: 1, gain };
  });
  return [...listBassStrikes(event, context), ...chordStrikes];
};

/**
 * The notes of each arpeggio step: rising runs where they fill `stepCount` exactly, otherwise up
 * and down. With fewer steps than notes, the last step takes the remaining notes.
 */
function listArpeggioSteps(notes: number[], stepCount: number): number[][] {
  if (stepCount < notes.length) {
    return Array.from({ length: stepCount }, (_, index) =>
      notes.slice(index, index === stepCount - 1 ? undefined : index + 1),
    );
  }
  const cycle =
    stepCount % notes.length === 0 ? notes : [...notes, ...notes.slice(1, -1).reverse()];
  return Array.from({ length: stepCount }, (_, index) => {
    const cycleIndex = index % cycle.length;
    return cycle.slice(cycleIndex, cycleIndex + 1);
  });
}

/** Eighth notes over a bass note on each accent. A note rings until it is struck again. */
const listArpeggioStrikes: Pattern = (event, context) => {
  const { eighthsPerPulse } = context;
  const steps = listArpeggioSteps(event.voicing.notes, event.pulseCount * eighthsPerPulse);
  const noteStrikes = steps.map((notes, index) => {
    const repeatIndex = steps.findIndex(
      (other, otherIndex) => otherIndex > index && other[0] === notes[0],
    );
    const endIndex = repeatIndex === -1 ? steps.length : repeatIndex;
    const startPulse = event.startPulse + index / eighthsPerPulse;
    const pulseCount = (endIndex - index) / eighthsPerPulse;
    return { notes, startPulse, pulseCount, gain: getGain(startPulse, event, context) };
  });
  return [...listBassStrikes(event, context), ...noteStrikes];
};

/** No pattern sounds more than the bass and the four voices at once. */
export const PATTERNS: Record<Song["playbackPattern"], Pattern> = {
  sustained: listSustainedStrikes,
  repeated: listRepeatedStrikes,
  arpeggio: listArpeggioStrikes,
};
