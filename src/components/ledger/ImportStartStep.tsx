import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorDetails } from '@footing/domain/errors';
import { MAX_LEDGER_FILE_MEGABYTES, MAX_LEDGER_ROW_COUNT } from '@footing/domain/ledger/limits';
import type { LedgerImport } from '@footing/domain/ledger/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { SectionLabel } from '../common/SectionLabel';
import { ErrorNotice } from './ErrorNotice';
import { ImportFrame } from './ImportFrame';
import { OnlineButton } from './OnlineButton';
import { RecentImports } from './RecentImports';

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

  const footer = (
    <>
      <ErrorNotice error={pickError} />
      <OnlineButton label={t('start.chooseFile')} icon={FolderOpen} onPress={onPickFile} />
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
      <RecentImports companyId={companyId} onOpen={onOpen} onUndo={isReadOnly ? undefined : onUndo} />
    </ImportFrame>
  );
}
