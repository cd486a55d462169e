import type { ColumnMapping } from '@footing/domain/ledger/reading';
import {
  MAX_ACCOUNT_LENGTH,
  MAX_PAYEE_LENGTH,
  MAX_TRANSACTION_DESCRIPTION_LENGTH,
} from '@footing/domain/transactions/limits';
import { cleanText, getText, isMapped, truncateText } from './cells';
import type { Row } from './types';

const MAX_NAME_LENGTH = 200;

const MAX_LENGTH_BY_FIELD = {
  payee: MAX_PAYEE_LENGTH,
  payer: MAX_PAYEE_LENGTH,
  account: MAX_ACCOUNT_LENGTH,
  description: MAX_TRANSACTION_DESCRIPTION_LENGTH,
  category: MAX_NAME_LENGTH,
  categoryCode: MAX_NAME_LENGTH,
  dimension: MAX_NAME_LENGTH,
};

export function readTextField(
  row: Row,
  mapping: ColumnMapping,
  field: keyof typeof MAX_LENGTH_BY_FIELD,
): string {
  const text = getText(row, mapping[field]);
  // Text in a file with external ids stays as it is, so that importing an export changes nothing.
  const isVerbatim = text === '' || isMapped(mapping.externalId);
  return truncateText(isVerbatim ? text : cleanText(text), MAX_LENGTH_BY_FIELD[field]);
}
