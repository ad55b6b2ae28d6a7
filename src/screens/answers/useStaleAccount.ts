import type { Account } from '../../domain/records';
import { useAppSelector } from '../../state/hooks';
import { selectOutdatedAccounts } from '../../state/selectors/checkInSelectors';

/** Finds the first of `accountIds` in which anything has fallen due since its balanceDate. */
export function useStaleAccount(accountIds: readonly (string | undefined)[]): Account | undefined {
  return useAppSelector(selectOutdatedAccounts).find(({ id }) => accountIds.includes(id));
}
