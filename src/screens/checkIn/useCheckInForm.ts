import type { InputType } from '../../components/forms/inputText';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { COLLECTIONS } from '../../domain/collections';
import type { Day } from '../../domain/day';
import type { Money } from '../../domain/money';
import { validateFields } from '../../domain/validation/validateRecord';
import { validateUpcomingDate } from '../../domain/validation/validateUpcomingDate';
import type { BalanceReview, ReviewAnswers, ReviewEntry } from '../../engine/checkIn/balanceReview';
import { listLateEntries, type BalanceConfirmation } from '../../engine/edits/confirmBalances';

type CheckInInput = Record<`balance${number}`, Money> & Record<`newDate${number}`, Day>;

const OPTIONAL_BALANCE = { ...COLLECTIONS.accounts.fields.balance, isOptional: true };

/** A form with a balance for each review and a date for each late entry. */
export function useCheckInForm(
  reviews: readonly BalanceReview[],
  answers: ReviewAnswers,
  today: Day,
) {
  // Fields are named by index, because react-hook-form reads punctuation in an id as a path.
  const entryKeys = reviews.flatMap((review) => review.entries.map((entry) => entry.key));
  const getBalanceField = (review: BalanceReview) => `balance${reviews.indexOf(review)}` as const;
  const getDateField = (entry: ReviewEntry) => `newDate${entryKeys.indexOf(entry.key)}` as const;
  const lateEntries = listLateEntries(reviews, answers);

  const form = useEditorForm<CheckInInput, BalanceConfirmation>({
    inputTypes: Object.fromEntries<InputType>([
      ...reviews.map((review) => [getBalanceField(review), 'money'] as const),
      ...lateEntries.map((entry) => [getDateField(entry), 'day'] as const),
    ]),
    initialInput: {},
    buildResult: (input) => ({
      answers,
      balances: new Map(
        reviews.map((review) => [review.account.id, input[getBalanceField(review)]]),
      ),
      newDates: new Map(lateEntries.map((entry) => [entry.key, input[getDateField(entry)]])),
    }),
    validateResult: (_, input) => [
      ...reviews.flatMap((review) =>
        validateFields({ [getBalanceField(review)]: OPTIONAL_BALANCE }, input),
      ),
      ...lateEntries
        .map(getDateField)
        .flatMap((field) => validateUpcomingDate(field, input[field], today)),
    ],
  });
  return { ...form, getBalanceField, getDateField };
}

export type CheckInForm = ReturnType<typeof useCheckInForm>;
