export type ViolationReason =
  | 'required'
  | 'notText'
  | 'textTooLong'
  | 'notColour'
  | 'notDate'
  | 'yearOutOfRange'
  | 'notBoolean'
  | 'notNumber'
  | 'tooManyDecimals'
  | 'notPositive'
  | 'negative'
  | 'amountTooLarge'
  | 'rateTooLarge'
  | 'integerOutOfRange'
  | 'unknownValue'
  | 'lowAboveExpected'
  | 'highBelowExpected'
  | 'endBeforeStart'
  | 'pastDate'
  | 'transferToSelf'
  | 'futureDate'
  | 'duplicateName'
  | 'conflictingField'
  | 'missingPartner'
  | 'duplicateId'
  | 'danglingReference';

/** A broken rule. Each reason has a message under `validation` in the i18n resources. */
export interface Violation {
  field: string;
  reason: ViolationReason;
  /** Interpolation values for the message: `min`, `max`, `allowed` or `otherField`. */
  params?: Readonly<Record<string, string | number>>;
}
