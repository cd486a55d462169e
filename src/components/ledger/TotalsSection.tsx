import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerPreview, PreviewRow } from '@footing/domain/ledger/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { joinDetails } from '../../utils/joinDetails';
import { ActionRow } from '../common/ActionRow';
import { ListGroup } from '../common/ListGroup';
import { SectionLabel } from '../common/SectionLabel';
import { StatusChip } from '../common/StatusChip';
import { ValueRow } from '../common/ValueRow';
import { LedgerFieldsRow } from './LedgerFieldsRow';
import { ListSheet } from './ListSheet';

const OUTCOME_TONES = { created: 'success', updated: 'primary', unchanged: 'neutral' } as const;

export function TotalsSection({ preview }: { preview: LedgerPreview }): ReactElement | null {
  const { t } = useTranslation('ledger');
  const { formatAmount } = useFormatters();
  const { openSheet, sheetProps } = useSheet();
  if (preview.rowCount === 0) {
    return null;
  }

  function renderTotal(label: string, amountCents: number, currency: string): ReactElement {
    return (
      <ValueRow
        key={label + currency}
        label={joinDetails([label, preview.totals.length > 1 && currency])}
        value={formatAmount(amountCents, currency, { showPlus: true })}
        valueColor={amountCents > 0 ? 'success' : 'text'}
        isTabular
      />
    );
  }

  function renderRow(row: PreviewRow): ReactElement {
    const status = (
      <StatusChip label={t(`preview.outcomes.${row.outcome}`)} tone={OUTCOME_TONES[row.outcome]} />
    );
    return <LedgerFieldsRow fields={row} status={status} />;
  }

  return (
    <>
      <SectionLabel>{t('preview.totals')}</SectionLabel>
      <ListGroup>
        {preview.totals.flatMap(({ inflowCents, outflowCents, currency }) => [
          renderTotal(t('preview.moneyIn'), inflowCents, currency),
          renderTotal(t('preview.moneyOut'), outflowCents, currency),
        ])}
        <ActionRow label={t('preview.rows')} onPress={openSheet} />
      </ListGroup>
      <ListSheet
        {...sheetProps}
        title={t('preview.rows')}
        items={preview.rows}
        totalCount={preview.rowCount}
        renderRow={renderRow}
      />
    </>
  );
}
