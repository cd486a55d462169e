import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_MESSAGE_LENGTH } from '@footing/domain/limits';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useComposer } from '../../hooks/useComposer';
import { selectIsStaff } from '../../store/selectors/accountSelectors';
import { Composer } from '../thread/Composer';

export function MessageComposer({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation('messages');
  const isStaff = useAppSelector(selectIsStaff);
  const composer = useComposer({
    draftKey: `message/${companyId}`,
    maxLength: MAX_MESSAGE_LENGTH,
    buildMutation: ({ id, ...content }) => ({
      type: 'createMessage',
      payload: { messageId: id, ...content },
    }),
  });

  return (
    <Composer
      composer={composer}
      placeholder={t(isStaff ? 'staffPlaceholder' : 'clientPlaceholder')}
      sendLabel={t('send')}
    />
  );
}
