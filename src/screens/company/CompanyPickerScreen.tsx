import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { EmptyState } from '../../components/common/EmptyState';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { MAX_OPTIONS_WITHOUT_SEARCH } from '../../components/common/OptionSheet';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SearchablePage } from '../../components/common/SearchablePage';
import { TabHeader } from '../../components/common/TabHeader';
import type { SelectOption } from '../../components/common/types';
import { LoadPlaceholder } from '../../components/sync/LoadPlaceholder';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useCompanyOptions } from '../../hooks/company/useCompanyOptions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useUserSession } from '../../hooks/useUserSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectAccountLoadStatus, selectDisplayName } from '../../store/selectors/accountSelectors';

/** Shown while there is no active company: the account is loading, has several to choose from, or has none. */
export function CompanyPickerScreen(): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const navigation = useAppNavigation();
  const userName = useAppSelector(selectDisplayName);
  const loadStatus = useAppSelector(selectAccountLoadStatus);
  const options = useCompanyOptions();
  const hasOptions = loadStatus === 'complete' && options.length > 0;

  return (
    <Screen
      header={
        <>
          <TabHeader
            companyName={t('common:appName')}
            title={hasOptions ? t('companyPicker.title') : t('companyPicker.welcome')}
            userName={userName}
            avatarTone="primary"
            onAvatarPress={() => navigation.navigate('Settings')}
          />
          <SyncBanner />
        </>
      }
    >
      {hasOptions ? (
        <CompanyList options={options} />
      ) : (
        <ScreenScrollView>
          <LoadPlaceholder status={loadStatus}>
            <EmptyState
              icon={Building}
              tone="neutral"
              title={t('companyPicker.emptyTitle')}
              text={t('companyPicker.emptyText')}
              action={{
                label: t('companyPicker.openSettings'),
                onPress: () => navigation.navigate('Settings'),
              }}
            />
          </LoadPlaceholder>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

function CompanyList({ options }: { options: SelectOption<string>[] }): ReactElement {
  const { t } = useTranslation('navigation');
  const session = useUserSession();

  function renderOption({ value, label, description }: SelectOption<string>): ReactElement {
    return (
      <ListRow
        key={value}
        title={label}
        subtitle={description}
        leading={<Avatar name={label} />}
        hasChevron
        onPress={() => session.selectCompany(value)}
      />
    );
  }

  return options.length > MAX_OPTIONS_WITHOUT_SEARCH ? (
    <SearchablePage
      options={options}
      searchPlaceholder={t('companyPicker.search')}
      renderOption={renderOption}
    />
  ) : (
    <ScreenScrollView>
      <ListGroup>{options.map(renderOption)}</ListGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('companyPicker.switchHint')}
      </AppText>
    </ScreenScrollView>
  );
}
