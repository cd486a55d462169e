import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectTabBadgeCounts } from '../../store/selectors/summarySelectors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import type { TabParams } from '../types';
import { CreateMenu } from './CreateMenu';
import { TabButton } from './TabButton';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  Todos: ListChecks,
  Transactions: ArrowLeftRight,
  Messages: MessageCircle,
};

interface TabBarProps {
  activeTab: keyof TabParams;
  onTabPress: (tab: keyof TabParams) => void;
}

export const TabBar = memo(function TabBarView({ activeTab, onTabPress }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, spacing.xs);
  const badgeCounts = useAppSelector(selectTabBadgeCounts);

  function renderTab(tab: keyof TabParams): ReactElement {
    return (
      <TabButton
        tab={tab}
        icon={TAB_ICONS[tab]}
        badgeCount={badgeCounts[tab] ?? 0}
        isActive={tab === activeTab}
        onPress={onTabPress}
      />
    );
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottomPadding }]}>
      {renderTab('Home')}
      {renderTab('Todos')}
      <CreateMenu activeTab={activeTab} bottomPadding={bottomPadding} />
      {renderTab('Transactions')}
      {renderTab('Messages')}
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
