/**
 * Resumable work. It yields its progress, from 0 to 1, after each short step, so that the caller
 * can render between steps, or cancel by not resuming.
 */
export type Steps<Result> = Generator<number, Result, void>;

export const ROWS_PER_STEP = 250;

export function* visitInSteps<Value>(
  values: readonly Value[],
  visitValue: (value: Value) => void,
): Steps<void> {
  for (let start = 0; start < values.length; start += ROWS_PER_STEP) {
    yield start / values.length;
    values.slice(start, start + ROWS_PER_STEP).forEach(visitValue);
  }
}

/** Maps the progress of `steps` onto the range `from` to `to` of a larger task. */
export function* scaleProgress<Result>(
  from: number,
  to: number,
  steps: Steps<Result>,
): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

export function runAllSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
