import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';

interface QueueToolbarProps {
  companyCount: number;
  query: string;
  onQueryChange: (query: string) => void;
}

/** The company search, and the way to the firm's templates. */
export function QueueToolbar({ companyCount, query, onQueryChange }: QueueToolbarProps): ReactElement {
  const { t } = useTranslation('staff');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const buttonProps = {
    icon: ClipboardList,
    variant: 'soft',
    accessibilityLabel: t('templates.title'),
    onPress: () => navigation.navigate('TodoTemplates'),
    style: styles.button,
  } as const;

  return (
    <View style={styles.toolbar}>
      <SearchField
        value={query}
        onChangeText={onQueryChange}
        placeholder={t('searchCompanies', { count: companyCount })}
        style={styles.search}
      />
      {isNarrow ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button {...buttonProps} size="small" label={t('templates.title')} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
  button: { borderRadius: radius.control },
}));
