import { useEffect, useState } from 'react';
import type { Steps } from '../../csv/steps';

/** Short enough that a tap on Cancel is answered within 100 ms. */
const TIME_SLICE_MS = 40;

function runTimeSlice<Result>(steps: Steps<Result>): IteratorResult<number, Result> {
  const deadline = Date.now() + TIME_SLICE_MS;
  let step = steps.next();
  while (!step.done && Date.now() < deadline) step = steps.next();
  return step;
}

/**
 * Runs resumable work between renders, and returns its latest step. A new `createSteps` cancels the
 * previous work, as does unmounting.
 */
export function useSteps<Result>(
  createSteps: (() => Steps<Result>) | undefined,
): IteratorResult<number, Result> {
  const [latest, setLatest] = useState<{ source: unknown; step: IteratorResult<number, Result> }>();

  useEffect(() => {
    if (!createSteps) return;
    const steps = createSteps();
    let timer = setTimeout(resumeWork, 0);
    function resumeWork() {
      const step = runTimeSlice(steps);
      setLatest({ source: createSteps, step });
      if (!step.done) timer = setTimeout(resumeWork, 0);
    }
    return () => clearTimeout(timer);
  }, [createSteps]);

  return latest && latest.source === createSteps ? latest.step : { done: false, value: 0 };
}
