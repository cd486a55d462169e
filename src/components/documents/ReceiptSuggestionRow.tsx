import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDocumentDate, type Match } from '@footing/domain/documents/matching';
import type { Document } from '@footing/domain/documents/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { joinDetails } from '../../utils/joinDetails';
import { DocumentThumbnail } from './DocumentThumbnail';
import { MatchRow } from './MatchRow';

interface ReceiptSuggestionRowProps {
  suggestion: Match<Document>;
  onLink: (documentId: string) => void;
}

/** An unlinked receipt that seems to belong to a transaction. A press opens it. */
export function ReceiptSuggestionRow({
  suggestion: { record: receipt, reason },
  onLink,
}: ReceiptSuggestionRowProps): ReactElement {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();

  return (
    <MatchRow
      title={t('match.receiptQuestion')}
      subtitle={joinDetails([receipt.vendor, formatDate(getDocumentDate(receipt))])}
      reasonText={t(`match.reason.${reason}`)}
      leading={<DocumentThumbnail document={receipt} />}
      onLink={() => onLink(receipt.id)}
      onPress={() => navigation.push('DocumentDetail', { documentId: receipt.id })}
    />
  );
}
