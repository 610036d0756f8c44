import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconRow } from '@/components/common/IconRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { usePermission } from '@/hooks/usePermission';
import { useActiveMembership } from '@/hooks/useSession';
import { AlarmMailSwitch } from './AlarmMailSwitch';

export function CompanyRows(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { companyName } = useActiveMembership();
  const receivesAlarms = usePermission('control');
  const isAdmin = usePermission('manage');

  return (
    <View>
      <SectionLabel label={companyName} />
      <IconRow icon="swap-horizontal-outline" label={t('companies.switch')} onPress={() => navigate('CompanyPicker')} />
      {receivesAlarms && (
        <View className="min-h-16 flex-row items-center gap-4 border-b border-divider py-2">
          <Icon name="mail-outline" />
          <View className="flex-1">
            <AlarmMailSwitch />
          </View>
        </View>
      )}
      {isAdmin && (
        <>
          <IconRow icon="people-outline" label={t('members.title')} onPress={() => navigate('Members')} />
          <IconRow icon="business-outline" label={t('companies.details')} onPress={() => navigate('CompanyForm')} />
          <IconRow
            icon="hardware-chip-outline"
            label={t('controllers.title')}
            onPress={() => navigate('Controllers')}
          />
          <IconRow
            icon="notifications-outline"
            label={t('alarms.settings.title')}
            onPress={() => navigate('AlarmSettings')}
          />
        </>
      )}
    </View>
  );
}
