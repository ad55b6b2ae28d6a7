import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectViewedScenario } from '../../state/selectors/viewSelectors';
import { getScenarioName } from '../shared/scenarioName';

/** Names what an answer is about: the account, if one is given, and the viewed scenario. */
export function useAnswerSubtitle(accountName?: string): string {
  const { t } = useTranslation();
  const scenarioName = getScenarioName(t, useAppSelector(selectViewedScenario));
  return accountName === undefined ? scenarioName : `${accountName} · ${scenarioName}`;
}
