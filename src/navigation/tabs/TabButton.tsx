import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/common/CountBadge';
import { Icon } from '../../components/common/Icon';
import type { TabParams } from '../types';
import { TabBarItem } from './TabBarItem';

interface TabButtonProps {
  tab: keyof TabParams;
  icon: LucideIcon;
  badgeCount: number;
  isActive: boolean;
  onPress: (tab: keyof TabParams) => void;
}

export const TabButton = memo(function TabButtonView({
  tab,
  icon,
  badgeCount,
  isActive,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation('navigation');
  const label = t(`tabs.${tab}`);

  return (
    <TabBarItem
      role="tab"
      label={label}
      aria-label={badgeCount > 0 ? t('tabWithBadge', { label, count: badgeCount }) : label}
      aria-selected={isActive}
      onPress={() => onPress(tab)}
    >
      <View>
        <Icon icon={icon} size={24} color={isActive ? 'primary' : 'textSecondary'} />
        <View style={styles.badgeAnchor}>
          <CountBadge count={badgeCount} />
        </View>
      </View>
    </TabBarItem>
  );
});

const styles = StyleSheet.create({
  badgeAnchor: { position: 'absolute', top: -5, left: 16, width: 40, alignItems: 'flex-start' },
});
