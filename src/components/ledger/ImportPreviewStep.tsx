import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { isTransientErrorCode } from '@footing/domain/errors';
import type { LedgerOptions } from '@footing/domain/ledger/reading';
import type { LedgerImport } from '@footing/domain/ledger/types';
import type { ImportDraft, ImportDraftControls } from '../../hooks/ledger/useImportDraft';
import { useImportPreview } from '../../hooks/ledger/useImportPreview';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSheet } from '../../hooks/useSheet';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ErrorState } from '../common/ErrorState';
import { Notice } from '../common/Notice';
import { SkeletonList } from '../common/SkeletonList';
import { BusyArea } from './BusyArea';
import { ErrorNotice } from './ErrorNotice';
import { FileSummaryCard } from './FileSummaryCard';
import { ImportFrame } from './ImportFrame';
import { MappingSection } from './MappingSection';
import { MissingRowsNotice } from './MissingRowsNotice';
import { OnlineButton } from './OnlineButton';
import { QuestionCard } from './QuestionCard';
import { RowErrorsNotice } from './RowErrorsNotice';
import { TotalsSection } from './TotalsSection';

const SHOWN_NAME_COUNT = 6;

interface ImportPreviewStepProps {
  draft: ImportDraft;
  controls: ImportDraftControls;
  onStarted: (record: LedgerImport) => void;
}

function formatNames(names: string[]): string {
  return names.slice(0, SHOWN_NAME_COUNT).join(', ') + (names.length > SHOWN_NAME_COUNT ? '…' : '');
}

export function ImportPreviewStep({ draft, controls, onStarted }: ImportPreviewStepProps): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const getErrorMessage = useErrorMessage();
  const { query, replacements, isStarting, startError, startImport } = useImportPreview(draft, onStarted);
  const discardSheet = useSheet();
  const scrollViewRef = useRef<ScrollView>(null);
  const preview = query.data;
  const openQuestions = preview?.questions.filter(question => question.isOpen) ?? [];
  const changeCount = preview ? preview.createdCount + preview.updatedCount : 0;
  const hasAnswers = Object.keys(draft.options).length > 0 || replacements.length > 0;
  const isBusy = query.isLoading || isStarting;
  const canReload = query.error !== null && isTransientErrorCode(query.error.code);

  // An answer can be far down the screen, and the next question or the summary appears at its top.
  const questionKind = openQuestions[0]?.kind;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [questionKind]);

  function changeOptions(options: LedgerOptions): void {
    controls.editDraft({ options: { ...draft.options, ...options } });
  }

  function renderFooter(): ReactNode {
    const fileButton = (
      <>
        <ErrorNotice error={controls.pickError} />
        <Button label={t('preview.chooseAnother')} onPress={controls.pickFile} />
      </>
    );
    if (!preview) {
      return query.error && !canReload && fileButton;
    }
    if (query.error) {
      return <ErrorNotice error={query.error} onRetry={query.reloadData} />;
    }
    // On a small phone, a disabled button would cover the question's answers.
    if (openQuestions.length > 0) {
      return null;
    }
    return changeCount === 0 ? (
      <>
        <Notice tone="neutral" text={t('preview.noChanges')} />
        {fileButton}
      </>
    ) : (
      <>
        <ErrorNotice error={startError} />
        <OnlineButton
          label={t('preview.import', { count: changeCount })}
          isLoading={isBusy}
          onPress={startImport}
        />
      </>
    );
  }

  const cancelProps = {
    backVariant: 'cancel',
    onBack: hasAnswers ? discardSheet.openSheet : controls.discardDraft,
  } as const;

  // The server starts the import once it has the request, so from then on the header offers Back, not Cancel.
  return (
    <ImportFrame {...(!isStarting && cancelProps)} scrollViewRef={scrollViewRef} footer={renderFooter()}>
      {!preview && query.error && (
        <ErrorState
          title={t('preview.errorTitle', { fileName: draft.fileName })}
          text={getErrorMessage(query.error)}
          onRetry={canReload ? query.reloadData : undefined}
        />
      )}
      {!preview && query.isLoading && (
        <>
          <FileSummaryCard fileName={draft.fileName} />
          <SkeletonList rowCount={4} hasLeading={false} />
        </>
      )}
      {preview && (
        <BusyArea isBusy={isBusy}>
          <FileSummaryCard fileName={draft.fileName} preview={preview} />
          <QuestionCard questions={openQuestions} preview={preview} onAnswer={changeOptions} />
          <RowErrorsNotice preview={preview} />
          {openQuestions.length === 0 && (
            <MissingRowsNotice
              preview={preview}
              replacements={replacements}
              onChange={changedReplacements => controls.editDraft({ replacements: changedReplacements })}
            />
          )}
          <MappingSection preview={preview} onChange={changeOptions} />
          <TotalsSection preview={preview} />
          {preview.unmatchedNames.length > 0 && (
            <Notice
              tone="neutral"
              title={t('preview.unmatchedTitle')}
              text={t('preview.unmatchedText', { names: formatNames(preview.unmatchedNames) })}
            />
          )}
        </BusyArea>
      )}
      <ConfirmSheet
        {...discardSheet.sheetProps}
        title={t('preview.discardTitle')}
        text={t('preview.discardText')}
        confirmLabel={t('common:discard')}
        cancelLabel={t('preview.keepEditing')}
        isDestructive
        onConfirm={controls.discardDraft}
      />
    </ImportFrame>
  );
}
