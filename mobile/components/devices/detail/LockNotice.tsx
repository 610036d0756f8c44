import type { Device } from '@fanstead/domain/schemas/device';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useCanControl } from '@/hooks/usePermission';
import { LOCK_APPEARANCE } from '../deviceAppearance';
import { useUnlockDevice } from './deviceQueries';

/** Shows who locked `device` and why, and offers to unlock it. */
export function LockNotice({ device }: { device: Device }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const canControl = useCanControl();
  const unlockMutation = useUnlockDevice(device.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const lock = device.maintenanceLock;
  if (lock === null) return null;

  function confirmUnlock(): void {
    setIsDialogOpen(false);
    unlockMutation.mutate();
  }

  return (
    <>
      {!lock.stopConfirmed && (
        <Notice
          tone="danger"
          title={t('maintenanceLock.stopNotConfirmed')}
          message={t('maintenanceLock.stopNotConfirmedMessage')}
        />
      )}
      <Notice
        {...LOCK_APPEARANCE}
        title={lock.note}
        message={t('maintenanceLock.lockedBy', { name: lock.lockedByName, time: formatDateTime(lock.lockedAt) })}
      >
        <AppText variant="small">{t('maintenanceLock.isolatorWarning')}</AppText>
        <Button
          compact
          icon="lock-open-outline"
          label={t('maintenanceLock.unlockAction')}
          loading={unlockMutation.isPending}
          disabled={!canControl}
          onPress={() => setIsDialogOpen(true)}
        />
      </Notice>
      <ConfirmDialog
        visible={isDialogOpen}
        title={t('maintenanceLock.unlockTitle', { name: device.name })}
        message={t('maintenanceLock.unlockMessage')}
        confirmLabel={t('maintenanceLock.unlockConfirm')}
        onConfirm={confirmUnlock}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
