import { addFrames } from "./mixing";
import { SAMPLE_RATE, toFrameCount } from "./wav";

const CLICK_SECONDS = 0.02;
const CLICK_DECAY_SECONDS = 0.004;

function synthesizeClick(frequencyHz: number, peak: number): Int16Array {
  return Int16Array.from({ length: toFrameCount(CLICK_SECONDS) }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const envelope = Math.exp(-seconds / CLICK_DECAY_SECONDS);
    return peak * envelope * Math.sin(2 * Math.PI * frequencyHz * seconds);
  });
}

const ACCENTED_CLICK = synthesizeClick(2_000, 4_700);
const UNACCENTED_CLICK = synthesizeClick(1_500, 2_200);

export function addClick(
  target: Int16Array,
  startFrame: number,
  isAccented: boolean,
  gain: number,
): void {
  addFrames(target, isAccented ? ACCENTED_CLICK : UNACCENTED_CLICK, startFrame, gain);
}
