import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/forms/FormSheet';
import { useAppSelector } from '../../state/hooks';
import { selectBalanceReviews } from '../../state/selectors/checkInSelectors';
import { selectToday } from '../../state/selectors/planSelectors';
import { AccountReview } from './components/AccountReview';
import { ExpiredItemNotices } from './components/ExpiredItemNotices';
import { useCheckInForm } from './useCheckInForm';
import { useConfirmBalances } from './useConfirmBalances';
import { useReviewAnswers } from './useReviewAnswers';

export interface CheckInRequest {
  /** The account whose section starts unfolded. */
  accountId: string | undefined;
  /** An extra debt payment that starts ticked. */
  paidExtraId?: string;
}

export function CheckInSheet({
  accountId,
  paidExtraId,
  onClose,
}: CheckInRequest & { onClose(): void }) {
  const { t } = useTranslation();
  const reviews = useAppSelector(selectBalanceReviews);
  const answerState = useReviewAnswers(paidExtraId === undefined ? [] : [paidExtraId]);
  const form = useCheckInForm(reviews, answerState.answers, useAppSelector(selectToday));
  const confirmBalances = useConfirmBalances(reviews);

  return (
    <FormSheet
      title={t('checkIn.sheet.title', { count: reviews.length })}
      subtitle={t('checkIn.sheet.subtitle')}
      form={form}
      saveLabel={t('checkIn.sheet.confirm')}
      onSave={(confirmation) => confirmBalances(confirmation) && onClose()}
      onClose={onClose}
    >
      {reviews.map((review) => (
        <AccountReview
          key={review.account.id}
          {...answerState}
          form={form}
          review={review}
          isInitiallyOpen={reviews.length === 1 || review.account.id === accountId}
        />
      ))}
      <ExpiredItemNotices />
    </FormSheet>
  );
}
