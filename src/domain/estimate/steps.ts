/** Work that pauses often, so that whoever runs it can let the screen answer in between. */
export type Steps<Result> = Generator<void, Result, void>;

/** Half a frame at 60 Hz. */
const SLICE_MS = 8;

export function runAtOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Gives the event loop a turn every few milliseconds. Rejects once `signal` is aborted. */
export async function runInSlices<Result>(steps: Steps<Result>, signal?: AbortSignal): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new Error('The work was cancelled.');
    const sliceEnd = Date.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (Date.now() < sliceEnd);
  }
}
