import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface MatchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'onPress'> {
  reasonText: string;
  onLink: () => void;
}

/** A suggested transaction or receipt, with the reason for the match and the button that confirms it. */
export function MatchRow({ reasonText, onLink, ...rowProps }: MatchRowProps): ReactElement {
  const { t } = useTranslation('documents');

  return (
    <ListRow
      {...rowProps}
      trailingControl={<Button size="small" variant="soft" label={t('link.link')} onPress={onLink} />}
    >
      <AppText variant="captionStrong" color="success">
        {reasonText}
      </AppText>
    </ListRow>
  );
}
