/** A little more than the interval between a track's progress reports. */
const LOOKAHEAD_SECONDS = 0.15;

/** Shows the state at `seconds` and returns the time of the next change. */
export type PositionHandler = (seconds: number) => number;

export type PositionFollower = {
  reportPosition(seconds: number): void;
  cancel(): void;
};

/**
 * Progress reports come every 100 ms, which is too coarse for a highlight that moves on the beat.
 * This also calls `onPosition` from a timer at the exact time of a change between two reports.
 */
export function createPositionFollower(onPosition: PositionHandler): PositionFollower {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let predictedSeconds: number | null = null;

  return {
    reportPosition(seconds) {
      // A report that was sent just before the predicted change would move the highlight back.
      const lagSeconds = predictedSeconds === null ? 0 : predictedSeconds - seconds;
      if (lagSeconds > 0 && lagSeconds < LOOKAHEAD_SECONDS) return;

      clearTimeout(timer);
      predictedSeconds = null;
      const changeSeconds = onPosition(seconds);
      if (changeSeconds - seconds > LOOKAHEAD_SECONDS) return;
      timer = setTimeout(
        () => {
          predictedSeconds = changeSeconds;
          onPosition(changeSeconds);
        },
        (changeSeconds - seconds) * 1000,
      );
    },
    cancel: () => clearTimeout(timer),
  };
}
