import type { PlanEdit } from '../../domain/plan';
import type { Posting } from '../../engine/accounts/postings';
import type { OccurrenceKey } from '../../domain/edits/overrideOccurrence';

export type OccurrenceStep = 'menu' | 'move' | 'amount' | 'settle';

export interface OccurrenceStepProps {
  posting: Posting;
  occurrenceKey: OccurrenceKey;
  header: { title: string; subtitle: string };
  /** Applies an undoable edit with `message` as its toast, and ends the flow. */
  onApply(edit: PlanEdit, message: string): void;
  onClose(): void;
}
