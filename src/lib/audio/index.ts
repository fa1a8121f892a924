export { getStepSeconds, renderClip, renderSequence } from "./clips";
export { EPSILON_SECONDS, getCueAt, mapTrackSeconds, type Cue } from "./cues";
export { findSoundingEvent, findUpcomingEvent } from "./eventLookup";
export { planLeadIn } from "./leadIn";
export { decodeSampleBank, type SampleBank } from "./sampleBank";
export { createSongRenderer, type SongRenderer } from "./songRenderer";
export {
  findBarIndex,
  getBarSeconds,
  getPracticePulseSeconds,
  isSamePlan,
  listLoopSections,
  planLoop,
  type PlanOptions,
  type TrackPlan,
} from "./trackPlan";
