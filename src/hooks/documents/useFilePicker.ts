import { lightFormat } from 'date-fns/lightFormat';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '@footing/domain/dates';
import { getErrorDetails, type ErrorDetails } from '@footing/domain/errors';
import { DiskFullError } from '../../platform/DiskFullError';
import type { PermissionName, PickedFile } from '../../platform/files';
import {
  FILE_COUNT_ERROR,
  stageFiles,
  type FileRefusal,
  type StagedFile,
} from '../../sync/uploads/stageFiles';
import { useDependencies } from '../useDependencies';
import { useFormatters } from '../useFormatters';
import { useUserSession } from '../useUserSession';
import { useFilePermissions, type PermissionStatuses } from './useFilePermissions';
import { usePhotoCapture } from './useInterruptedScan';

/** The image picker names a photo after a UUID when the system gives it no name. */
const GENERATED_NAME_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}/i;

export type FileSource = PermissionName | 'files';

export interface FilePicker {
  permissionStatuses: PermissionStatuses;
  /** The source of the last pick, until its refusals are dismissed. */
  lastSource: FileSource | null;
  /** Why files of the last pick were left out. */
  refusals: FileRefusal[];
  isCopying: boolean;
  /** Resolves the accepted files, copied into app storage. It never rejects. */
  pickFiles: (source: FileSource, maxCount: number) => Promise<StagedFile[]>;
  setRefusals: (refusals: FileRefusal[]) => void;
  dismissNotices: () => void;
}

export function isSourceBlocked(source: FileSource, statuses: PermissionStatuses): boolean {
  return source !== 'files' && (statuses[source] === 'denied' || statuses[source] === 'unavailable');
}

function getPickerError(error: unknown, source: FileSource): ErrorDetails {
  return error instanceof DiskFullError
    ? getErrorDetails(error)
    : { code: 'picker-failed', params: { context: source } };
}

export function useFilePicker(): FilePicker {
  const { t } = useTranslation('documents');
  const { pickers, localFiles, clock, haptics } = useDependencies();
  const { userId } = useUserSession();
  const { formatDate } = useFormatters();
  const { statuses, requestPermission } = useFilePermissions();
  const capturePhoto = usePhotoCapture();
  const [lastSource, setLastSource] = useState<FileSource | null>(null);
  const [refusals, setRefusals] = useState<FileRefusal[]>([]);
  const [isCopying, setIsCopying] = useState(false);
  const isPickingRef = useRef(false);

  function renamePhoto(file: PickedFile, index: number, source: PermissionName): PickedFile {
    if (source === 'photos' && !GENERATED_NAME_PATTERN.test(file.fileName)) {
      return file;
    }
    const now = clock.getTime();
    const baseName = t(`generatedName.${source}`, {
      date: formatDate(toCalendarDate(now)),
      time: lightFormat(now, 'HH.mm.ss'),
    });
    return { ...file, fileName: index === 0 ? baseName : `${baseName} (${index + 1})` };
  }

  async function openPicker(source: FileSource, maxCount: number): Promise<PickedFile[]> {
    if (source === 'files') {
      return pickers.pickFiles({ allowMultiple: true });
    }
    if ((await requestPermission(source)) !== 'granted') {
      return [];
    }
    const photos = await (source === 'camera' ? capturePhoto() : pickers.pickPhotos(maxCount));
    return photos.map((photo, index) => renamePhoto(photo, index, source));
  }

  async function pickFiles(source: FileSource, maxCount: number): Promise<StagedFile[]> {
    if (maxCount <= 0) {
      setRefusals([{ file: null, error: FILE_COUNT_ERROR }]);
      return [];
    }
    if (isPickingRef.current) {
      return [];
    }
    isPickingRef.current = true;
    setLastSource(source);
    setRefusals([]);
    try {
      const pickedFiles = await openPicker(source, maxCount);
      setIsCopying(pickedFiles.length > 0);
      const result = await stageFiles({ localFiles, userId }, pickedFiles, maxCount);
      setRefusals(result.refusals);
      if (result.refusals.length > 0) {
        haptics.playError();
      }
      return result.files;
    } catch (error) {
      setRefusals([{ file: null, error: getPickerError(error, source) }]);
      return [];
    } finally {
      isPickingRef.current = false;
      setIsCopying(false);
    }
  }

  function dismissNotices(): void {
    setLastSource(null);
    setRefusals([]);
  }

  return {
    permissionStatuses: statuses,
    lastSource,
    refusals,
    isCopying,
    pickFiles,
    setRefusals,
    dismissNotices,
  };
}
