import { useTranslation } from 'react-i18next';
import type { ReviewEntry } from '../../../engine/checkIn/balanceReview';
import type { AnswerState } from '../useReviewAnswers';
import { EntryCheckRow } from './EntryCheckRow';
import { EntryGroup } from './EntryGroup';

/** Asks which of the postings due on a balance's date, or soon after, it already includes. */
export function UpcomingEntries({
  entries,
  ...answerState
}: AnswerState & { entries: readonly ReviewEntry[] }) {
  const { t } = useTranslation();
  const upcomingEntries = entries.filter((entry) => entry.group === 'upcoming');
  if (upcomingEntries.length === 0) return null;
  return (
    <EntryGroup title={t('checkIn.sheet.upcomingTitle')} hint={t('checkIn.sheet.upcomingHint')}>
      {upcomingEntries.map((entry, index) => (
        <EntryCheckRow key={index} entry={entry} {...answerState} />
      ))}
    </EntryGroup>
  );
}
