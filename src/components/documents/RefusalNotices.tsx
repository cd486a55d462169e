import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FilePicker } from '../../hooks/documents/useFilePicker';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import type { FileRefusal } from '../../sync/uploads/stageFiles';
import { Notice } from '../common/Notice';
import { preventLineBreaks } from './unbreakableText';

const MAX_LISTED_NAMES = 3;

/** One notice for each reason, which names the files that it left out. */
export function RefusalNotices({ picker: { refusals, setRefusals } }: { picker: FilePicker }): ReactElement {
  const { t } = useTranslation('documents');
  const getErrorMessage = useErrorMessage();
  const { formatFileSize } = useFormatters();
  const errorsByCode = new Map(refusals.map(({ error }) => [error.code, error]));

  function formatTitle(groupedRefusals: FileRefusal[]): string | undefined {
    const names = groupedRefusals.flatMap(({ file, error }) => {
      if (!file) {
        return [];
      }
      return error.code === 'file-too-large'
        ? `${file.fileName} (${preventLineBreaks(formatFileSize(file.sizeBytes))})`
        : file.fileName;
    });
    if (names.length === 0) {
      return undefined;
    }
    const fileNames = names.slice(0, MAX_LISTED_NAMES).join(', ');
    return names.length > MAX_LISTED_NAMES
      ? t('notAddedWithMore', { fileNames, moreCount: names.length - MAX_LISTED_NAMES })
      : t('notAdded', { fileNames });
  }

  return (
    <>
      {[...errorsByCode].map(([code, error]) => (
        <Notice
          key={code}
          tone="danger"
          title={formatTitle(refusals.filter(refusal => refusal.error.code === code))}
          text={getErrorMessage(error)}
          action={{
            label: t('dismiss'),
            onPress: () => setRefusals(refusals.filter(refusal => refusal.error.code !== code)),
          }}
        />
      ))}
    </>
  );
}
