import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerPreview, PreviewRow } from '@footing/domain/ledger/types';
import { useFormatters } from '../../hooks/useFormatters';
import { ActionRow } from '../common/ActionRow';
import { BottomSheet } from '../common/BottomSheet';
import { ListGroup } from '../common/ListGroup';
import { SectionLabel } from '../common/SectionLabel';
import { StatusChip } from '../common/StatusChip';
import { ValueRow } from '../common/ValueRow';
import { LedgerFieldsRow } from './LedgerFieldsRow';
import { SheetList } from './SheetList';

const OUTCOME_TONES = { created: 'success', updated: 'primary', unchanged: 'neutral' } as const;

export function TotalsSection({ preview }: { preview: LedgerPreview }): ReactElement | null {
  const { t } = useTranslation('ledger');
  const { formatAmount } = useFormatters();
  const [areRowsVisible, setAreRowsVisible] = useState(false);
  if (preview.rowCount === 0) {
    return null;
  }

  function renderTotal(label: string, amountCents: number, currency: string): ReactElement {
    return (
      <ValueRow
        key={label + currency}
        label={preview.totals.length > 1 ? `${label} · ${currency}` : label}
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
        <ActionRow label={t('preview.rows')} onPress={() => setAreRowsVisible(true)} />
      </ListGroup>
      <BottomSheet
        isVisible={areRowsVisible}
        onClose={() => setAreRowsVisible(false)}
        title={t('preview.rows')}
        isFullHeight
      >
        <SheetList items={preview.rows} totalCount={preview.rowCount} renderRow={renderRow} />
      </BottomSheet>
    </>
  );
}
