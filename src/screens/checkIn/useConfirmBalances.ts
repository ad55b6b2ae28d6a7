import { useTranslation } from 'react-i18next';
import type { BalanceReview } from '../../engine/checkIn/balanceReview';
import { confirmBalances, type BalanceConfirmation } from '../../engine/edits/confirmBalances';
import { createId } from '../../state/createId';
import { useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/selectors/planSelectors';
import { usePlanEditor } from '../shared/usePlanEditor';

export function useConfirmBalances(reviews: readonly BalanceReview[]) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const applyEdit = usePlanEditor();
  return (confirmation: BalanceConfirmation): boolean =>
    applyEdit(confirmBalances(reviews, confirmation, today, createId), {
      message: t('checkIn.confirmed', { count: reviews.length }),
      isUndoable: true,
    });
}
