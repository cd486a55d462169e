import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isLinked } from '@footing/domain/documents/filtering';
import { isStored } from '@footing/domain/documents/permissions';
import type { Document } from '@footing/domain/documents/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectCurrency } from '../../store/selectors/accountSelectors';
import { CheckboxMark } from '../common/CheckboxMark';
import { ListRow } from '../common/ListRow';
import { DocumentRow } from './DocumentRow';
import { DocumentThumbnail } from './DocumentThumbnail';
import { joinUnbreakableDetails, preventLineBreaks } from './unbreakableText';

interface DocumentListRowProps {
  document: Document;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onToggle?: (documentId: string) => void;
}

/** A document with its type and details in place of its size and date. */
export const DocumentListRow = memo(function DocumentListRowView({
  document,
  isSelected,
  onToggle,
}: DocumentListRowProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatAmount, formatDate, formatFileSize } = useFormatters();
  const currency = useAppSelector(selectCurrency);
  const { id, kind, vendor, fileName, amountCents, dueDate, taxYear, sizeBytes } = document;

  const details = joinUnbreakableDetails([
    amountCents !== null && formatAmount(amountCents, currency),
    dueDate !== null && t('list.due', { date: formatDate(dueDate) }),
    taxYear !== null && String(taxYear),
    kind === 'receipt' && t(isLinked(document) ? 'list.linked' : 'list.notLinked'),
  ]);
  const subtitle = `${t(`kind.${kind}`)} · ${details || preventLineBreaks(formatFileSize(sizeBytes))}`;
  const title = vendor !== null && isStored(document) ? vendor : fileName;

  if (isSelected === undefined) {
    return <DocumentRow document={document} title={title} subtitle={subtitle} />;
  }
  return (
    <ListRow
      role="checkbox"
      isChecked={isSelected}
      title={title}
      subtitle={subtitle}
      leading={<DocumentThumbnail document={document} />}
      trailing={<CheckboxMark isChecked={isSelected} />}
      onPress={() => onToggle?.(id)}
    />
  );
});
