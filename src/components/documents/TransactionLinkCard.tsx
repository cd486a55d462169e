import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { suggestTransaction, type MatchableDocument } from '@footing/domain/documents/matching';
import type { Transaction } from '@footing/domain/transactions/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectRecord, selectRecords } from '../../store/selectors/recordSelectors';
import { ActionRow } from '../common/ActionRow';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionLabel } from '../common/SectionLabel';
import { LinkedRecordRow, type LinkCardProps } from './LinkedRecordRow';
import { TransactionPickerSheet } from './TransactionPickerSheet';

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
  const { kind, vendor, amountCents, billDate, createdAt } = document;
  const suggestion = useMemo(
    () =>
      linkedId === null
        ? suggestTransaction({ kind, vendor, amountCents, billDate, createdAt }, transactions)
        : null,
    [linkedId, kind, vendor, amountCents, billDate, createdAt, transactions],
  );

  function formatSummary(transaction: Transaction): string {
    return `${formatDate(transaction.date)} · ${formatAmount(transaction.amountCents, transaction.currency)}`;
  }

  if (!linkedTransaction && !canChange) {
    return null;
  }
  return (
    <>
      <SectionLabel>{linkedTransaction ? t('link.transaction') : t('link.toTransaction')}</SectionLabel>
      <ListGroup>
        {linkedTransaction && (
          <LinkedRecordRow
            title={linkedTransaction.payee}
            subtitle={formatSummary(linkedTransaction)}
            unlinkAction={
              canChange ? { label: t('link.unlinkTransaction'), onPress: () => onChange(null) } : undefined
            }
            onPress={onOpen && (() => onOpen(linkedTransaction.id))}
          />
        )}
        {suggestion && (
          <ListRow
            title={suggestion.record.payee}
            subtitle={formatSummary(suggestion.record)}
            trailingControl={
              <Button
                size="small"
                variant="soft"
                label={t('link.link')}
                onPress={() => onChange(suggestion.record.id)}
              />
            }
          >
            <AppText variant="captionStrong" color="success">
              {`${t('match.best')} · ${t(`match.reason.${suggestion.reason}`)}`}
            </AppText>
          </ListRow>
        )}
        {canChange && (
          <ActionRow
            label={linkedTransaction || suggestion ? t('link.chooseAnother') : t('link.chooseTransaction')}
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
