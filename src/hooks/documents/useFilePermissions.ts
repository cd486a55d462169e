import { useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../../platform/files';
import { useDependencies } from '../useDependencies';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

interface FilePermissions {
  statuses: PermissionStatuses;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
}

/** Checks again whenever the app returns to the foreground, since the user may come back from Settings. */
export function useFilePermissions(): FilePermissions {
  const { permissions, lifecycle } = useDependencies();
  const [statuses, setStatuses] = useState<PermissionStatuses>({
    camera: 'undetermined',
    photos: 'undetermined',
  });

  useEffect(() => {
    async function checkPermissions(): Promise<void> {
      const [camera, photos] = await Promise.all([
        permissions.checkPermission('camera'),
        permissions.checkPermission('photos'),
      ]);
      setStatuses({ camera, photos });
    }
    void checkPermissions();
    return lifecycle.subscribe(state => {
      if (state === 'active') {
        void checkPermissions();
      }
    });
  }, [permissions, lifecycle]);

  return {
    statuses,
    async requestPermission(name) {
      const status = await permissions.requestPermission(name);
      setStatuses(current => ({ ...current, [name]: status }));
      return status;
    },
  };
}
