import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadedFile } from '../../hooks/documents/useDocumentFile';
import { CompanyStackHeader } from '../company/CompanyStackHeader';

/** A header whose Share button is enabled once `file` has loaded. */
export function DocumentHeader({ title, file }: { title: string; file: LoadedFile }): ReactElement {
  const { t } = useTranslation('documents');

  return (
    <CompanyStackHeader
      title={title}
      action={{
        label: t('viewer.share'),
        icon: Share,
        isDisabled: file.uri === null,
        onPress: file.shareFile,
      }}
    />
  );
}
