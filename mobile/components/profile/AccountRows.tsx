import { tempUnitSchema } from '@fanstead/domain/schemas/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconRow } from '@/components/common/IconRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useIsOnline } from '@/hooks/useConnection';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { useUser } from '@/hooks/useSession';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { PickerRow } from './PickerRow';

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { mutate: updateProfile, isPending } = useUpdateProfile();
  const isDisabled = !useIsOnline() || isPending;

  return (
    <View>
      <SectionLabel label={t('profile.account')} />
      <IconRow
        icon="person-outline"
        label={t('profile.name')}
        value={user.displayName}
        disabled={isDisabled}
        onPress={() => navigation.navigate('ChangeName')}
      />
      <PickerRow
        icon="globe-outline"
        label={t('signIn.language')}
        options={LANGUAGE_OPTIONS}
        value={user.language}
        disabled={isDisabled}
        onSelect={(language) => updateProfile({ language })}
      />
      <PickerRow
        icon="thermometer-outline"
        label={t('profile.tempUnit')}
        options={tempUnitSchema.options.map((value) => ({ value, label: t(`profile.tempUnits.${value}`) }))}
        value={user.tempUnit}
        disabled={isDisabled}
        onSelect={(tempUnit) => updateProfile({ tempUnit })}
      />
      <IconRow
        icon="key-outline"
        label={t('password.change')}
        disabled={isDisabled}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </View>
  );
}
