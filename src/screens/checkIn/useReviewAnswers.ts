import { useState } from 'react';
import {
  isEntryIncluded,
  type ReviewAnswers,
  type ReviewEntry,
} from '../../engine/checkIn/balanceReview';

export interface AnswerState {
  answers: ReviewAnswers;
  toggleEntry(entry: ReviewEntry): void;
}

/** Holds the ticks of a balance review, starting with the entries of `includedKeys` ticked. */
export function useReviewAnswers(includedKeys: readonly string[] = []): AnswerState {
  const [answers, setAnswers] = useState<ReviewAnswers>(
    () => new Map(includedKeys.map((key) => [key, true])),
  );
  return {
    answers,
    toggleEntry: (entry) =>
      setAnswers(new Map(answers).set(entry.key, !isEntryIncluded(entry, answers))),
  };
}
