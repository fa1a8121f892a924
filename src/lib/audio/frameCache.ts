type FrameCache = {
  /** Returns the cached frames for `key`, calling `render` on a miss. */
  getOrRender(key: string, render: () => Int16Array): Int16Array;
};

/** Evicts the least recently used entries once it holds more than `maxByteCount` bytes. */
export function createFrameCache(maxByteCount: number): FrameCache {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const entries = new Map<string, Int16Array>();
  let byteCount = 0;

  function evictOverflow(): void {
    for (const [key, frames] of entries) {
      if (byteCount <= maxByteCount) return;
      entries.delete(key);
      byteCount -= frames.byteLength;
    }
  }

  return {
    getOrRender(key, render) {
      const frames = entries.get(key) ?? render();
      if (!entries.delete(key)) byteCount += frames.byteLength;
      entries.set(key, frames);
      evictOverflow();
      return frames;
    },
  };
}
