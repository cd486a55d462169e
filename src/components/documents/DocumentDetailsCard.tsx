import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Document } from '@footing/domain/documents/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectCurrency } from '../../store/selectors/accountSelectors';
import { createStyles } from '../../theme/createStyles';
import { ActionRow } from '../common/ActionRow';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ValueRow } from '../common/ValueRow';

interface DocumentDetailsCardProps {
  document: Document;
  /** Omit when this user cannot edit the document. */
  onEdit?: () => void;
}

/** The type, the size and every optional field that has a value. */
export function DocumentDetailsCard({ document, onEdit }: DocumentDetailsCardProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { formatAmount, formatFileSize, formatFullDate } = useFormatters();
  const currency = useAppSelector(selectCurrency);
  const { kind, vendor, amountCents, billDate, dueDate, taxYear, note, sizeBytes } = document;

  return (
    <ListGroup>
      <ValueRow label={t('field.kind')} value={t(`kind.${kind}`)} />
      {vendor !== null && <ValueRow label={t('field.vendor')} value={vendor} />}
      {amountCents !== null && (
        <ValueRow label={t('field.amountCents')} value={formatAmount(amountCents, currency)} isTabular />
      )}
      {billDate !== null && (
        <ValueRow
          label={t(kind === 'receipt' ? 'field.receiptDate' : 'field.billDate')}
          value={formatFullDate(billDate)}
        />
      )}
      {dueDate !== null && <ValueRow label={t('field.dueDate')} value={formatFullDate(dueDate)} />}
      {taxYear !== null && <ValueRow label={t('field.taxYear')} value={String(taxYear)} />}
      <ValueRow label={t('field.sizeBytes')} value={formatFileSize(sizeBytes)} />
      {note !== null && (
        <View accessible style={styles.note}>
          <AppText color="textSecondary">{t('field.note')}</AppText>
          <AppText variant="bodyMedium" selectable>
            {note}
          </AppText>
        </View>
      )}
      {onEdit && <ActionRow icon={Pencil} label={t('detail.edit')} onPress={onEdit} />}
    </ListGroup>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  note: { gap: 2, paddingHorizontal: layout.cardPadding, paddingVertical: spacing.md },
}));
