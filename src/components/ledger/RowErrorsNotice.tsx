import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowError } from '@footing/domain/ledger/reading';
import type { LedgerPreview } from '@footing/domain/ledger/types';
import { useSheet } from '../../hooks/useSheet';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ListSheet } from './ListSheet';

export function RowErrorsNotice({ preview }: { preview: LedgerPreview }): ReactElement | null {
  const { t } = useTranslation('ledger');
  const { openSheet, sheetProps } = useSheet();
  const { rowErrors, rowErrorCount } = preview;
  const [firstError] = rowErrors;

  function describeCause({ cause, text }: RowError): string {
    return t(`rowErrors.${cause}`, { text });
  }

  function renderRow(error: RowError): ReactElement {
    return (
      <ListRow title={t('preview.row', { rowNumber: error.rowNumber })} subtitle={describeCause(error)} />
    );
  }

  if (!firstError) {
    return null;
  }
  if (rowErrorCount === 1) {
    return (
      <Notice
        tone="danger"
        title={t('preview.rowLeftOut', { rowNumber: firstError.rowNumber })}
        text={describeCause(firstError)}
      />
    );
  }
  return (
    <>
      <Notice
        tone="danger"
        title={t('preview.rowsLeftOut', { count: rowErrorCount })}
        text={t('preview.seeCauses')}
        onPress={openSheet}
      />
      <ListSheet
        {...sheetProps}
        title={t('preview.problemRows')}
        items={rowErrors}
        totalCount={rowErrorCount}
        renderRow={renderRow}
      />
    </>
  );
}
