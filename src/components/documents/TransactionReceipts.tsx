import FilePen from 'lucide-react-native/icons/file-pen';
import Link from 'lucide-react-native/icons/link';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toCalendarDate } from '@footing/domain/dates';
import { suggestDocument } from '@footing/domain/documents/matching';
import { useDirectAttachment } from '../../hooks/documents/useDirectAttachment';
import { useDocumentActions } from '../../hooks/documents/useDocumentActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { selectUnlinkedReceipts } from '../../store/selectors/documentSelectors';
import { selectRecord } from '../../store/selectors/recordSelectors';
import { createStyles } from '../../theme/createStyles';
import { ActionRow } from '../common/ActionRow';
import type { SheetAction } from '../common/ActionSheet';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { DocumentRow } from './DocumentRow';
import { DocumentThumbnail } from './DocumentThumbnail';
import { FileSourceSheet } from './FileSourceSheet';
import { HeldFileNotices } from './HeldFileNotices';
import { ReceiptPickerSheet } from './ReceiptPickerSheet';

/** The card of a transaction's receipts. It renders nothing for an inactive company without receipts. */
export function TransactionReceipts({ transactionId }: { transactionId: string }): ReactElement | null {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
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
  const formAction: SheetAction = {
    label: t('attach.withDetails'),
    description: t('attach.withDetailsHelp'),
    icon: FilePen,
    tone: 'neutral',
    onPress: () => navigation.navigate('Upload', { kind: 'receipt', transactionId }),
  };

  return (
    <View style={styles.container}>
      <ListGroup>
        {receipts.map(receipt => (
          <DocumentRow key={receipt.id} document={receipt} thumbnailSize="large" />
        ))}
        {suggestion && (
          <ListRow
            title={t('match.receiptQuestion')}
            subtitle={[
              suggestion.record.vendor,
              formatDate(suggestion.record.billDate ?? toCalendarDate(suggestion.record.createdAt)),
            ]
              .filter(Boolean)
              .join(' · ')}
            leading={<DocumentThumbnail document={suggestion.record} />}
            trailingControl={
              <Button
                size="small"
                variant="soft"
                label={t('link.link')}
                onPress={() => linkDocument(suggestion.record.id, { transactionId })}
              />
            }
            onPress={() => navigation.push('DocumentDetail', { documentId: suggestion.record.id })}
          >
            <AppText variant="captionStrong" color="success">
              {t(`match.reason.${suggestion.reason}`)}
            </AppText>
          </ListRow>
        )}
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
        extraActions={unlinkedReceipts.length > 0 ? [existingReceiptAction, formAction] : [formAction]}
        onSelect={attachment.attachFiles}
        onClose={() => setOpenSheet(null)}
      />
      <ReceiptPickerSheet
        isVisible={openSheet === 'receipt'}
        onSelect={documentId => linkDocument(documentId, { transactionId })}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ container: { gap: spacing.sm } }));
