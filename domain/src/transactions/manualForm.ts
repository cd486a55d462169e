import { string, type ObjectSchema } from 'yup';
import { formatDecimalAmount, parseAmountCents, type DecimalSeparator } from '../money';
import { ledgerFieldsSchema } from './schemas';
import type { LedgerFields } from './types';

export type Direction = 'outflow' | 'inflow';

/** The amount is unsigned text, because a phone's decimal keypad has no minus key. */
export interface ManualFormValues extends Omit<LedgerFields, 'amountCents'> {
  direction: Direction;
  amount: string;
}

/** Returns 0 for unreadable text, and for a minus sign that contradicts `direction`. */
function getSignedCents({ amount, direction }: ManualFormValues, decimalSeparator: DecimalSeparator): number {
  const result = parseAmountCents(amount, { decimalSeparator });
  if (!result.isValid) {
    return 0;
  }
  return direction === 'outflow' ? -Math.abs(result.amountCents) : Math.max(result.amountCents, 0);
}

export function buildManualFormSchema(decimalSeparator: DecimalSeparator): ObjectSchema<ManualFormValues> {
  return ledgerFieldsSchema.omit(['amountCents']).shape({
    direction: string<Direction>().required(),
    amount: string()
      .required('invalidAmount')
      .test(
        'amount',
        'invalidAmount',
        (_amount, { parent }) => getSignedCents(parent, decimalSeparator) !== 0,
      ),
  });
}

export function toLedgerFields(values: ManualFormValues, decimalSeparator: DecimalSeparator): LedgerFields {
  const { date, payee, currency, account } = values;
  return { date, payee, currency, account, amountCents: getSignedCents(values, decimalSeparator) };
}

export function toFormValues(
  { date, payee, currency, account, amountCents }: LedgerFields,
  decimalSeparator: DecimalSeparator,
): ManualFormValues {
  const direction = amountCents > 0 ? 'inflow' : 'outflow';
  const amount = formatDecimalAmount(Math.abs(amountCents), decimalSeparator);
  return { date, payee, currency, account, direction, amount };
}
