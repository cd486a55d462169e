import type { ComponentProps, ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOffline } from '../../store/selectors/accountSelectors';
import { Button } from '../common/Button';

/** A button that is disabled offline, while `LedgerHeader` says why. */
export function OnlineButton({ isDisabled, ...buttonProps }: ComponentProps<typeof Button>): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  return <Button {...buttonProps} isDisabled={isDisabled || isOffline} />;
}
