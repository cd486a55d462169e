import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { GroupedCell } from '../common/GroupedCell';
import { ListGroup } from '../common/ListGroup';
import type { SheetProps } from '../common/types';

const MIN_VIRTUALIZED_ITEM_COUNT = 10;

interface ListSheetProps<Item> extends SheetProps {
  title: string;
  text?: string;
  items: Item[];
  /** Exceeds the length of `items` when the server has truncated them. */
  totalCount: number;
  renderRow: (item: Item) => ReactElement;
  /** A sheet that a row opens. iOS presents a second modal only from inside the first. */
  children?: ReactNode;
}

/** A sheet of rows. A long list is virtualized and fills the screen. */
export function ListSheet<Item>({
  items,
  totalCount,
  renderRow,
  children,
  ...sheetProps
}: ListSheetProps<Item>): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const styles = useStyles();
  const isVirtualized = totalCount >= MIN_VIRTUALIZED_ITEM_COUNT;

  return (
    <BottomSheet
      {...sheetProps}
      isFullHeight={isVirtualized}
      footer={<Button label={t('common:done')} onPress={sheetProps.onClose} />}
    >
      {isVirtualized ? (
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
      ) : (
        <ListGroup>
          {items.map((item, index) => (
            <Fragment key={index}>{renderRow(item)}</Fragment>
          ))}
        </ListGroup>
      )}
      {children}
    </BottomSheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.md },
}));
