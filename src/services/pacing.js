const SLICE_MS = 60;

/**
 * Long work shares one thread with the screen. After each slice of it, `rest` reports the progress
 * and gives a promise that lets it paint; in between it gives null.
 */
export function createPacer(onProgress) {
  let restedAt = performance.now();
  let furthest = 0;

  return function rest(fraction) {
    if (performance.now() - restedAt < SLICE_MS) return null;
    furthest = Math.max(furthest, fraction);
    onProgress(furthest);
    return new Promise((resolve) => setTimeout(resolve, 0)).then(() => {
      restedAt = performance.now();
    });
  };
}

/** Maps a step's own progress, 0 to 1, onto its stretch of the whole. */
export const stretchOf = (report, from, to) => (fraction) => report(from + (to - from) * fraction);
