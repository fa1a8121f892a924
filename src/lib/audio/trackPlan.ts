import {
  getNoteEvents,
  getPulseCount,
  getPulseSeconds,
  type BarPosition,
  type NoteEvent,
  type Song,
} from "@/lib/song";

/** A short song is repeated to this length, so that the player wraps rarely. */
const MIN_LOOP_SECONDS = 30;

export type PlanOptions = {
  hasMetronome: boolean;
  speedPercent: number;
  /** Null, or an id that the song does not have, loops the whole song. */
  loopSectionId: string | null;
};

/** `position` is null for the count-in bar. */
export type TrackBar = { position: BarPosition | null; events: NoteEvent[] };

/** Everything that decides the audio of one track. */
export type TrackPlan = {
  bars: TrackBar[];
  timeSignature: Song["timeSignature"];
  pattern: Song["playbackPattern"];
  pulseSeconds: number;
  hasMetronome: boolean;
  isLooping: boolean;
};

export function getBarSeconds(plan: Pick<TrackPlan, "timeSignature" | "pulseSeconds">): number {
  return getPulseCount(plan.timeSignature) * plan.pulseSeconds;
}

export function getPracticePulseSeconds(song: Song, speedPercent: number): number {
  return getPulseSeconds(song.timeSignature, song.tempo) * (100 / speedPercent);
}

/** The sections that playback covers. */
export function listLoopSections(song: Song, loopSectionId: string | null): Song["sections"] {
  const loopSection = song.sections.find(({ id }) => id === loopSectionId);
  return loopSection ? [loopSection] : song.sections;
}

function listLoopBars(song: Song, loopSectionId: string | null): TrackBar[] {
  const barsBySectionId = new Map(
    listLoopSections(song, loopSectionId).map(({ id, barCount }) => [
      id,
      Array.from({ length: barCount }, (_, barIndex): TrackBar => {
        return { position: { sectionId: id, barIndex }, events: [] };
      }),
    ]),
  );
  for (const event of getNoteEvents(song)) {
    barsBySectionId.get(event.sectionId)?.[event.barIndex]?.events.push(event);
  }
  return [...barsBySectionId.values()].flat();
}

export function repeatBars(bars: TrackBar[], minBarCount: number): TrackBar[] {
  const passCount = Math.max(0, Math.ceil(minBarCount / bars.length));
  return Array.from({ length: passCount }, () => bars).flat();
}

export function planLoop(song: Song, options: PlanOptions): TrackPlan {
  const { timeSignature } = song;
  const pulseSeconds = getPracticePulseSeconds(song, options.speedPercent);
  const minBarCount = MIN_LOOP_SECONDS / getBarSeconds({ timeSignature, pulseSeconds });
  return {
    bars: repeatBars(listLoopBars(song, options.loopSectionId), minBarCount),
    timeSignature,
    pattern: song.playbackPattern,
    pulseSeconds,
    hasMetronome: options.hasMetronome,
    isLooping: true,
  };
}

/** The index of the first bar of `plan` at `position`, or -1. */
export function findBarIndex(plan: TrackPlan, position: BarPosition): number {
  return plan.bars.findIndex(
    (bar) =>
      bar.position?.sectionId === position.sectionId && bar.position.barIndex === position.barIndex,
  );
}

/** Equal for two bars exactly when they hold the same notes at the same pulses. */
export function getBarKey({ events }: TrackBar): string {
  return events
    .map(({ startPulse, voicing }) => `${startPulse}:${voicing.bass},${voicing.notes.join()}`)
    .join(" ");
}

export function isSamePlan(first: TrackPlan, second: TrackPlan): boolean {
  const serializePlan = (plan: TrackPlan): string =>
    JSON.stringify({ ...plan, bars: plan.bars.map((bar) => [bar.position, getBarKey(bar)]) });
  return serializePlan(first) === serializePlan(second);
}
