import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CompanySummary } from '@footing/domain/companies/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserSession } from '../../hooks/useUserSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getFirstName } from '../../utils/names';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { CountBadge } from '../common/CountBadge';
import { ListRow } from '../common/ListRow';

export const ConversationRow = memo(function ConversationRowView({
  summary,
}: {
  summary: CompanySummary;
}): ReactElement {
  const { companyId, companyName, lastMessage, unreadMessageCount, userId } = summary;
  const { t } = useTranslation(['messages', 'common']);
  const navigation = useAppNavigation();
  const session = useUserSession();
  const { formatConversationTime } = useFormatters();
  const isUnread = unreadMessageCount > 0;
  const timeText = lastMessage ? formatConversationTime(lastMessage.createdAt) : '';
  const authorName =
    lastMessage?.authorUserId === userId ? t('common:you') : getFirstName(lastMessage?.authorName ?? '');
  const preview = lastMessage
    ? t('list.preview', { name: authorName, text: lastMessage.preview })
    : t('emptyTitle');
  const unreadText = isUnread ? t('list.unreadCount', { count: unreadMessageCount }) : '';

  async function openConversation(): Promise<void> {
    await session.selectCompany(companyId, () => navigation.navigate('Conversation'));
  }

  return (
    <ListRow
      title={companyName}
      titleLines={1}
      subtitle={preview}
      subtitleLines={1}
      subtitleColor={isUnread ? 'text' : 'textSecondary'}
      leading={<Avatar name={companyName} size={44} />}
      trailing={
        <View style={styles.timeAndBadge}>
          <AppText variant="caption" color="textSecondary">
            {timeText}
          </AppText>
          <CountBadge count={unreadMessageCount} tone="primary" />
        </View>
      }
      accessibilityLabel={[companyName, unreadText, preview, timeText].filter(Boolean).join(', ')}
      onPress={openConversation}
    />
  );
});

const styles = StyleSheet.create({
  timeAndBadge: { alignSelf: 'stretch', alignItems: 'flex-end', gap: 1, paddingTop: 4 },
});
