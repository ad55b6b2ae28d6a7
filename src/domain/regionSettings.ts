import type { Settings } from './records';

function splitCodes(codes: string): string[] {
  return codes.split(/\s+/);
}

/** The ISO 4217 code of a national currency starts with its region's code. */
const NATIONAL_CURRENCIES = splitCodes(
  `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
  CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD FKP GBP GEL GHS GIP GMD GNF
  GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KRW KWD KYD KZT LAK
  LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR
  NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD
  SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST YER ZAR
  ZMW`,
);

const REGIONS_BY_SHARED_CURRENCY = {
  EUR: splitCodes(
    `AD AT AX BE BG CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MQ MT NL PT RE SI SK SM VA XK
    YT`,
  ),
  GBP: splitCodes('GG IM JE'),
  CHF: splitCodes('LI'),
  DKK: splitCodes('FO GL'),
  XAF: splitCodes('CF CG CM GA GQ TD'),
  XOF: splitCodes('BF BJ CI GW ML NE SN TG'),
};

const SUNDAY_START_REGIONS = splitCodes(
  `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ
  NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW US VE VI WS YE ZA ZW`,
);
const SATURDAY_START_REGIONS = splitCodes('AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY');

const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

/** Returns the two-letter region of a BCP 47 tag: "TW" for "zh-Hant-TW". */
export function getRegion(locale: string): string | undefined {
  return locale.split('-').find((subtag) => /^[A-Z]{2}$/.test(subtag));
}

/** Most regions that are in neither table use a dollar. */
function getCurrencyCode(region: string): string {
  const shared = Object.entries(REGIONS_BY_SHARED_CURRENCY).find(([, regions]) =>
    regions.includes(region),
  );
  return shared?.[0] ?? NATIONAL_CURRENCIES.find((code) => code.startsWith(region)) ?? 'USD';
}

/** Reads the symbol from a formatted zero, since Hermes on iOS has no `formatToParts`. */
function readCurrencySymbol(locale: string, currency: string): string {
  const digits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const amount = new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits }).format(
    0,
  );
  const zero = new Intl.NumberFormat(locale).format(0);
  return amount.replace(zero, '').replace(DIRECTION_MARKS, '').trim();
}

function getFirstWeekday(region: string): number {
  if (SUNDAY_START_REGIONS.includes(region)) return 0;
  return SATURDAY_START_REGIONS.includes(region) ? 6 : 1;
}

/** Returns the currency symbol and week start of the region of `locale`, if it names one. */
export function getRegionSettings(locale: string): Partial<Settings> {
  const region = getRegion(locale);
  if (region === undefined) return {};
  return {
    currency: readCurrencySymbol(locale, getCurrencyCode(region)),
    weekStart: getFirstWeekday(region),
  };
}
