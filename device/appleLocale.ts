/**
 * Converts an Apple locale identifier to a BCP 47 tag. When the phone's region differs from its
 * language's, iOS puts the region in an `rg` keyword: "en_US@rg=gbzzzz" converts to "en-GB".
 */
export function convertAppleLocale(identifier: string): string {
  const [language, languageRegion] = identifier.replace(/@.*/, '').split(/_(?=[A-Z\d]{2})/);
  const regionOverride = /[@;]rg=([a-z]{2})/.exec(identifier)?.[1]?.toUpperCase();
  const region = regionOverride ?? languageRegion;
  return [language, region].filter(Boolean).join('-').replace('_', '-');
}
