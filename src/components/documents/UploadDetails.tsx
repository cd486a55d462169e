import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import type { UploadDraftState } from '../../hooks/documents/useUploadDraft';
import type { UploadSubmission } from '../../hooks/documents/useUploadSubmission';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import {
  copySelectedDetails,
  getFileInput,
  hasTransactionLink,
  updateSelectedInput,
} from '../../sync/uploads/uploadDraft';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SectionLabel } from '../common/SectionLabel';
import { DocumentFields } from './DocumentFields';
import { TodoLinkCard } from './TodoLinkCard';
import { TransactionLinkCard } from './TransactionLinkCard';

interface UploadDetailsProps {
  draftState: UploadDraftState;
  submission: UploadSubmission;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The optional fields and the links of the Upload form's selected file. */
export function UploadDetails({
  draftState: { draft, updateDraft },
  submission: { hasAttempted, selectedDetails },
  onLayout,
}: UploadDetailsProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { clock } = useDependencies();
  const { showSuccess } = useFeedback();
  const [openedAt] = useState(() => clock.getTime());
  const { kind, files, selectedIndex } = draft;
  const input = getFileInput(draft, selectedIndex);
  const hasSeveralFiles = files.length > 1;

  function copyDetails(): void {
    updateDraft(copySelectedDetails);
    showSuccess(t('upload.detailsCopied'));
  }

  return (
    <View onLayout={onLayout} style={styles.details}>
      <SectionLabel>{t('upload.details')}</SectionLabel>
      {hasSeveralFiles && (
        <AppText variant="caption" color="textSecondary" style={styles.help}>
          {t('upload.detailsHelp', { fileName: files[selectedIndex]?.fileName })}
        </AppText>
      )}
      <DocumentFields
        kind={kind}
        input={input.details}
        errors={hasAttempted ? selectedDetails.errors : {}}
        onChange={details => updateDraft(currentDraft => updateSelectedInput(currentDraft, { details }))}
      />
      {hasSeveralFiles && Object.values(input.details).some(Boolean) && (
        <Button size="small" variant="soft" label={t('upload.copyDetails')} onPress={copyDetails} />
      )}
      {hasTransactionLink(draft) && (
        <TransactionLinkCard
          linkedId={input.transactionId}
          document={{ ...selectedDetails.details, kind, createdAt: openedAt }}
          onChange={transactionId =>
            updateDraft(currentDraft => updateSelectedInput(currentDraft, { transactionId }))
          }
        />
      )}
      <TodoLinkCard
        linkedId={draft.todoId}
        onChange={todoId => updateDraft(currentDraft => ({ ...currentDraft, todoId }))}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  details: { gap: spacing.md },
  help: { marginVertical: -spacing.xs, paddingHorizontal: spacing.xs },
}));
