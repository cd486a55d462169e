import { code as findCurrency } from 'currency-codes';
import { CURRENCY_CODES } from '@footing/domain/currencies';
import type { SelectOption } from '../components/common/types';
import { joinDetails } from './joinDetails';

export function listCurrencyOptions(): SelectOption<string>[] {
  return [...CURRENCY_CODES].map(code => ({
    value: code,
    label: joinDetails([code, findCurrency(code)?.currency]),
  }));
}
