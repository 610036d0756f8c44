import type { AlarmStatus } from '@fanstead/domain/schemas/alarm';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useAcknowledgeAlarms } from '@/hooks/useAlarms';
import { useCanControl } from '@/hooks/usePermission';

export interface AlarmSection {
  status: AlarmStatus;
  unacknowledgedIds: string[];
}

export function AlarmSectionHeader({ status, unacknowledgedIds }: AlarmSection): ReactElement {
  const { t } = useTranslation();
  const canControl = useCanControl();
  const { mutate: acknowledgeAlarms, isPending } = useAcknowledgeAlarms();
  // The ids are taken when the dialog opens, so that an alarm raised behind it is not acknowledged unseen.
  const [dialog, setDialog] = useState({ isOpen: false, alarmIds: unacknowledgedIds });

  function closeDialog(): void {
    setDialog({ ...dialog, isOpen: false });
  }

  function confirmDialog(): void {
    closeDialog();
    acknowledgeAlarms(dialog.alarmIds);
  }

  return (
    <>
      <SectionLabel
        label={t(`alarms.sections.${status}`)}
        action={
          unacknowledgedIds.length > 1 && (
            <Button
              variant="link"
              label={t('alarms.acknowledgeAll')}
              className="-mx-4 shrink"
              loading={isPending}
              disabled={!canControl}
              onPress={() => setDialog({ isOpen: true, alarmIds: unacknowledgedIds })}
            />
          )
        }
      />
      <ConfirmDialog
        visible={dialog.isOpen}
        title={t('alarms.acknowledgeAllTitle', { alarmCount: dialog.alarmIds.length })}
        message={status === 'active' ? t('alarms.acknowledgeActiveMessage') : t('alarms.acknowledgeClearedMessage')}
        confirmLabel={t('alarms.acknowledgeAllConfirm')}
        onConfirm={confirmDialog}
        onCancel={closeDialog}
      />
    </>
  );
}
