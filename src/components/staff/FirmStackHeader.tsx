import type { ReactElement } from 'react';
import { StackHeader, type StackHeaderProps } from '../common/StackHeader';
import { SyncBanner } from '../sync/SyncBanner';

/** The header of a staff screen that belongs to no single company. */
export function FirmStackHeader(props: StackHeaderProps): ReactElement {
  return (
    <>
      <StackHeader {...props} />
      <SyncBanner />
    </>
  );
}
