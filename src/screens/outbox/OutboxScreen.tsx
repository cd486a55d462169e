import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { StackHeader } from '../../components/common/StackHeader';
import { OutboxItemCard } from '../../components/sync/OutboxItemCard';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { StackRouteProps } from '../../navigation/types';
import { selectUnsentItems } from '../../store/selectors/outboxSelectors';
import { createStyles } from '../../theme/createStyles';

export function OutboxScreen({ navigation }: StackRouteProps<'Outbox'>): ReactElement {
  const { t } = useTranslation(['outbox', 'common']);
  const styles = useStyles();
  const items = useAppSelector(selectUnsentItems);

  return (
    <Screen
      header={
        <>
          <StackHeader title={t('title')} onBack={() => navigation.goBack()} />
          <SyncBanner isLink={false} />
        </>
      }
    >
      {items.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title={t('empty.title')}
            text={t('empty.text')}
            action={{ label: t('common:done'), onPress: () => navigation.goBack() }}
          />
        </ScreenScrollView>
      ) : (
        <FlashList
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => <OutboxItemCard item={item} />}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ layout }) => ({
  list: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.scrollEndPadding },
}));
