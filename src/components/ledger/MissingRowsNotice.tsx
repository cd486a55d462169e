import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerPreview, MissingRow, Replacement } from '@footing/domain/ledger/types';
import { useSheet } from '../../hooks/useSheet';
import { Notice } from '../common/Notice';
import { StatusChip } from '../common/StatusChip';
import { LedgerFieldsRow } from './LedgerFieldsRow';
import { ListSheet } from './ListSheet';
import { ReplacementSheet } from './ReplacementSheet';

interface MissingRowsNoticeProps {
  preview: LedgerPreview;
  replacements: Replacement[];
  onChange: (replacements: Replacement[]) => void;
}

/** Lists the stored transactions that the file lacks, and lets staff pair each with its corrected row. */
export function MissingRowsNotice({
  preview,
  replacements,
  onChange,
}: MissingRowsNoticeProps): ReactElement | null {
  const { t } = useTranslation(['ledger', 'common']);
  const { openSheet, sheetProps } = useSheet();
  const [openRow, setOpenRow] = useState<MissingRow | null>(null);
  if (preview.missingRowCount === 0) {
    return null;
  }

  function renderRow(row: MissingRow): ReactElement {
    const isReplaced = replacements.some(({ transactionId }) => transactionId === row.transactionId);
    const status = isReplaced ? (
      <StatusChip label={t('missing.replaced')} tone="primary" />
    ) : (
      row.hasActivity && <StatusChip label={t('missing.hasActivity')} tone="warning" />
    );
    return <LedgerFieldsRow fields={row} status={status} hasChevron onPress={() => setOpenRow(row)} />;
  }

  return (
    <>
      <Notice
        tone={replacements.length === preview.missingRowCount ? 'primary' : 'warning'}
        title={t('missing.title', { count: preview.missingRowCount })}
        text={
          replacements.length > 0 ? t('missing.replacing', { count: replacements.length }) : t('missing.text')
        }
        onPress={openSheet}
      />
      <ListSheet
        {...sheetProps}
        title={t('missing.sheetTitle')}
        text={t('missing.sheetText')}
        items={preview.missingRows}
        totalCount={preview.missingRowCount}
        renderRow={renderRow}
      >
        <ReplacementSheet
          missingRow={openRow}
          replacements={replacements}
          onChange={onChange}
          onClose={() => setOpenRow(null)}
        />
      </ListSheet>
    </>
  );
}
