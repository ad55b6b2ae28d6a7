import { useTranslation } from 'react-i18next';
import { getCashflowTone } from '../../../components/ui/amountTones';
import { CheckRow } from '../../../components/ui/CheckRow';
import { isEntryIncluded, type ReviewEntry } from '../../../engine/checkIn/balanceReview';
import { useFormat } from '../../../i18n/format';
import { usePostingTitle } from '../../shared/postings/usePostingTitle';
import type { AnswerState } from '../useReviewAnswers';

export function EntryCheckRow({
  entry,
  answers,
  toggleEntry,
}: AnswerState & { entry: ReviewEntry }) {
  const { t } = useTranslation();
  const { formatDay, formatSignedMoney } = useFormat();
  const getTitle = usePostingTitle();
  const { date, amount } = entry.posting;
  return (
    <CheckRow
      title={getTitle(entry.posting)}
      subtitle={entry.extra ? t('checkIn.sheet.extra', { date }) : formatDay(date)}
      value={formatSignedMoney(amount)}
      valueTone={getCashflowTone(amount)}
      isChecked={isEntryIncluded(entry, answers)}
      onPress={() => toggleEntry(entry)}
    />
  );
}
