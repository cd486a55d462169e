import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDirectAttachment } from '../../hooks/documents/useDirectAttachment';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { selectRecord } from '../../store/selectors/recordSelectors';
import { createStyles } from '../../theme/createStyles';
import { ActionRow } from '../common/ActionRow';
import { ListGroup } from '../common/ListGroup';
import { DocumentRow } from './DocumentRow';
import { FileSourceSheet } from './FileSourceSheet';
import { HeldFileNotices } from './HeldFileNotices';

/** The card of a to-do's files. It renders nothing for a closed to-do without files. */
export function TodoAttachments({ todoId }: { todoId: string }): ReactElement | null {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const attachment = useDirectAttachment('todoId', todoId, 'other');
  const canAttach = useAppSelector(
    state => !selectIsReadOnly(state) && selectRecord(state, 'todos', todoId)?.status !== 'completed',
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { documents, heldFiles, picker } = attachment;

  if (!canAttach && documents.length === 0 && heldFiles.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ListGroup>
        {documents.map(document => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {canAttach && (
          <ActionRow
            icon={Paperclip}
            label={t('attach.file')}
            isLoading={picker.isCopying}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListGroup>
      <HeldFileNotices attachment={attachment} />
      <FileSourceSheet
        isVisible={isSheetVisible}
        title={t('attach.fileTitle')}
        picker={picker}
        onOpenForm={() => navigation.navigate('Upload', { todoId })}
        onSelect={attachment.attachFiles}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ container: { gap: spacing.sm } }));
