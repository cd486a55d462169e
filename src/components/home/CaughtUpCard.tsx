import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function CaughtUpCard({ openTodoCount }: { openTodoCount: number }): ReactElement {
  const { t } = useTranslation('home');
  const isNarrow = useIsNarrowLayout();
  const title = t('caughtUpTitle');
  const text = openTodoCount > 0 ? t('caughtUpWithAccountant', { count: openTodoCount }) : t('caughtUpText');

  // On a small phone, the tab bar would cover a title that follows a large icon.
  return isNarrow ? (
    <ListGroup>
      <ListRow title={title} subtitle={text} leading={<IconTile icon={CheckCheck} tone="success" />} />
    </ListGroup>
  ) : (
    <Card>
      <EmptyState isCompact icon={CheckCheck} tone="success" title={title} text={text} />
    </Card>
  );
}
