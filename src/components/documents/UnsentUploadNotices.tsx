import Save from 'lucide-react-native/icons/save';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDraft } from '../../hooks/useDraft';
import { useUserSession } from '../../hooks/useUserSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectActiveCompanyId } from '../../store/selectors/accountSelectors';
import { getUploadDraftPrefix, type UploadDraft } from '../../sync/uploads/uploadDraft';
import { Notice } from '../common/Notice';

/** Leads back to each Upload form that was left with content, so that no picked file is forgotten. */
export function UnsentUploadNotices(): ReactElement {
  const { drafts } = useUserSession();
  const keyPrefix = useAppSelector(state => getUploadDraftPrefix(selectActiveCompanyId(state) ?? ''));
  // The keys are joined, because the snapshot is compared by identity.
  const joinedKeys = useSyncExternalStore(drafts.subscribeToChanges, () =>
    drafts
      .listDraftKeys()
      .filter(key => key.startsWith(keyPrefix))
      .join(),
  );

  return (
    <>
      {joinedKeys.split(',').map(draftKey => (
        <UnsentUploadNotice key={draftKey} draftKey={draftKey} />
      ))}
    </>
  );
}

function UnsentUploadNotice({ draftKey }: { draftKey: string }): ReactElement | null {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const [draft] = useDraft<UploadDraft>(draftKey);

  return draft ? (
    <Notice
      tone="primary"
      icon={Save}
      title={t('list.unsentDraft', { count: draft.files.length })}
      titleDetail={t(`kind.${draft.kind}`)}
      onPress={() => navigation.navigate('Upload', draft.origin)}
    />
  ) : null;
}
