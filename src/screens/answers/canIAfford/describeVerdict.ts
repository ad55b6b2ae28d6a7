import type { TFunction } from 'i18next';
import type { Affordability } from '../../../engine/answers/affordability';
import type { AnswerHeadlineProps } from '../components/AnswerHeadline';

/** Describes whether an immediate purchase fits. */
export function describeVerdict(t: TFunction, answer: Affordability): AnswerHeadlineProps {
  const { account, immediate, expected, worst, searchEnd } = answer;
  const { name } = account;
  const { range, shortDate, currentShortDate, laterShortDate } = immediate;
  const breach = account.type === 'credit' ? 'pastLimit' : 'belowZero';

  if (answer.fitsImmediately) {
    const hasNoLaterShortfall = laterShortDate === undefined;
    const sentences = [
      t(`answers.afford.stays.${breach}`, { name, date: range.last }),
      worst?.range.first !== range.first && t('answers.afford.notInWorstCase'),
      !hasNoLaterShortfall && t('answers.afford.laterShort', { date: laterShortDate }),
    ];
    return {
      tone: hasNoLaterShortfall ? 'positive' : 'warning',
      icon: 'checkmark-circle-outline',
      figure: t(hasNoLaterShortfall ? 'answers.afford.yes' : 'answers.afford.yesForNow'),
      sentence: sentences.filter(Boolean).join(' '),
    };
  }

  const reason =
    currentShortDate !== undefined
      ? t(`answers.afford.alreadyShort.${breach}`, { name, date: currentShortDate })
      : t(`answers.afford.goesShort.${breach}`, { name, date: shortDate! });
  return expected
    ? {
        tone: 'warning',
        icon: 'time-outline',
        figure: t('answers.afford.notYet'),
        sentence: `${t('answers.afford.fitsFrom', { date: expected.range.first })} ${reason}`,
      }
    : {
        tone: 'negative',
        icon: 'close-circle-outline',
        figure: t('answers.afford.no'),
        sentence: `${reason} ${t('answers.afford.neverFits', { date: searchEnd })}`,
      };
}
