import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { CompanyStackHeader } from '../../components/company/CompanyStackHeader';
import { CompanyTabHeader } from '../../components/company/CompanyTabHeader';
import { ConversationSkeleton } from '../../components/messages/ConversationSkeleton';
import { MessageComposer } from '../../components/messages/MessageComposer';
import { MessageList } from '../../components/messages/MessageList';
import { FirstLoadFade } from '../../components/sync/FirstLoadFade';
import { LoadPlaceholder } from '../../components/sync/LoadPlaceholder';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import {
  selectActiveCompanyId,
  selectIsReadOnly,
  selectIsStaff,
} from '../../store/selectors/accountSelectors';
import { selectLoadStatus, selectRecords } from '../../store/selectors/recordSelectors';

export function ConversationScreen({ isTab = false }: { isTab?: boolean }): ReactElement {
  const { t } = useTranslation('messages');
  const companyId = useAppSelector(selectActiveCompanyId);
  const isStaff = useAppSelector(selectIsStaff);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const isKeyboardVisible = useKeyboardVisible();
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'messages'));
  // Until the history is restored, the replica holds only the unread messages.
  const hasMessages = useAppSelector(
    state => state.replica.statuses.messages.isRestored && selectRecords(state, 'messages').length > 0,
  );

  const footer =
    isReadOnly || companyId === null ? null : (
      <>
        <MessageComposer key={companyId} companyId={companyId} />
        {isTab && !isKeyboardVisible ? <View style={styles.raisedButtonClearance} /> : null}
      </>
    );

  return (
    <Screen
      hasTabBar={isTab}
      header={isTab ? <CompanyTabHeader title={t('title')} /> : <CompanyStackHeader title={t('title')} />}
      footer={footer}
      style={isTab && !footer && styles.aboveRaisedButton}
    >
      <FirstLoadFade collection="messages" hasSkeleton={!hasMessages && loadStatus === 'loading'}>
        {hasMessages ? (
          <MessageList key={companyId} />
        ) : (
          <ScreenScrollView>
            <LoadPlaceholder status={loadStatus} skeleton={<ConversationSkeleton />}>
              <EmptyState
                icon={MessageCircle}
                tone="accent"
                title={t('emptyTitle')}
                text={isReadOnly ? undefined : t(isStaff ? 'staffEmptyText' : 'clientEmptyText')}
              />
            </LoadPlaceholder>
          </ScreenScrollView>
        )}
      </FirstLoadFade>
    </Screen>
  );
}

const styles = StyleSheet.create({
  raisedButtonClearance: { height: 12 },
  aboveRaisedButton: { paddingBottom: 22 },
});
