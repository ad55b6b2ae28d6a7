const SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** "1st", "12th", "23rd". i18next's ordinals need `Intl.PluralRules`, which Hermes lacks. */
export function formatOrdinal(value: number): string {
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  return `${value}${(isTeen ? undefined : SUFFIXES[value % 10]) ?? 'th'}`;
}
