import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '@footing/domain/dates';
import type { DocumentLinks } from '@footing/domain/documents/contracts';
import type { Document } from '@footing/domain/documents/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberName } from '../../hooks/useMemberName';
import { selectUserId } from '../../store/selectors/accountSelectors';
import { selectCanChangeLink, selectDuplicateDocument } from '../../store/selectors/documentSelectors';
import type { StagedFile } from '../../sync/uploads/stageFiles';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const LINK_FIELDS = ['transactionId', 'todoId'] as const;

interface DuplicateNoticeProps {
  file: StagedFile;
  /** The links that the existing document would get. */
  links?: Partial<DocumentLinks>;
  onReuse: (documentId: string) => void;
  /** Further buttons. */
  children?: ReactNode;
}

/** Warns when the same bytes were already sent. It renders nothing otherwise. */
export function DuplicateNotice(props: DuplicateNoticeProps): ReactElement | null {
  const document = useAppSelector(state => selectDuplicateDocument(state, props.file));
  return document ? <ExistingDocumentNotice {...props} document={document} /> : null;
}

function ExistingDocumentNotice({
  file,
  document,
  links = {},
  onReuse,
  children,
}: DuplicateNoticeProps & { document: Document }): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDate } = useFormatters();
  const name = useMemberName(document.uploaderId);
  const isOwnDocument = useAppSelector(selectUserId) === document.uploaderId;
  const replacedFields = LINK_FIELDS.filter(
    field => links[field] && document[field] && links[field] !== document[field],
  );
  const canReuse = useAppSelector(state =>
    replacedFields.every(field => selectCanChangeLink(state, document, field)),
  );
  const sentences = [
    t(isOwnDocument ? 'duplicate.ownText' : 'duplicate.text', {
      name,
      date: formatDate(toCalendarDate(document.createdAt)),
      fileName: document.fileName,
    }),
    ...(canReuse ? replacedFields.map(field => t(`duplicate.moves.${field}`)) : [t('duplicate.cannotMove')]),
  ];

  return (
    <Notice
      tone="warning"
      icon={Copy}
      title={t('duplicate.title', { fileName: file.fileName })}
      text={sentences.join(' ')}
    >
      {canReuse && (
        <Button
          size="small"
          variant="plain"
          label={t('duplicate.reuse')}
          onPress={() => onReuse(document.id)}
        />
      )}
      {children}
    </Notice>
  );
}
