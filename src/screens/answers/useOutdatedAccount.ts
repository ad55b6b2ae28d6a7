import { useAppSelector } from '../../state/hooks';
import { selectOutdatedAccounts } from '../../state/selectors/checkInSelectors';

/**
 * Returns the first of `accountIds` that needs a check-in. Its forecast omits the bills that fell
 * due since its balance date, so an answer for it is withheld.
 */
export function useOutdatedAccount(accountIds: readonly (string | undefined)[]) {
  return useAppSelector(selectOutdatedAccounts).find(({ id }) => accountIds.includes(id));
}
