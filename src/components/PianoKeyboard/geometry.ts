import { getPlayableRange, isBlackKey } from "@/lib/instruments";
import { sizes } from "@/themes";

const OCTAVE_WHITE_KEY_COUNT = 8;
const TWO_OCTAVE_WHITE_KEY_COUNT = 15;
const COMPACT_WHITE_KEY_WIDTH = 34;
const BLACK_KEY_WIDTH_RATIO = 0.72;
const BLACK_KEY_HEIGHT_RATIO = 0.6;
const COMPACT_HEIGHT = 116;
const REGULAR_HEIGHT = 200;
const MAX_HEIGHT = 300;

type GeometryOptions = {
  /** The root that the keyboard opens at. */
  startMidi: number;
  viewportWidth: number;
  isScrollable: boolean;
  isCompact: boolean;
  expandedHeight: number | undefined;
};

export type KeyFrame = {
  midi: number;
  isBlack: boolean;
  left: number;
  width: number;
  height: number;
};

type KeyboardGeometry = {
  width: number;
  height: number;
  markerSize: number;
  /** In ascending pitch. */
  keys: KeyFrame[];
  /** The scroll offset that centres the octave above `startMidi`, or starts at it if too wide. */
  initialOffset: number;
};

function getWhiteKeyWidth({ viewportWidth, isScrollable, isCompact }: GeometryOptions): number {
  if (isScrollable) return Math.max(sizes.touchTarget, viewportWidth / TWO_OCTAVE_WHITE_KEY_COUNT);
  const fittingCount = Math.floor(
    viewportWidth / (isCompact ? COMPACT_WHITE_KEY_WIDTH : sizes.touchTarget),
  );
  const keyCount = Math.min(
    TWO_OCTAVE_WHITE_KEY_COUNT,
    Math.max(OCTAVE_WHITE_KEY_COUNT + 1, fittingCount),
  );
  return viewportWidth / keyCount;
}

/** A keyboard that does not scroll starts at the white key of `startMidi` and fills the viewport. */
export function createKeyboardGeometry(options: GeometryOptions): KeyboardGeometry {
  const { startMidi, viewportWidth, isScrollable, isCompact, expandedHeight } = options;
  const whiteWidth = getWhiteKeyWidth(options);
  const blackWidth = whiteWidth * BLACK_KEY_WIDTH_RATIO;
  const height = Math.min(
    MAX_HEIGHT,
    expandedHeight ?? (isCompact ? COMPACT_HEIGHT : REGULAR_HEIGHT),
  );
  const range = getPlayableRange("piano");
  const firstMidi = isScrollable ? range.min : startMidi - Number(isBlackKey(startMidi));
  const maxWhiteCount = isScrollable ? Infinity : Math.round(viewportWidth / whiteWidth);
  const lastMidi = isScrollable ? range.max : Infinity;

  const keys: KeyFrame[] = [];
  let whiteCount = 0;
  for (let midi = firstMidi; midi <= lastMidi && whiteCount < maxWhiteCount; midi += 1) {
    const edgeX = whiteCount * whiteWidth;
    if (isBlackKey(midi)) {
      const blackHeight = height * BLACK_KEY_HEIGHT_RATIO;
      keys.push({
        midi,
        isBlack: true,
        left: edgeX - blackWidth / 2,
        width: blackWidth,
        height: blackHeight,
      });
    } else {
      keys.push({ midi, isBlack: false, left: edgeX, width: whiteWidth, height });
      whiteCount += 1;
    }
  }

  const width = whiteCount * whiteWidth;
  const startKey = keys.find(({ midi }) => midi === startMidi);
  const octaveWidth = (OCTAVE_WHITE_KEY_COUNT - 1) * whiteWidth + (startKey?.width ?? 0);
  const startOffset = (startKey?.left ?? 0) - Math.max(0, viewportWidth - octaveWidth) / 2;
  return {
    width,
    height,
    markerSize: Math.round(whiteWidth * 0.62),
    keys,
    initialOffset: Math.max(0, Math.min(startOffset, width - viewportWidth)),
  };
}
