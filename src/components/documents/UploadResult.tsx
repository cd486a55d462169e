import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { isStored } from '@footing/domain/documents/permissions';
import type { Document } from '@footing/domain/documents/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { RootState } from '../../store/createAppStore';
import { selectIsOffline } from '../../store/selectors/accountSelectors';
import { selectUploadState } from '../../store/selectors/documentSelectors';
import { selectRecord } from '../../store/selectors/recordSelectors';
import { ActionRow } from '../common/ActionRow';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { CompanyStackHeader } from '../company/CompanyStackHeader';
import { DocumentListRow } from './DocumentListRow';

const TILE_BY_STATUS = {
  sending: { icon: CloudUpload, tone: 'primary' },
  offline: { icon: CloudOff, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
  sent: { icon: CircleCheck, tone: 'success' },
} as const;

interface UploadResultProps {
  documentIds: string[];
  /** Omit while the camera is blocked. */
  onScanAnother?: () => void;
  onUploadMore: () => void;
}

function selectOverallStatus(state: RootState, documents: Document[]): keyof typeof TILE_BY_STATUS {
  if (documents.every(isStored)) {
    return 'sent';
  }
  if (documents.some(document => selectUploadState(state, document).status === 'failed')) {
    return 'failed';
  }
  return selectIsOffline(state) ? 'offline' : 'sending';
}

/** The progress of each file that the Upload form has just queued. */
export function UploadResult({ documentIds, onScanAnother, onUploadMore }: UploadResultProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useAppNavigation();
  const documents = useAppSelector(
    state => documentIds.flatMap(id => selectRecord(state, 'documents', id) ?? []),
    shallowEqual,
  );
  const status = useAppSelector(state => selectOverallStatus(state, documents));
  const title = t(`progress.${status}.title`);
  useAnnouncement(documents.length > 0 ? title : null);

  return (
    <Screen
      header={<CompanyStackHeader title={t('upload.title')} />}
      footer={
        <View style={styles.buttons}>
          {onScanAnother && (
            <Button
              variant="soft"
              label={t('upload.scanAnother')}
              onPress={onScanAnother}
              style={styles.button}
            />
          )}
          <Button label={t('common:done')} onPress={() => navigation.goBack()} style={styles.button} />
        </View>
      }
    >
      <ScreenScrollView>
        {documents.length > 0 && (
          <EmptyState
            {...TILE_BY_STATUS[status]}
            title={title}
            text={t(`progress.${status}.text`)}
            isCompact
          />
        )}
        <ListGroup>
          {documents.map(document => (
            <DocumentListRow key={document.id} document={document} />
          ))}
        </ListGroup>
        <ListGroup>
          <ActionRow icon={Plus} label={t('upload.uploadMore')} onPress={onUploadMore} />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
