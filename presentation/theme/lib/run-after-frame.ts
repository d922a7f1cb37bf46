type Batch = Set<() => void>;

/** The callbacks since the last frame. They share its frame requests, because one command can defer dozens. */
let openBatch: Batch | null = null;

function scheduleBatch(): Batch {
  const batch: Batch = new Set();
  // The first frame can come before React's render.
  requestAnimationFrame(() => {
    openBatch = null;
    requestAnimationFrame(() => batch.forEach((callback) => callback()));
  });
  return batch;
}

/**
 * Runs `callback` after a frame that shows the updates which are pending now. Returns a cancel function.
 * Use it instead of a React transition: FlashList changes its layout state while it renders, so a render that
 * React discards can crash it.
 */
export function runAfterFrame(callback: () => void): () => void {
  openBatch ??= scheduleBatch();
  const batch = openBatch.add(callback);
  return () => void batch.delete(callback);
}
