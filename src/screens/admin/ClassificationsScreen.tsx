import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Classification } from '@footing/domain/admin/types';
import { AdminHeader } from '../../components/admin/AdminHeader';
import { AdminPlaceholderScreen } from '../../components/admin/AdminPlaceholderScreen';
import { ClassificationList } from '../../components/admin/ClassificationList';
import { ClassificationSheet } from '../../components/admin/ClassificationSheet';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { HeaderBanner } from '../../components/sync/HeaderBanner';
import { useClassifications, useCompany } from '../../hooks/admin/companySubscriptions';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useSheet } from '../../hooks/useSheet';
import type { StackRouteProps } from '../../navigation/types';

/** A company's categories or its dimensions. */
export function ClassificationsScreen({ route }: StackRouteProps<'AdminClassifications'>): ReactElement {
  const { t } = useTranslation(['admin', 'navigation']);
  const { companyId, collection } = route.params;
  const company = useCompany(companyId);
  const records = useClassifications(companyId, collection);
  const isKeyboardVisible = useKeyboardVisible();
  const { openCount, openSheet, sheetProps } = useSheet();
  const [editedRecord, setEditedRecord] = useState<Classification>();
  const title = t(`${collection}.title`);

  if (!company.value || !records.value) {
    return <AdminPlaceholderScreen title={title} subscription={company.value ? records : company} />;
  }
  const isActive = company.value.status === 'active';

  function openForm(record?: Classification): void {
    setEditedRecord(record);
    openSheet();
  }

  return (
    <Screen
      header={
        <>
          <AdminHeader title={title} subtitle={company.value.name} />
          {!isActive && (
            <HeaderBanner
              tone="neutral"
              icon={Lock}
              title={t('navigation:readOnly.title')}
              text={t('company.inactiveText')}
            />
          )}
        </>
      }
      footer={
        isActive &&
        !isKeyboardVisible && <Button label={t(`${collection}.add`)} icon={Plus} onPress={openForm} />
      }
    >
      <ClassificationList
        collection={collection}
        records={records.value}
        onSelect={isActive ? openForm : undefined}
      />
      {openCount > 0 && (
        <ClassificationSheet
          key={openCount}
          {...sheetProps}
          companyId={companyId}
          collection={collection}
          record={editedRecord}
        />
      )}
    </Screen>
  );
}
