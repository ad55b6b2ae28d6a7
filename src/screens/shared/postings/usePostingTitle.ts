import { useTranslation } from 'react-i18next';
import type { Posting } from '../../../engine/accounts/postings';
import { useAppSelector } from '../../../state/hooks';
import { selectPlan } from '../../../state/selectors/planSelectors';
import { describePosting } from './describePosting';

export function usePostingTitle(): (posting: Posting) => string {
  const { t } = useTranslation();
  const plan = useAppSelector(selectPlan);
  return (posting) => describePosting(t, posting, plan).title;
}
