import { useDeferredValue, useMemo } from 'react';
import { useLiveResult } from '../../../components/forms/useLiveResult';
import { comparePlans } from '../../../engine/payoffPlan/comparePlans';
import { findLargestExtra } from '../../../engine/payoffPlan/largestExtra';
import type { Strategy } from '../../../engine/payoffPlan/strategies';
import type { Projection } from '../../../engine/projectPlan';
import type { PayoffForm, PayoffRequest } from './usePayoffForm';

function listChosenDebts({ plan }: Projection, debtIds: readonly string[]) {
  return plan.debts.filter(({ id }) => debtIds.includes(id));
}

export function compareRequest(projection: Projection, request: PayoffRequest) {
  const { debtIds, start, monthlyExtra } = request;
  return comparePlans(projection, listChosenDebts(projection, debtIds), start, monthlyExtra);
}

/**
 * Solves the form's current request. The inputs are deferred, so a tap paints before the solvers
 * run, and the largest extra is not searched again when only the extra changes.
 */
export function usePayoffResults(
  projection: Projection,
  form: PayoffForm,
  chosenStrategy: Strategy,
) {
  const liveRequest = useLiveResult(form);
  const request = useDeferredValue<PayoffRequest | undefined | null>(liveRequest, null);
  const strategy = useDeferredValue(chosenStrategy);
  const { debtIds, start } = request ?? {};
  const comparison = useMemo(
    () => request && compareRequest(projection, request),
    [projection, request],
  );
  const largest = useMemo(() => {
    if (!debtIds || start === undefined) return undefined;
    return findLargestExtra(projection, listChosenDebts(projection, debtIds), start, strategy);
  }, [projection, debtIds, start, strategy]);

  return {
    isValid: liveRequest !== undefined,
    results:
      request && comparison && largest ? { ...request, strategy, comparison, largest } : undefined,
  };
}
