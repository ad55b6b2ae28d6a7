import { findById } from '../../domain/plan';
import type { RootState } from '../rootReducer';
import { selectActiveAccounts } from './planSelectors';

/** Returns undefined for the combined view, and once the chosen account is archived or deleted. */
export const selectViewedAccount = (state: RootState) =>
  findById(selectActiveAccounts(state), state.view.accountId);

/** Returns undefined for the baseline, and once the chosen scenario is deleted. */
export const selectViewedScenario = (state: RootState) =>
  findById(state.plan.scenarios, state.view.scenarioId);

export const selectHorizon = (state: RootState) =>
  state.view.horizon ?? state.plan.settings.defaultHorizon;

/** Returns the account to preselect in a new record. */
export function selectDefaultAccountId(state: RootState): string | undefined {
  const accounts = selectActiveAccounts(state);
  const currentAccount = accounts.find((account) => account.type === 'current');
  return (selectViewedAccount(state) ?? currentAccount ?? accounts[0])?.id;
}
