import { useTranslation } from 'react-i18next';
import type { Account } from '../../../domain/records';
import {
  getExpectedBalance,
  isEntryIncluded,
  type BalanceReview,
} from '../../../engine/checkIn/balanceReview';
import { DEFAULT_CONFIRMATION } from '../../../engine/edits/confirmBalances';
import { useAppSelector } from '../../../state/hooks';
import { selectBalanceReviews } from '../../../state/selectors/checkInSelectors';
import { useConfirmBalances } from '../useConfirmBalances';
import { usePostingTitle } from '../../shared/postings/usePostingTitle';
import { QuestionNotice } from './QuestionNotice';

const NAMED_CHANGE_COUNT = 3;

interface OutdatedBalanceNoticeProps {
  accounts: readonly Account[];
  onReview(): void;
}

/** Offers the expected balances of `accounts` for confirmation in one tap. */
export function OutdatedBalanceNotice({ accounts, onReview }: OutdatedBalanceNoticeProps) {
  const { t } = useTranslation();
  const getTitle = usePostingTitle();
  const allReviews = useAppSelector(selectBalanceReviews);
  const reviews = allReviews.filter((review) => accounts.includes(review.account));
  const confirmBalances = useConfirmBalances(reviews);
  const { answers } = DEFAULT_CONFIRMATION;

  function describeLargestChanges(review: BalanceReview): string {
    const postings = review.entries
      .filter((entry) => entry.posting.status === 'counted' && isEntryIncluded(entry, answers))
      .map((entry) => entry.posting)
      .sort((first, second) => Math.abs(second.amount) - Math.abs(first.amount));
    const changes = postings
      .slice(0, NAMED_CHANGE_COUNT)
      .map((posting) =>
        t('checkIn.banner.change', { name: getTitle(posting), amount: posting.amount }),
      )
      .join(', ');
    const moreCount = postings.length - NAMED_CHANGE_COUNT;
    return moreCount > 0 ? t('checkIn.banner.moreChanges', { changes, moreCount }) : changes;
  }

  function describeOne(review: BalanceReview) {
    const { name, balanceDate: date } = review.account;
    const balance = getExpectedBalance(review, answers);
    return {
      title:
        allReviews.length === 1
          ? t('checkIn.banner.title', { date })
          : t('checkIn.banner.namedTitle', { name, date }),
      message: t('checkIn.banner.question', { changes: describeLargestChanges(review), balance }),
    };
  }

  function describeSeveral() {
    const lines = reviews.map((review) =>
      t('checkIn.banner.severalLine', {
        name: review.account.name,
        balance: getExpectedBalance(review, answers),
      }),
    );
    return { title: t('checkIn.banner.severalTitle'), message: lines.join('\n') };
  }

  const [firstReview] = reviews;
  return (
    <QuestionNotice
      {...(firstReview && reviews.length === 1 ? describeOne(firstReview) : describeSeveral())}
      accept={{
        label: t('checkIn.banner.confirm'),
        onPress: () => confirmBalances(DEFAULT_CONFIRMATION),
      }}
      decline={{ label: t('checkIn.banner.review'), onPress: onReview }}
    />
  );
}
