import { useIsFocused } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMembershipId } from '@footing/domain/companies/membership';
import { RECORD_SCREEN_COLLECTIONS, type RecordTarget } from '@footing/domain/notifications/appLinks';
import { EmptyState } from '../../components/common/EmptyState';
import { NotFoundState } from '../../components/common/NotFoundState';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { StackHeader } from '../../components/common/StackHeader';
import { CompanyStackHeader } from '../../components/company/CompanyStackHeader';
import { LoadPlaceholder } from '../../components/sync/LoadPlaceholder';
import { useAbsenceStatus } from '../../hooks/notifications/useAbsenceStatus';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOpenTarget } from '../../navigation/links/useOpenTarget';
import type { StackRouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectUser, selectUserId } from '../../store/selectors/accountSelectors';
import { selectHasCompany, selectIsTargetMissing } from '../../store/selectors/notificationSelectors';
import { addEmailBreakPoints } from '../../utils/addEmailBreakPoints';

/** Stands for a link whose company or record is not on the phone. It opens the link once they arrive. */
export function PendingLinkScreen({
  navigation,
  route: { params: target },
}: StackRouteProps<'PendingLink'>): ReactElement {
  const openTarget = useOpenTarget();
  const isFocused = useIsFocused();
  const isMissing = useAppSelector(state => selectIsTargetMissing(state, target));
  const hasCompany = useAppSelector(state => selectHasCompany(state, target.companyId));

  useEffect(() => {
    if (isFocused && !isMissing) {
      navigation.pop();
      void openTarget(target);
    }
  }, [isFocused, isMissing, navigation, openTarget, target]);

  return hasCompany && target.recordId !== undefined ? (
    <MissingRecord {...target} />
  ) : (
    <MissingCompany companyId={target.companyId} />
  );
}

function MissingCompany({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const { goBack } = useAppNavigation();
  const userId = useAppSelector(selectUserId);
  const email = useAppSelector(state => selectUser(state)?.email ?? '');
  const status = useAbsenceStatus(companyId, 'memberships', getMembershipId(companyId, userId));

  return (
    <Screen header={<StackHeader onBack={goBack} />}>
      <ScreenScrollView>
        <LoadPlaceholder status={status}>
          <EmptyState
            icon={LockKeyhole}
            tone="neutral"
            title={t('link.noAccessTitle')}
            text={t('link.noAccessText', { email: addEmailBreakPoints(email) })}
            action={{ label: t('common:goBack'), onPress: goBack }}
          />
        </LoadPlaceholder>
      </ScreenScrollView>
    </Screen>
  );
}

function MissingRecord({ companyId, screen, recordId }: RecordTarget): ReactElement {
  const { t } = useTranslation(['notifications', 'errors']);
  const { goBack } = useAppNavigation();
  const collection = RECORD_SCREEN_COLLECTIONS[screen];
  const status = useAbsenceStatus(companyId, collection, recordId);

  return (
    <Screen header={<CompanyStackHeader title={t(`link.titles.${screen}`)} />}>
      <ScreenScrollView>
        <LoadPlaceholder status={status}>
          <NotFoundState text={t(`errors:record-not-found_${collection}`)} onBack={goBack} />
        </LoadPlaceholder>
      </ScreenScrollView>
    </Screen>
  );
}
