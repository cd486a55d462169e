import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MissingRow, PreviewRow, Replacement } from '@footing/domain/ledger/types';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { SectionLabel } from '../common/SectionLabel';
import { StatusChip } from '../common/StatusChip';
import { LedgerFieldsRow } from './LedgerFieldsRow';

interface ReplacementSheetProps {
  /** Null hides the sheet. */
  missingRow: MissingRow | null;
  replacements: Replacement[];
  onChange: (replacements: Replacement[]) => void;
  onClose: () => void;
}

export function ReplacementSheet({
  missingRow,
  replacements,
  onChange,
  onClose,
}: ReplacementSheetProps): ReactElement {
  const { t } = useTranslation('ledger');
  const replacement = replacements.find(({ transactionId }) => transactionId === missingRow?.transactionId);
  const otherReplacements = replacements.filter(other => other !== replacement);
  const candidates = (missingRow?.candidates ?? []).filter(row =>
    otherReplacements.every(({ externalId }) => externalId !== row.externalId),
  );

  function selectCandidate(row: PreviewRow | null): void {
    const selection =
      missingRow && row ? [{ transactionId: missingRow.transactionId, externalId: row.externalId }] : [];
    onChange([...otherReplacements, ...selection]);
    onClose();
  }

  function renderCandidate(row: PreviewRow): ReactElement {
    const isSelected = row.externalId === replacement?.externalId;
    return (
      <LedgerFieldsRow
        key={row.externalId}
        fields={row}
        role="radio"
        isChecked={isSelected}
        status={
          <StatusChip
            label={t('preview.row', { rowNumber: row.rowNumber })}
            tone={isSelected ? 'primary' : 'neutral'}
            icon={isSelected ? Check : undefined}
          />
        }
        onPress={() => selectCandidate(row)}
      />
    );
  }

  return (
    <BottomSheet
      isVisible={missingRow !== null}
      onClose={onClose}
      title={t('missing.chooseTitle')}
      text={t(candidates.length > 0 ? 'missing.chooseText' : 'missing.noCandidates')}
      footer={<Button label={t('missing.keep')} variant="soft" onPress={() => selectCandidate(null)} />}
    >
      <ListGroup>{missingRow && <LedgerFieldsRow fields={missingRow} />}</ListGroup>
      {candidates.length > 0 && <SectionLabel>{t('missing.candidates')}</SectionLabel>}
      <ListGroup>{candidates.map(renderCandidate)}</ListGroup>
    </BottomSheet>
  );
}
