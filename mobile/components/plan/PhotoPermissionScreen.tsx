import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FormScreen } from '@/components/common/FormScreen';
import { Icon } from '@/components/common/Icon';
import { PhotoPermissionIllustration } from '@/components/illustrations/PhotoPermissionIllustration';
import { usePlatform } from '@/hooks/usePlatform';
import type { ScreenProps } from '@/navigation/types';

const REASONS = [
  { name: 'plan', icon: 'map-outline' },
  { name: 'privacy', icon: 'shield-checkmark-outline' },
] as const;

export function PhotoPermissionScreen({ navigation }: ScreenProps<'PhotoPermission'>): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();

  // The user returns from the settings to the upload button.
  function openSettings(): void {
    void platform.openSettings();
    navigation.goBack();
  }

  return (
    <FormScreen
      dark
      footer={
        <>
          <Button variant="gradient" label={t('photoPermission.openSettings')} onPress={openSettings} />
          <Button variant="cancel" label={t('photoPermission.notNow')} onPress={navigation.goBack} />
        </>
      }
    >
      <View className="items-center gap-2">
        <PhotoPermissionIllustration />
        <AppText role="heading" variant="title" color="inverse" centered className="mt-2">
          {t('photoPermission.title')}
        </AppText>
        <AppText color="darkMuted" centered>
          {t('photoPermission.message')}
        </AppText>
      </View>
      {REASONS.map(({ name, icon }) => (
        <View key={name} accessible className="flex-row gap-3 rounded-card bg-darkCard p-4">
          <Icon name={icon} size={26} color="accentActive" />
          <View className="flex-1">
            <AppText variant="strong" color="inverse">
              {t(`photoPermission.${name}.title`)}
            </AppText>
            <AppText variant="small" color="darkMuted">
              {t(`photoPermission.${name}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </FormScreen>
  );
}
