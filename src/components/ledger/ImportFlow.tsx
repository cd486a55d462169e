import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerImport } from '@footing/domain/ledger/types';
import { useImportDraft } from '../../hooks/ledger/useImportDraft';
import { useImportRun } from '../../hooks/ledger/useImportRun';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ImportPreviewStep } from './ImportPreviewStep';
import { ImportStartStep } from './ImportStartStep';
import { ImportStatusStep } from './ImportStatusStep';

/** Leads from picking a file through its preview to the import's progress and result. */
export function ImportFlow({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation('ledger');
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const draftControls = useImportDraft(companyId);
  const { record, isRunning, error, showImport, runBatches } = useImportRun();
  const [undoTarget, setUndoTarget] = useState<LedgerImport | null>(null);

  function handleStarted(startedRecord: LedgerImport): void {
    void runBatches(startedRecord);
    void draftControls.discardDraft();
  }

  function renderStep(): ReactElement {
    if (record) {
      return (
        <ImportStatusStep
          record={record}
          isRunning={isRunning}
          error={error}
          onContinue={() => runBatches(record)}
          onUndo={() => setUndoTarget(record)}
          onClose={() => showImport(null)}
        />
      );
    }
    if (draftControls.draft && !isReadOnly) {
      return (
        <ImportPreviewStep
          key={draftControls.draft.relativePath}
          draft={draftControls.draft}
          controls={draftControls}
          onStarted={handleStarted}
        />
      );
    }
    return (
      <ImportStartStep
        companyId={companyId}
        pickError={draftControls.pickError}
        onPickFile={draftControls.pickFile}
        onOpen={showImport}
        onUndo={setUndoTarget}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <ConfirmSheet
        isVisible={undoTarget !== null}
        onClose={() => setUndoTarget(null)}
        title={t('status.undoTitle')}
        text={t('status.undoText', { fileName: undoTarget?.fileName })}
        confirmLabel={t('status.undoConfirm')}
        isDestructive
        onConfirm={() => undoTarget && runBatches({ ...undoTarget, status: 'undoing' })}
      />
    </>
  );
}
