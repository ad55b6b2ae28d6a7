import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { getCashflowTone } from '../../../components/ui/amountTones';
import { Button } from '../../../components/ui/Button';
import { ValueRow } from '../../../components/ui/ValueRow';
import { sumMoney } from '../../../domain/money';
import {
  isEntryIncluded,
  type BalanceReview,
  type ReviewEntry,
} from '../../../engine/checkIn/balanceReview';
import { useFormat } from '../../../i18n/format';
import type { CheckInForm } from '../useCheckInForm';
import { usePostingTitle } from '../../shared/postings/usePostingTitle';
import type { AnswerState } from '../useReviewAnswers';
import { EntryCheckRow } from './EntryCheckRow';
import { EntryGroup } from './EntryGroup';

const PAGE_SIZE = 20;

/** These cannot be late, so each kind is shown as one total. */
const TOTALLED_KINDS = ['spend', 'budgetShare', 'interest'] as const;

function KindTotals({ entries }: { entries: readonly ReviewEntry[] }) {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormat();
  return TOTALLED_KINDS.map((kind) => {
    const amounts = entries
      .filter(({ posting }) => posting.kind === kind)
      .map(({ posting }) => posting.amount);
    const total = sumMoney(amounts);
    if (amounts.length === 0) return null;
    return (
      <ValueRow
        key={kind}
        title={t(`checkIn.sheet.totals.${kind}`)}
        value={formatSignedMoney(total)}
        valueTone={getCashflowTone(total)}
      />
    );
  });
}

export interface ReviewProps extends AnswerState {
  form: CheckInForm;
  review: BalanceReview;
}

/** Lists what fell due since the stored balance, and takes a new date for anything that is late. */
export function PastEntries({ form, review, ...answerState }: ReviewProps) {
  const { t } = useTranslation();
  const getTitle = usePostingTitle();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const entries = review.entries.filter((entry) => entry.group === 'past');
  if (entries.length === 0) return null;
  const movableEntries = entries.filter(({ posting }) =>
    TOTALLED_KINDS.every((kind) => kind !== posting.kind),
  );
  const { balance, balanceDate } = review.account;

  return (
    <EntryGroup
      title={t('checkIn.sheet.pastTitle', { balance, date: balanceDate })}
      hint={movableEntries.length > 0 ? t('checkIn.sheet.pastHint') : undefined}
    >
      {movableEntries.length > visibleCount && (
        <Button
          variant="text"
          label={t('checkIn.sheet.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {movableEntries.slice(-visibleCount).map((entry, index) => (
        <Fragment key={`${entry.key}${index}`}>
          <EntryCheckRow entry={entry} {...answerState} />
          {!isEntryIncluded(entry, answerState.answers) && (
            <DateField
              form={form}
              name={form.getDateField(entry)}
              label={t('checkIn.sheet.newDate', { name: getTitle(entry.posting) })}
            />
          )}
        </Fragment>
      ))}
      <KindTotals entries={entries} />
    </EntryGroup>
  );
}
