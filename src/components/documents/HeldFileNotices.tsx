import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectAttachment } from '../../hooks/documents/useDirectAttachment';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { selectDuplicateDocument } from '../../store/selectors/documentSelectors';
import type { StagedFile } from '../../sync/uploads/stageFiles';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { DuplicateNotice } from './DuplicateNotice';
import { PickerNotices } from './PickerNotices';

/** The picked files that were not attached, each with its reason and the user's choices. */
export function HeldFileNotices({ attachment }: { attachment: DirectAttachment }): ReactElement {
  return (
    <>
      <PickerNotices picker={attachment.picker} />
      {attachment.heldFiles.map(file => (
        <HeldFileNotice key={file.id} file={file} attachment={attachment} />
      ))}
    </>
  );
}

function HeldFileNotice({
  file,
  attachment,
}: {
  file: StagedFile;
  attachment: DirectAttachment;
}): ReactElement {
  const { t } = useTranslation('documents');
  const isDuplicate = useAppSelector(state => selectDuplicateDocument(state, file) !== undefined);
  const canSend = !useAppSelector(selectIsReadOnly);
  const buttons = (
    <>
      {canSend && (
        <Button
          size="small"
          variant="plain"
          label={isDuplicate ? t('duplicate.sendAgain') : t('held.send')}
          onPress={() => attachment.sendHeldFile(file)}
        />
      )}
      <Button
        size="small"
        variant="plain"
        label={t('held.remove')}
        onPress={() => attachment.removeHeldFile(file)}
      />
    </>
  );

  return isDuplicate && canSend ? (
    <DuplicateNotice
      file={file}
      links={attachment.links}
      onReuse={documentId => attachment.reuseDocument(file, documentId)}
    >
      {buttons}
    </DuplicateNotice>
  ) : (
    <Notice tone="warning" title={t('held.title', { fileName: file.fileName })}>
      {buttons}
    </Notice>
  );
}
