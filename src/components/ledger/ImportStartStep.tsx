import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorDetails } from '@footing/domain/errors';
import { MAX_LEDGER_FILE_MEGABYTES, MAX_LEDGER_ROW_COUNT } from '@footing/domain/ledger/limits';
import type { LedgerImport } from '@footing/domain/ledger/types';
import { useLedgerHistory } from '../../hooks/ledger/useLedgerHistory';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { SectionLabel } from '../common/SectionLabel';
import { SkeletonList } from '../common/SkeletonList';
import { ErrorNotice } from './ErrorNotice';
import { ImportFrame } from './ImportFrame';
import { OnlineButton } from './OnlineButton';
import { RecentImportRow } from './RecentImportRow';

interface ImportStartStepProps {
  companyId: string;
  pickError: ErrorDetails | null;
  onPickFile: () => void;
  onOpen: (record: LedgerImport) => void;
  onUndo: (record: LedgerImport) => void;
}

export function ImportStartStep({
  companyId,
  pickError,
  onPickFile,
  onOpen,
  onUndo,
}: ImportStartStepProps): ReactElement {
  const { t } = useTranslation('ledger');
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const { data: history, error, isLoading, reloadData } = useLedgerHistory(companyId);

  const footer = (
    <>
      <ErrorNotice error={pickError} />
      <OnlineButton
        label={t('start.chooseFile')}
        icon={FolderOpen}
        offlineText={t('start.offline')}
        onPress={onPickFile}
      />
    </>
  );

  return (
    <ImportFrame footer={!isReadOnly && footer}>
      {!isReadOnly && (
        <Card>
          <EmptyState
            icon={FileSpreadsheet}
            tone="success"
            title={t('start.title')}
            text={t('start.text', { megabytes: MAX_LEDGER_FILE_MEGABYTES, rowCount: MAX_LEDGER_ROW_COUNT })}
            isCompact
          />
        </Card>
      )}
      <SectionLabel>{t('start.recent')}</SectionLabel>
      {isLoading && <SkeletonList rowCount={2} hasLeading={false} />}
      <ErrorNotice error={error} onRetry={reloadData} />
      {history?.imports.length === 0 && (
        <Card>
          <AppText color="textSecondary">{t('start.noImports')}</AppText>
        </Card>
      )}
      <ListGroup>
        {history?.imports.map(record => (
          <RecentImportRow
            key={record.id}
            record={record}
            onPress={() => onOpen(record)}
            onUndo={isReadOnly ? undefined : () => onUndo(record)}
          />
        ))}
      </ListGroup>
    </ImportFrame>
  );
}
