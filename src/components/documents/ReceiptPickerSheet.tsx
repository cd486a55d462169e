import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchDocuments } from '@footing/domain/documents/filtering';
import { getDocumentDate } from '@footing/domain/documents/matching';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectCurrency } from '../../store/selectors/accountSelectors';
import { selectUnlinkedReceipts } from '../../store/selectors/documentSelectors';
import { BottomSheet } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { SearchableList } from '../common/SearchableList';
import type { SheetProps } from '../common/types';
import { DocumentThumbnail } from './DocumentThumbnail';

interface ReceiptPickerSheetProps extends SheetProps {
  onSelect: (documentId: string) => void;
}

/** Chooses one of the receipts that have no transaction. */
export function ReceiptPickerSheet({ onSelect, ...sheetProps }: ReceiptPickerSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatAmount, formatDate } = useFormatters();
  const currency = useAppSelector(selectCurrency);
  const receipts = useAppSelector(selectUnlinkedReceipts);
  const searchReceipts = useCallback((query: string) => searchDocuments(receipts, query), [receipts]);

  return (
    <BottomSheet {...sheetProps} title={t('link.chooseReceipt')} isFullHeight>
      <SearchableList
        searchPlaceholder={t('list.search')}
        searchItems={searchReceipts}
        getItemKey={receipt => receipt.id}
        renderItem={receipt => (
          <ListRow
            title={receipt.vendor ?? receipt.fileName}
            subtitle={formatDate(getDocumentDate(receipt))}
            value={receipt.amountCents === null ? undefined : formatAmount(receipt.amountCents, currency)}
            leading={<DocumentThumbnail document={receipt} />}
            onPress={() => {
              sheetProps.onClose();
              onSelect(receipt.id);
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
