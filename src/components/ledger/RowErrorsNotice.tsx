import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowError } from '@footing/domain/ledger/reading';
import type { LedgerPreview } from '@footing/domain/ledger/types';
import { BottomSheet } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SheetList } from './SheetList';

export function RowErrorsNotice({ preview }: { preview: LedgerPreview }): ReactElement | null {
  const { t } = useTranslation('ledger');
  const [isListVisible, setIsListVisible] = useState(false);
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
        onPress={() => setIsListVisible(true)}
      />
      <BottomSheet
        isVisible={isListVisible}
        onClose={() => setIsListVisible(false)}
        title={t('preview.problemRows')}
        isFullHeight
      >
        <SheetList items={rowErrors} totalCount={rowErrorCount} renderRow={renderRow} />
      </BottomSheet>
    </>
  );
}
