import type { AppDependencies } from '../platform/AppDependencies';
import { createDateFormatters, type DateFormatters } from '../utils/dateFormatters';
import { memoizeByKey } from '../utils/memoizeByKey';
import { createNumberFormatters, type NumberFormatters } from '../utils/numberFormatters';
import { useDependencies } from './useDependencies';

export type Formatters = NumberFormatters & DateFormatters;

// Intl formatters are slow to construct, so all components share one set.
const getFormatters = memoizeByKey(({ locale, clock }: AppDependencies): Formatters => ({
  ...createNumberFormatters(locale),
  ...createDateFormatters(locale, clock),
}));

/** Returns the formatters for the phone's locale. The object is stable, and cheap enough for a list row. */
export function useFormatters(): Formatters {
  return getFormatters(useDependencies());
}
