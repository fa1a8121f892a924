export { getStepSeconds, renderClip, renderSequence } from "./clips";
export { getCueAt, mapTrackSeconds, type Cue } from "./cues";
export { decodeSampleBank, type SampleBank } from "./sampleBank";
export { createSongRenderer, type SongRenderer } from "./songRenderer";
export {
  findBarIndex,
  getBarSeconds,
  isSamePlan,
  listLoopSections,
  planCountIn,
  planLoop,
  type PlanOptions,
  type TrackPlan,
} from "./trackPlan";
