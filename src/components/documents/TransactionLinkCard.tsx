import Link from 'lucide-react-native/icons/link';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { suggestTransaction, type MatchableDocument } from '@footing/domain/documents/matching';
import type { Transaction } from '@footing/domain/transactions/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { selectRecord, selectRecords } from '../../store/selectors/recordSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { ActionRow } from '../common/ActionRow';
import { ListGroup } from '../common/ListGroup';
import { SectionLabel } from '../common/SectionLabel';
import { LinkedRecordRow, type LinkCardProps } from './LinkedRecordRow';
import { MatchRow } from './MatchRow';
import { TransactionPickerSheet } from './TransactionPickerSheet';
import { joinUnbreakableDetails } from './unbreakableText';

interface TransactionLinkCardProps extends LinkCardProps {
  /** What the suggestion is computed from. */
  document: MatchableDocument;
}

/** A document's transaction, or the best match for the user to confirm. */
export function TransactionLinkCard({
  linkedId,
  document,
  canChange = true,
  onChange,
  onOpen,
}: TransactionLinkCardProps): ReactElement | null {
  const { t } = useTranslation('documents');
  const { formatAmount, formatDate } = useFormatters();
  const transactions = useAppSelector(state => selectRecords(state, 'transactions'));
  const linkedTransaction = useAppSelector(state => selectRecord(state, 'transactions', linkedId));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const toggleLink = useDoubleTapGuard(onChange);
  const { kind, vendor, amountCents, billDate, createdAt } = document;
  // The transaction of an old document can be missing while the history loads.
  const isLinked = linkedId !== null;
  const suggestion = useMemo(
    () =>
      isLinked ? null : suggestTransaction({ kind, vendor, amountCents, billDate, createdAt }, transactions),
    [isLinked, kind, vendor, amountCents, billDate, createdAt, transactions],
  );

  function formatSummary(transaction: Transaction): string {
    return joinUnbreakableDetails([
      formatDate(transaction.date),
      formatAmount(transaction.amountCents, transaction.currency),
    ]);
  }

  if (!isLinked && !canChange) {
    return null;
  }
  return (
    <>
      <SectionLabel>{isLinked ? t('link.transaction') : t('link.toTransaction')}</SectionLabel>
      <ListGroup>
        {isLinked && (
          <LinkedRecordRow
            title={linkedTransaction?.payee ?? t('link.unavailableTitle')}
            subtitle={linkedTransaction ? formatSummary(linkedTransaction) : t('link.unavailableText')}
            unlinkAction={
              canChange ? { label: t('link.unlinkTransaction'), onPress: () => toggleLink(null) } : undefined
            }
            onPress={onOpen && (() => onOpen(linkedId))}
          />
        )}
        {suggestion && (
          <MatchRow
            title={suggestion.record.payee}
            subtitle={formatSummary(suggestion.record)}
            reasonText={joinDetails([t('match.best'), t(`match.reason.${suggestion.reason}`)])}
            onLink={() => toggleLink(suggestion.record.id)}
          />
        )}
        {canChange && (
          <ActionRow
            icon={Link}
            label={isLinked || suggestion ? t('link.chooseAnother') : t('link.chooseTransaction')}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListGroup>
      <TransactionPickerSheet
        isVisible={isSheetVisible}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
