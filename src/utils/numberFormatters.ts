import type { DecimalSeparator } from '@footing/domain/money';
import { i18n } from '../i18n/i18n';
import { memoizeByKey } from './memoizeByKey';

const MINUS_SIGN = '\u2212';
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export interface NumberFormatters {
  /** "−$129.00", with two decimals in every currency. `showPlus` gives an inflow a "+". */
  formatAmount(amountCents: number, currency: string, options?: { showPlus?: boolean }): string;
  /** "10,000" */
  formatCount(count: number): string;
  /** "62%" for 0.62. */
  formatPercent(fraction: number): string;
  /** "184 KB" or "1.2 MB". Rounds up, so that a file over a limit never shows as equal to it. */
  formatFileSize(sizeBytes: number): string;
  /** The separator that the phone's decimal keypad has. */
  getDecimalSeparator(): DecimalSeparator;
}

export function createNumberFormatters(locale: string): NumberFormatters {
  const getNumberFormat = memoizeByKey(
    (style: 'decimal' | 'percent') => new Intl.NumberFormat(locale, { style }),
  );
  const getCurrencyFormat = memoizeByKey(
    (currency: string) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      }),
  );

  return {
    formatAmount(amountCents, currency, options) {
      // The sign is added here because Hermes does not support `signDisplay` on every platform.
      const magnitude = getCurrencyFormat(currency).format(Math.abs(amountCents) / 100);
      if (amountCents < 0) {
        return MINUS_SIGN + magnitude;
      }
      return amountCents > 0 && options?.showPlus ? `+${magnitude}` : magnitude;
    },
    formatCount: count => getNumberFormat('decimal').format(count),
    formatPercent: fraction => getNumberFormat('percent').format(fraction),
    getDecimalSeparator: () => (getNumberFormat('decimal').format(0.5).includes(',') ? ',' : '.'),
    formatFileSize(sizeBytes) {
      const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
      if (kilobytes < 1000) {
        return i18n.t('kilobytes', { size: getNumberFormat('decimal').format(kilobytes) });
      }
      const megabytes = Math.ceil((sizeBytes * 10) / MEGABYTE) / 10;
      return i18n.t('megabytes', { size: getNumberFormat('decimal').format(megabytes) });
    },
  };
}
