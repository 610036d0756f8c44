import type { Controller } from '@fanstead/domain/schemas/controller';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useDevice } from '@/hooks/useDevices';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useCanManage } from '@/hooks/usePermission';
import { updateDevice } from '@/services/deviceSetupApi';

interface ConflictNoticeProps {
  deviceId: string;
  /** The controller that reports the device's hardware id although the device belongs to another one. */
  controllerId: string;
  controllersById: Map<string, Controller>;
}

export function ConflictNotice({ deviceId, controllerId, controllersById }: ConflictNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const canManage = useCanManage();
  const { data: device } = useDevice(deviceId);
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useApiMutation(['devices', 'discovered-devices'], (api) =>
    updateDevice(api, deviceId, { controllerId }),
  );
  if (!device?.controllerId) return null;

  const names = {
    deviceName: device.name,
    hardwareId: device.hardwareId,
    ownerName: controllersById.get(device.controllerId)?.name,
    controllerName: controllersById.get(controllerId)?.name,
  };
  return (
    <Notice
      tone="warning"
      title={t('deviceSetup.conflict.title', names)}
      message={t('deviceSetup.conflict.message', names)}
    >
      <Button
        compact
        variant="outline"
        label={t('deviceSetup.conflict.action')}
        disabled={!canManage}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('deviceSetup.conflict.confirmTitle', names)}
        message={t('deviceSetup.conflict.confirmMessage', names)}
        confirmLabel={t('deviceSetup.conflict.action')}
        loading={mutation.isPending}
        error={mutation.error && getErrorMessage(mutation.error)}
        onConfirm={() => mutation.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Notice>
  );
}
