import type { ComponentProps, ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOffline } from '../../store/selectors/accountSelectors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

type OnlineButtonProps = ComponentProps<typeof Button> & { offlineText: string };

/** A footer's button for an action that needs a connection. Offline, it is disabled and says why. */
export function OnlineButton({ offlineText, isDisabled, ...buttonProps }: OnlineButtonProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <>
      {isOffline && (
        <AppText variant="caption" color="textSecondary" align="center">
          {offlineText}
        </AppText>
      )}
      <Button {...buttonProps} isDisabled={isDisabled || isOffline} />
    </>
  );
}
