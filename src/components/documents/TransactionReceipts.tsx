import Link from 'lucide-react-native/icons/link';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { suggestDocument } from '@footing/domain/documents/matching';
import { useDirectAttachment } from '../../hooks/documents/useDirectAttachment';
import { useDocumentActions } from '../../hooks/documents/useDocumentActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { selectUnlinkedReceipts } from '../../store/selectors/documentSelectors';
import { selectRecord } from '../../store/selectors/recordSelectors';
import { createStyles } from '../../theme/createStyles';
import { ActionRow } from '../common/ActionRow';
import type { SheetAction } from '../common/ActionSheet';
import { ListGroup } from '../common/ListGroup';
import { DocumentRow } from './DocumentRow';
import { FileSourceSheet } from './FileSourceSheet';
import { HeldFileNotices } from './HeldFileNotices';
import { ReceiptPickerSheet } from './ReceiptPickerSheet';
import { ReceiptSuggestionRow } from './ReceiptSuggestionRow';

/** The card of a transaction's receipts. It renders nothing for an inactive company without receipts. */
export function TransactionReceipts({ transactionId }: { transactionId: string }): ReactElement | null {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { linkDocument } = useDocumentActions();
  const attachment = useDirectAttachment('transactionId', transactionId, 'receipt');
  const transaction = useAppSelector(state => selectRecord(state, 'transactions', transactionId));
  const unlinkedReceipts = useAppSelector(selectUnlinkedReceipts);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const [openSheet, setOpenSheet] = useState<'source' | 'receipt' | null>(null);
  const { documents: receipts, picker } = attachment;
  const suggestion = useMemo(
    () => (transaction && receipts.length === 0 ? suggestDocument(transaction, unlinkedReceipts) : null),
    [transaction, receipts, unlinkedReceipts],
  );

  const linkReceipt = useExclusiveAction(async (documentId: string) => {
    await linkDocument(documentId, { transactionId });
  });

  if (isReadOnly && receipts.length === 0) {
    return null;
  }

  const existingReceiptAction: SheetAction = {
    label: t('attach.existingReceipt'),
    description: t('attach.existingReceiptHelp', { count: unlinkedReceipts.length }),
    icon: Link,
    tone: 'neutral',
    onPress: () => setOpenSheet('receipt'),
  };

  return (
    <View style={styles.container}>
      <ListGroup>
        {receipts.map(receipt => (
          <DocumentRow key={receipt.id} document={receipt} thumbnailSize="large" />
        ))}
        {suggestion && <ReceiptSuggestionRow suggestion={suggestion} onLink={linkReceipt} />}
        {!isReadOnly && (
          <ActionRow
            icon={ScanLine}
            label={t('attach.receipt')}
            isLoading={picker.isCopying}
            onPress={() => setOpenSheet('source')}
          />
        )}
      </ListGroup>
      <HeldFileNotices attachment={attachment} />
      <FileSourceSheet
        isVisible={openSheet === 'source'}
        title={t('attach.receiptTitle')}
        picker={picker}
        extraActions={unlinkedReceipts.length > 0 ? [existingReceiptAction] : []}
        onOpenForm={() => navigation.navigate('Upload', { kind: 'receipt', transactionId })}
        onSelect={attachment.attachFiles}
        onClose={() => setOpenSheet(null)}
      />
      <ReceiptPickerSheet
        isVisible={openSheet === 'receipt'}
        onSelect={linkReceipt}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ container: { gap: spacing.md } }));
