import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconRow } from '@/components/common/IconRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { usePermission } from '@/hooks/usePermission';
import { useActiveMembership } from '@/hooks/useSession';
import { AlarmMailSwitch } from './AlarmMailSwitch';

export function CompanyRows(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { companyName } = useActiveMembership();
  const isAdmin = usePermission('manage');

  return (
    <View>
      <SectionLabel label={companyName} />
      <IconRow icon="swap-horizontal-outline" label={t('companies.switch')} onPress={() => navigate('CompanyPicker')} />
      <AlarmMailSwitch />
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
