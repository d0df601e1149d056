/** Lets the screen draw before synchronous work continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Leaves room for the last step and a render within the 50 ms that a user notices. */
const SLICE_MS = 12;

/** Runs `steps` to the end, passes each value to `onProgress`, and yields to the event loop after each slice. */
export async function runInSlices<Progress, Result>(
  steps: Iterator<Progress, Result>,
  onProgress?: (progress: Progress) => void,
): Promise<Result> {
  let sliceEndMs = performance.now() + SLICE_MS;
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    if (performance.now() < sliceEndMs) continue;
    await yieldToEventLoop();
    sliceEndMs = performance.now() + SLICE_MS;
  }
}
