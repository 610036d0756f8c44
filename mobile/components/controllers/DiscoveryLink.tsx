import type { Controller } from '@fanstead/domain/schemas/controller';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useDiscoveredDevices } from '@/components/deviceSetup/useDiscoveredDevices';

/** Leads to the devices that `controller` reports and that have not been added yet, once there are any. */
export function DiscoveryLink({ controller }: { controller: Controller }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discoveredDevices = useDiscoveredDevices().data ?? [];
  const count = discoveredDevices.filter(({ controllerId }) => controllerId === controller.id).length;
  if (count === 0) return null;
  const action = StackActions.popTo('DeviceSetup', { controllerId: controller.id }, { merge: true });
  return (
    <Button
      label={t('controllers.showFoundDevices', { deviceCount: count })}
      onPress={() => navigation.dispatch(action)}
    />
  );
}
