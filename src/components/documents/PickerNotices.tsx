import type { ReactElement } from 'react';
import type { FilePicker } from '../../hooks/documents/useFilePicker';
import { PermissionNotice } from './PermissionNotice';
import { RefusalNotices } from './RefusalNotices';

/** What went wrong with the last pick, shown where the source sheet was opened. */
export function PickerNotices({ picker }: { picker: FilePicker }): ReactElement {
  const { lastSource, permissionStatuses } = picker;

  return (
    <>
      {lastSource !== null && lastSource !== 'files' && (
        <PermissionNotice name={lastSource} statuses={permissionStatuses} />
      )}
      <RefusalNotices picker={picker} />
    </>
  );
}
