import type { IconName } from '../../../components/ui/Icon';

export const DEFAULT_CATEGORY_ICON: IconName = 'pricetag-outline';

/** The first match wins, so a specific pattern ("pet food") precedes a general one ("food"). */
const ICON_PATTERNS: readonly [RegExp, IconName][] = [
  [/\b(pets?|dogs?|cats?|vets?)\b/i, 'paw-outline'],
  [/\b(child|kid|baby|nursery|family)/i, 'happy-outline'],
  [/\binsurance/i, 'shield-checkmark-outline'],
  [/\b(coffee|caf[eé])/i, 'cafe-outline'],
  [/\b(eat|restaurant|takeaway|lunch|dining)/i, 'restaurant-outline'],
  [/\b(grocer|food|supermarket)/i, 'cart-outline'],
  [/\b(phone|mobile|broadband|internet)/i, 'wifi-outline'],
  [/\b(bill|utilit|energy|electric|gas\b|water|tax\b)/i, 'flash-outline'],
  [/\b(transport|cars?\b|fuel|petrol|commut|bus\b|trains?\b|taxi)/i, 'car-outline'],
  [/\b(home|hous|rent|mortgage|garden)/i, 'home-outline'],
  [/\b(holiday|travel|trip)/i, 'airplane-outline'],
  [/\b(subscription|streaming|tv\b)/i, 'tv-outline'],
  [/\b(gym|sport|fitness)/i, 'barbell-outline'],
  [/\b(health|medic|dent|pharmac)/i, 'medkit-outline'],
  [/\b(gift|present|christmas|birthday|charit)/i, 'gift-outline'],
  [/\b(school|educat|course|book)/i, 'school-outline'],
  [/\bcloth/i, 'shirt-outline'],
  [/\bshop/i, 'bag-handle-outline'],
  [/\b(leisure|fun\b|entertain|hobb|going out|cinema)/i, 'ticket-outline'],
  [/\b(work|salary|pay\b|wage|business)/i, 'briefcase-outline'],
];

/** Chooses an icon from the words of `name`, since a category stores none. */
export function inferCategoryIcon(name: string, fallback = DEFAULT_CATEGORY_ICON): IconName {
  return ICON_PATTERNS.find(([pattern]) => pattern.test(name))?.[1] ?? fallback;
}
