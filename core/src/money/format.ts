import { languageOf } from '../account/language';
import { decimalMarkOf } from './decimalMark';

const MINUS = '−';
const formatters = new Map<string, Intl.NumberFormat>();

/** The tag itself, or a stand-in when Intl would give it another decimal mark than its region's. */
function numberTagOf(localeTag: string): string {
  const mark = decimalMarkOf(localeTag);
  if (new Intl.NumberFormat(localeTag).format(1.5).includes(mark)) return localeTag;
  return mark === ',' ? 'es-ES' : `${languageOf(localeTag)}-US`;
}

function formatSize(cents: number, currency: string, localeTag: string, digits: 0 | 2): string {
  const key = `${localeTag} ${currency} ${digits}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(numberTagOf(localeTag), {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formatters.set(key, formatter);
  }
  return formatter.format(Math.abs(cents) / 100);
}

// Signs are written here because Hermes has no `signDisplay` on iOS.
const signOf = (value: number) => (value > 0 ? '+' : value < 0 ? MINUS : '');

/** "$1,234.50", "−12,00 €" */
export const formatMoney = (cents: number, currency: string, localeTag: string): string =>
  (cents < 0 ? MINUS : '') + formatSize(cents, currency, localeTag, 2);

/** "+$50.00", "−$12.00", "$0.00" */
export const formatMoneyChange = (cents: number, currency: string, localeTag: string): string =>
  signOf(cents) + formatSize(cents, currency, localeTag, 2);

/** "$1,235", for a chart's axis. */
export const formatWholeMoney = (cents: number, currency: string, localeTag: string): string =>
  (cents <= -50 ? MINUS : '') + formatSize(cents, currency, localeTag, 0);

/** A cent against a salary gives a percent that says nothing and fits nowhere. */
const MAX_PERCENT = 99_999;

/** "+50%", "−100%", "0%", ">+99999%" */
export function formatPercentChange(percent: number): string {
  const beyond = percent > MAX_PERCENT ? '>' : percent < -MAX_PERCENT ? '<' : '';
  return `${beyond}${signOf(percent)}${Math.min(Math.abs(percent), MAX_PERCENT)}%`;
}

/** A part of a whole: "74%", "<1%" */
export const formatShare = (share: number): string =>
  share < 0.005 ? '<1%' : `${Math.round(share * 100)}%`;
