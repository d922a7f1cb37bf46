/**
 * Runs `callback` after a frame that shows the updates which are pending now. Returns a cancel function.
 * Use it instead of a React transition: FlashList changes its layout state while it renders, so a render that
 * React discards can crash it.
 */
export function runAfterFrame(callback: () => void): () => void {
  // The first frame can come before React's render.
  let frameId = requestAnimationFrame(() => {
    frameId = requestAnimationFrame(() => callback());
  });
  return () => cancelAnimationFrame(frameId);
}
