import type { IconName } from './Icon';

/** One choice of a picker, chip group or segmented control. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers, such as "3 months" for "3M". */
  accessibilityLabel?: string;
  icon?: IconName;
  /** A category's own colour, shown as a dot in a picker. */
  color?: string;
}

export interface SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}
