import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SearchablePage } from '../../components/common/SearchablePage';
import { SearchablePageSkeleton } from '../../components/common/SearchablePageSkeleton';
import type { SelectOption } from '../../components/common/types';
import { FirmStackHeader } from '../../components/staff/FirmStackHeader';
import { LoadPlaceholder } from '../../components/sync/LoadPlaceholder';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import type { StackRouteProps } from '../../navigation/types';
import { selectTemplates, selectTemplatesLoadStatus } from '../../store/selectors/staffSelectors';

export function TemplatesScreen({ navigation }: StackRouteProps<'TodoTemplates'>): ReactElement {
  const { t } = useTranslation('staff');
  const isNarrow = useIsNarrowLayout();
  const isKeyboardVisible = useKeyboardVisible();
  const templates = useAppSelector(selectTemplates);
  const loadStatus = useAppSelector(selectTemplatesLoadStatus);

  function openForm(templateId?: string): void {
    navigation.navigate('TodoTemplateForm', { templateId });
  }

  function renderTemplate({ value: templateId, label, description }: SelectOption<string>): ReactElement {
    return (
      <ListRow
        title={label}
        subtitle={description}
        subtitleLines={1}
        leading={!isNarrow && <IconTile icon={ClipboardList} tone="accent" />}
        accessibilityLabel={t('templates.editNamed', { name: label })}
        onPress={() => openForm(templateId)}
        trailingControl={
          <Button
            size="small"
            variant="soft"
            label={t('templates.send')}
            accessibilityLabel={t('templates.sendNamed', { name: label })}
            onPress={() => navigation.navigate('TodoTemplateSend', { templateId })}
          />
        }
      />
    );
  }

  return (
    <Screen
      header={
        <FirmStackHeader
          title={t('templates.title')}
          subtitle={t('templates.subtitle')}
          onBack={navigation.goBack}
        />
      }
      footer={
        templates.length > 0 &&
        !isKeyboardVisible && <Button icon={Plus} label={t('templates.new')} onPress={openForm} />
      }
    >
      {templates.length > 0 ? (
        <SearchablePage
          options={templates.map(({ id, name, title }) => ({ value: id, label: name, description: title }))}
          searchPlaceholder={t('templates.search')}
          renderOption={renderTemplate}
        />
      ) : (
        <ScreenScrollView>
          <LoadPlaceholder status={loadStatus} skeleton={<SearchablePageSkeleton />}>
            <EmptyState
              icon={ClipboardList}
              title={t('templates.emptyTitle')}
              text={t('templates.emptyText')}
              action={{ label: t('templates.new'), onPress: openForm }}
            />
          </LoadPlaceholder>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
