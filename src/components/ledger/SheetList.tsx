import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { GroupedCell } from '../common/GroupedCell';

interface SheetListProps<Item> {
  items: Item[];
  /** Exceeds the length of `items` when the server has truncated them. */
  totalCount: number;
  renderRow: (item: Item) => ReactElement;
}

/** The rows of a full-height `BottomSheet`. */
export function SheetList<Item>({ items, totalCount, renderRow }: SheetListProps<Item>): ReactElement {
  const { t } = useTranslation('ledger');
  const styles = useStyles();

  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <GroupedCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupedCell>
      )}
      ListFooterComponent={
        totalCount > items.length ? (
          <AppText variant="caption" color="textSecondary" align="center" style={styles.footer}>
            {t('preview.truncated', { shownCount: items.length, count: totalCount })}
          </AppText>
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.md },
}));
