import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { IconRow } from '@/components/common/IconRow';
import { Notice } from '@/components/common/Notice';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { TeamIllustration } from '@/components/illustrations/TeamIllustration';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { useMembershipPolling } from '@/hooks/useCompany';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useMemberships, useSession, useUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';
import { CompanyCard } from './CompanyCard';

export function CompanyPickerScreen({ navigation }: ScreenProps<'CompanyPicker'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { email } = useUser();
  const { selectCompany } = useSession();
  const memberships = useMemberships();
  const activeCompanyId = useAppSelector((state) => state.session.activeCompanyId);
  const { error, refetch } = useMembershipPolling();

  function openCompany(companyId: string): void {
    if (companyId === activeCompanyId) navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
    else void selectCompany(companyId);
  }

  return (
    <Screen title={t('companies.title')} subtitle={email}>
      <RecordList
        records={memberships}
        getKey={({ companyId }) => companyId}
        renderRecord={(membership) => (
          <CompanyCard
            membership={membership}
            isActive={membership.companyId === activeCompanyId}
            onPress={() => openCompany(membership.companyId)}
          />
        )}
        onRefresh={refetch}
        header={error && <Notice tone="warning" title={t('companies.outdated')} message={getErrorMessage(error)} />}
        empty={
          <EmptyState
            illustration={TeamIllustration}
            title={t('companies.emptyTitle')}
            message={t('companies.emptyMessage')}
          />
        }
        footer={
          <View>
            <IconRow
              icon="mail-open-outline"
              label={t('signIn.haveInvitation')}
              onPress={() => navigation.navigate('AcceptInvitation')}
            />
            {activeCompanyId === null && <SignOutRow />}
          </View>
        }
      />
    </Screen>
  );
}
