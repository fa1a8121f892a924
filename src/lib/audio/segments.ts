import type { Strike } from "./patterns";
import { PIANO_NOTE_SECONDS } from "./sampleBank";
import { SAMPLE_RATE } from "./wav";

/** One MIDI note of a strike. Frames count from the start of the bar. */
export type Voice = { note: number; gain: number; startFrame: number; frameCount: number };

/** A part of a bar in which the same voices sound throughout. */
export type Segment = { startFrame: number; frameCount: number; voices: Voice[] };

/** Even, because frames are summed in pairs. Rounded down, so that a note ends before the next. */
function toEvenFrameCount(seconds: number): number {
  return 2 * Math.floor((seconds * SAMPLE_RATE) / 2);
}

function getEndFrame(voice: Voice): number {
  return voice.startFrame + voice.frameCount;
}

/** Splits a bar wherever one of `strikes` starts or ends. Silence has no segment. */
export function splitIntoSegments(strikes: readonly Strike[], pulseSeconds: number): Segment[] {
  const voices = strikes.flatMap(({ notes, gain, startPulse, pulseCount }) => {
    const startFrame = toEvenFrameCount(startPulse * pulseSeconds);
    const frameCount = toEvenFrameCount(Math.min(pulseCount * pulseSeconds, PIANO_NOTE_SECONDS));
    return notes.map((note) => ({ note, gain, startFrame, frameCount }));
  });
  const boundaryFrames = Array.from(
    new Set(voices.flatMap((voice) => [voice.startFrame, getEndFrame(voice)])),
  ).sort((first, second) => first - second);

  return boundaryFrames
    .map((startFrame, index) => ({
      startFrame,
      frameCount: (boundaryFrames[index + 1] ?? startFrame) - startFrame,
      voices: voices.filter(
        (voice) => voice.startFrame <= startFrame && startFrame < getEndFrame(voice),
      ),
    }))
    .filter((segment) => segment.voices.length > 0);
}

/** Equal for two segments exactly when they sound the same, wherever they lie in their bars. */
export function getSegmentKey({ startFrame, frameCount, voices }: Segment): string {
  const voiceKeys = voices.map((voice) => `${getVoiceKey(voice)}+${startFrame - voice.startFrame}`);
  return `${frameCount} ${voiceKeys.join()}`;
}

export function getVoiceKey({ note, gain, frameCount }: Voice): string {
  return `${note}:${gain}:${frameCount}`;
}
