import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import type { LabeledAction } from '../common/types';

/** The props that the transaction's and the to-do's link cards share. */
export interface LinkCardProps {
  linkedId: string | null;
  canChange?: boolean;
  onChange: (recordId: string | null) => void;
  /** Makes the linked record's row a button. */
  onOpen?: (recordId: string) => void;
}

interface LinkedRecordRowProps {
  title: string;
  subtitle: string;
  /** Its label is for screen readers. */
  unlinkAction?: LabeledAction;
  onPress?: () => void;
}

export function LinkedRecordRow({ unlinkAction, ...rowProps }: LinkedRecordRowProps): ReactElement {
  const { t } = useTranslation('documents');

  return (
    <ListRow
      {...rowProps}
      leading={<Icon icon={CircleCheck} size={22} color="primary" />}
      hasChevron={unlinkAction === undefined && rowProps.onPress !== undefined}
      trailingControl={
        unlinkAction && (
          <Button
            size="small"
            variant="plain"
            label={t('link.unlink')}
            accessibilityLabel={unlinkAction.label}
            onPress={unlinkAction.onPress}
          />
        )
      }
    />
  );
}
