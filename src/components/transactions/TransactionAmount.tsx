import type { ReactElement } from 'react';
import type { LedgerFields } from '@footing/domain/transactions/types';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, type AppTextProps } from '../common/AppText';

interface TransactionAmountProps extends AppTextProps {
  transaction: Pick<LedgerFields, 'amountCents' | 'currency'>;
}

/** The amount in the transaction's own currency. An inflow is green and has a plus sign. */
export function TransactionAmount({
  transaction: { amountCents, currency },
  ...textProps
}: TransactionAmountProps): ReactElement {
  const { formatAmount } = useFormatters();

  return (
    <AppText variant="label" color={amountCents > 0 ? 'success' : 'text'} isTabular {...textProps}>
      {formatAmount(amountCents, currency, { showPlus: true })}
    </AppText>
  );
}
