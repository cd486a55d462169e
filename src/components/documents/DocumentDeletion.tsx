import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '@footing/domain/documents/types';
import { useDocumentActions } from '../../hooks/documents/useDocumentActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectDeletionError } from '../../store/selectors/documentSelectors';
import { createStyles } from '../../theme/createStyles';
import { ActionRow } from '../common/ActionRow';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';

/** The uploader's delete button, or the reason that the document must stay. Other members see nothing. */
export function DocumentDeletion({ document }: { document: Document }): ReactElement | null {
  const { t } = useTranslation(['documents', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { deleteDocument } = useDocumentActions();
  const errorCode = useAppSelector(state => selectDeletionError(state, document));
  const [isConfirming, setIsConfirming] = useState(false);

  async function leaveAndDelete(): Promise<void> {
    navigation.goBack();
    await deleteDocument(document);
  }

  if (errorCode === 'not-the-uploader') {
    return null;
  }
  if (errorCode !== null) {
    return <Notice tone="neutral" icon={Lock} text={getErrorMessage({ code: errorCode, params: {} })} />;
  }
  return (
    <>
      <ListGroup style={styles.group}>
        <ActionRow
          icon={Trash}
          label={t('detail.delete')}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('detail.deleteTitle')}
        text={t('detail.deleteText', { fileName: document.fileName })}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={leaveAndDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ group: { marginTop: spacing.md } }));
