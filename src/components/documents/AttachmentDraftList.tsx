import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { AttachmentDraft } from '../../hooks/documents/useAttachmentDraft';
import { isSourceBlocked } from '../../hooks/documents/useFilePicker';
import { createStyles } from '../../theme/createStyles';
import { ListGroup } from '../common/ListGroup';
import { DuplicateNotice } from './DuplicateNotice';
import { PickerNotices } from './PickerNotices';
import { StagedFileRow } from './StagedFileRow';

/** Leaves room for the conversation and the keyboard on a small phone. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.24;

/** The composer's picked files and the reasons for those left out. It renders nothing without either. */
export function AttachmentDraftList({ draft }: { draft: AttachmentDraft }): ReactElement | null {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const { files, picker } = draft;
  const isLastSourceBlocked =
    picker.lastSource !== null && isSourceBlocked(picker.lastSource, picker.permissionStatuses);
  if (files.length === 0 && picker.refusals.length === 0 && !isLastSourceBlocked) {
    return null;
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={[styles.list, { maxHeight: windowHeight * MAX_WINDOW_HEIGHT_FRACTION }]}
      contentContainerStyle={styles.content}
    >
      <PickerNotices picker={picker} />
      {files
        .filter(file => file.existingDocumentId === undefined)
        .map(file => (
          <DuplicateNotice
            key={file.id}
            file={file}
            onReuse={documentId => draft.reuseDocument(file, documentId)}
          />
        ))}
      <ListGroup>
        {files.map(file => (
          <StagedFileRow key={file.id} file={file} onRemove={() => draft.removeFile(file)} />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 0 },
  content: { gap: spacing.sm },
}));
