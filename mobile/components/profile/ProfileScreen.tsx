import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { ListCard } from '@/components/common/ListCard';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { RoleBadge } from '@/components/members/RoleBadge';
import { useActiveMembership, useUser } from '@/hooks/useSession';
import { useSettings } from '@/hooks/useSettings';
import { AccountRows } from './AccountRows';
import { CompanyRows } from './CompanyRows';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName, email } = useUser();
  const { role } = useActiveMembership();
  const { serverUrl } = useSettings();

  return (
    <Screen title={t('profile.title')} live>
      <ScrollContent>
        <ListCard
          picture={<Avatar name={displayName} size={64} />}
          title={displayName}
          subtitle={email}
          badge={<RoleBadge role={role} />}
        />
        <AccountRows />
        <View>
          <CompanyRows />
          <SignOutRow />
        </View>
        {serverUrl !== null && (
          <AppText variant="caption" color="muted" centered>
            {t('signIn.server', { host: new URL(serverUrl).host })}
          </AppText>
        )}
      </ScrollContent>
    </Screen>
  );
}
