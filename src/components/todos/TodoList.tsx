import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import type { Todo } from '@footing/domain/todos/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDrawDistance } from '../../hooks/useDrawDistance';
import { useToday } from '../../hooks/useToday';
import { selectActiveCompanyId } from '../../store/selectors/accountSelectors';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import { createStyles } from '../../theme/createStyles';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { flattenSections, type ListSection, type SectionItem } from '../common/sectionItems';
import { SectionLabel } from '../common/SectionLabel';
import { SkeletonList } from '../common/SkeletonList';
import { FirstLoadFade } from '../sync/FirstLoadFade';
import { LoadPlaceholder } from '../sync/LoadPlaceholder';
import { useRefreshControl } from '../sync/useRefreshControl';
import { TodoRow } from './TodoRow';

interface TodoListProps {
  sections: ListSection<Todo>[];
  emptyState: ReactElement;
  /** The list returns to its start when this value or the company changes. */
  resetKey?: unknown;
}

export function TodoList({ sections, emptyState, resetKey }: TodoListProps): ReactElement {
  const styles = useStyles();
  const drawDistanceProps = useDrawDistance();
  const today = useToday();
  const refreshControl = useRefreshControl();
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'todos'));
  const items = useMemo(() => flattenSections(sections), [sections]);
  const companyId = useAppSelector(selectActiveCompanyId);
  const listRef = useRef<FlashListRef<SectionItem<Todo>>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [companyId, resetKey]);

  return (
    <FirstLoadFade collection="todos" hasSkeleton={items.length === 0 && loadStatus === 'loading'}>
      {items.length === 0 ? (
        <ScreenScrollView refreshControl={refreshControl}>
          <LoadPlaceholder status={loadStatus} skeleton={<SkeletonList hasLeading={false} />}>
            {emptyState}
          </LoadPlaceholder>
        </ScreenScrollView>
      ) : (
        <FlashList
          {...drawDistanceProps}
          ref={listRef}
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          renderItem={({ item, index }) =>
            item.type === 'label' ? (
              <SectionLabel isInList style={index === 0 && styles.firstLabel}>
                {item.key}
              </SectionLabel>
            ) : (
              <TodoRow todo={item.row} today={today} isFirst={item.isFirst} isLast={item.isLast} />
            )
          }
          refreshControl={refreshControl}
          // Anchoring on a visible row would hide a to-do that is added above it.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
    </FirstLoadFade>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.scrollEndPadding },
  firstLabel: { paddingTop: spacing.xs },
}));
