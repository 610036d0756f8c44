import type { Controller } from '@fanstead/domain/schemas/controller';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconRow } from '@/components/common/IconRow';

export function SetupLinks({ controllers, barnId }: { controllers: Controller[]; barnId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connectedCount = controllers.filter(({ connected }) => connected).length;
  return (
    <View>
      {controllers.length > 0 && (
        <IconRow
          icon="hardware-chip-outline"
          label={t('controllers.title')}
          value={t('controllers.connectedCount', { connectedCount, totalCount: controllers.length })}
          onPress={() => navigation.navigate('Controllers')}
        />
      )}
      <IconRow
        icon="add-circle-outline"
        label={t('controllers.add')}
        onPress={() => navigation.navigate('AddController')}
      />
      <IconRow
        icon="create-outline"
        label={t('deviceSetup.addManually')}
        onPress={() => navigation.navigate('DeviceForm', { barnId })}
      />
    </View>
  );
}
